import type { ChartOptions } from '../../models/chartConfig';
import { getMeasurement } from '../../models/measurement';
import type { MetricHistory } from '../history';
import { hasTimeAxis, type Series } from '../series';
import { isNearlyEqual } from '../tolerance';
import { computeCycleChart, type CycleChartData } from './cycleChart';
import { computeHeatmap, type HeatmapData } from './heatmap';
import { computeHistogram, type HistogramData } from './histogram';
import { computePie, type PieData } from './pie';
import { MAX_MAGNITUDE } from './plotModel';
import { getQuantity } from './quantity';
import { computeScatter, type ScatterData } from './scatter';
import { computeTimeChart, type TimeChartData } from './timeChart';
import { computeTrackedSeries } from './trackedSeries';

export type EmptyReason =
  | 'noEntries'
  | 'noPairs'
  | 'noDifference'
  | 'negativeTotal'
  | 'zeroTotal'
  | 'overflow';

export type ChartData =
  | { type: 'empty'; reason: EmptyReason }
  | TimeChartData
  | CycleChartData
  | HistogramData
  | PieData
  | HeatmapData
  | ScatterData;

function findEmptyReason(
  history: MetricHistory,
  options: ChartOptions,
  { points }: Series,
): EmptyReason | undefined {
  if (points.length === 0) {
    const hasSinglePoint =
      options.difference &&
      computeTrackedSeries(history, { ...options, difference: false }).points.length > 0;
    return hasSinglePoint ? 'noDifference' : 'noEntries';
  }
  if (!points.every(point => point.value >= -MAX_MAGNITUDE && point.value <= MAX_MAGNITUDE)) {
    return 'overflow';
  }
  if (options.type === 'paramValue') {
    return points.some(point => point.entry?.value2 !== undefined) ? undefined : 'noPairs';
  }
  if (options.type === 'pie' && options.grouping !== 'none') {
    const nonZeroPoints = points.filter(point => !isNearlyEqual(point.value, 0));
    if (nonZeroPoints.length === 0) {
      return 'zeroTotal';
    }
    return nonZeroPoints.some(point => point.value < 0) ? 'negativeTotal' : undefined;
  }
  return undefined;
}

/** options must be the result of resolveChartOptions. */
export function computeChartData(history: MetricHistory, options: ChartOptions): ChartData {
  const series = computeTrackedSeries(history, options);
  const reason = findEmptyReason(history, options, series);
  if (reason) {
    return { type: 'empty', reason };
  }
  const measurement = getMeasurement(history.metric, options.valueField);
  const quantity = getQuantity(measurement, options);
  switch (options.type) {
    case 'histogram':
      return computeHistogram(series, quantity, options.binCount);
    case 'pie':
      return computePie(series, quantity);
    case 'heatmap':
      return computeHeatmap(series, quantity, measurement.kind);
    case 'paramValue':
      return computeScatter(series, history.metric);
    default:
      return hasTimeAxis(options.grouping)
        ? computeTimeChart(history, options, series)
        : computeCycleChart(history, options, series);
  }
}
