import type { ChartOptions } from '../../models/chartConfig';
import { getMeasurement } from '../../models/measurement';
import { getGoal, PERIODS, type Goal, type Metric, type Period } from '../../models/metric';
import type { MetricHistory } from '../history';
import type { Series } from '../series';
import type { SeriesPoint } from '../seriesGrouping';
import type { PlotLayer, SeriesPlotModel } from './plotModel';
import { getQuantity } from './quantity';

export const MOVING_AVERAGE_WINDOW = 7;

/** A line or bar chart on a time axis. */
export interface TimeChartData {
  type: 'time';
  series: Series;
  /** Undefined when the points are entries. */
  period?: Period;
  goal?: Goal;
  /** The series, then its moving average. */
  plot: SeriesPlotModel<SeriesPoint>;
}

/** Averages each point with the points before it. The first windows hold fewer points. */
function computeMovingAverage(points: SeriesPoint[]): SeriesPoint[] {
  return points.map(({ key, start, end, entryCount }, lastIndex) => {
    const firstIndex = Math.max(0, lastIndex - MOVING_AVERAGE_WINDOW + 1);
    let sum = 0;
    for (let index = firstIndex; index <= lastIndex; index++) {
      sum += points[index].value;
    }
    const value = sum / (lastIndex - firstIndex + 1);
    return { key, start, end, value, entryCount, isPartial: false };
  });
}

/** Returns the goal only when the plotted values are the ones that it is measured on. */
function findComparableGoal(metric: Metric, options: ChartOptions): Goal | undefined {
  const goal = getGoal(metric);
  const isComparable =
    options.grouping === goal?.period &&
    options.valueField === 1 &&
    options.aggregate === getMeasurement(metric).aggregate &&
    !options.accumulate &&
    !options.difference;
  return isComparable ? goal : undefined;
}

export function computeTimeChart(
  { metric, calendar }: MetricHistory,
  options: ChartOptions,
  series: Series,
): TimeChartData {
  const { points, range, trackingStartDay } = series;
  const period = PERIODS.find(candidate => candidate === options.grouping);
  const goal = findComparableGoal(metric, options);
  const layers: PlotLayer<SeriesPoint>[] = [
    { points, mark: options.type === 'line' ? 'line' : 'bar', scaleIndex: 0 },
  ];
  if (options.movingAverage) {
    layers.push({ points: computeMovingAverage(points), mark: 'guide', scaleIndex: 0 });
  }
  return {
    type: 'time',
    series,
    period,
    goal,
    plot: {
      xAxis: { type: 'time', calendar, range, period, trackingStartDay },
      scales: [getQuantity(getMeasurement(metric, options.valueField), options)],
      layers,
      goalValue: goal?.value,
    },
  };
}
