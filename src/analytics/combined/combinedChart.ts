import { getMeasurement } from '../../models/measurement';
import type { Metric } from '../../models/metric';
import type { ScatterPlotModel, SeriesPlotModel } from '../charts/plotModel';
import { getQuantity, type Quantity } from '../charts/quantity';
import type { TimeChartData } from '../charts/timeChart';
import type { MetricHistory } from '../history';
import { computeTrend } from '../regression';
import { filterSamples } from '../samples';
import type { SeriesPoint } from '../seriesGrouping';
import { computeArithmeticSeries } from './arithmeticSeries';
import { resolveCombinedRange, type CombinedChartOptions } from './combinedOptions';
import { computeDayPairs, type DayPair } from './dayPairs';
import { computeOverlay } from './overlay';

export type CombinedChartData =
  | { type: 'empty'; reason: 'noEntries' | 'overflow' }
  | { type: 'noSharedPeriod' }
  | { type: 'overlay'; plot: SeriesPlotModel<SeriesPoint> }
  | { type: 'dayPairs'; plot: ScatterPlotModel<DayPair> }
  | TimeChartData;

export function getDailyQuantity(metric: Metric): Quantity {
  return getQuantity(getMeasurement(metric), { grouping: 'day' });
}

export function buildDayPairPlot(
  pairs: DayPair[],
  xMetric: Metric,
  yMetric: Metric,
): ScatterPlotModel<DayPair> {
  return {
    points: pairs,
    trend: computeTrend(pairs),
    xQuantity: getDailyQuantity(xMetric),
    yQuantity: getDailyQuantity(yMetric),
  };
}

function computeArithmeticChart(
  histories: MetricHistory[],
  options: CombinedChartOptions,
): TimeChartData {
  const [{ metric, calendar }] = histories;
  const { grouping: period, type: mark } = options;
  const series = computeArithmeticSeries(histories, options);
  const { range, trackingStartDay } = series;
  return {
    type: 'time',
    series,
    period,
    plot: {
      xAxis: { type: 'time', calendar, range, period, trackingStartDay },
      scales: [getQuantity(getMeasurement(metric), { grouping: period, aggregate: 'sum' })],
      layers: [{ points: series.points, mark, scaleIndex: 0 }],
    },
  };
}

function applyOperation(histories: MetricHistory[], options: CombinedChartOptions) {
  switch (options.operation) {
    case 'overlay':
      return { type: 'overlay', plot: computeOverlay(histories, options) } as const;
    case 'sum':
    case 'difference':
      return computeArithmeticChart(histories, options);
    case 'paramValue': {
      const [x, y] = histories;
      const pairs = computeDayPairs(x, y, options.range);
      return { type: 'dayPairs', plot: buildDayPairPlot(pairs, x.metric, y.metric) } as const;
    }
  }
}

function listPlottedValues(plot: SeriesPlotModel | ScatterPlotModel): number[] {
  return 'layers' in plot
    ? plot.layers.flatMap(layer => layer.points.map(point => point.value))
    : plot.points.flatMap(point => [point.x, point.y]);
}

/** findUnavailableReason must accept options.operation for the metrics of histories. */
export function computeCombinedChart(
  histories: MetricHistory[],
  options: CombinedChartOptions,
): CombinedChartData {
  const data = applyOperation(histories, options);
  const values = listPlottedValues(data.plot);
  if (values.length === 0) {
    const range = resolveCombinedRange(histories, options.range);
    const hasEntries = histories.some(history => filterSamples(history, { range }).length > 0);
    return hasEntries ? { type: 'noSharedPeriod' } : { type: 'empty', reason: 'noEntries' };
  }
  return values.every(Number.isFinite) ? data : { type: 'empty', reason: 'overflow' };
}
