import { DEFAULT_CHART_OPTIONS, type ChartConfig, type ChartOptions } from './chartConfig';
import type { RangePreset } from './dateRange';
import { MIN_COMBINED_METRIC_COUNT } from './limits';
import { getMeasurement, type ValueField } from './measurement';
import { getGoal, type Metric, type Period } from './metric';

export function buildTrendChart(
  metric: Metric,
  valueField: ValueField,
  defaultRange: RangePreset,
): ChartOptions {
  const { aggregate } = getMeasurement(metric, valueField);
  const period = getGoal(metric)?.period ?? 'day';
  const rangesByPeriod: Record<Period, RangePreset> = {
    day: defaultRange,
    week: '90d',
    month: '1y',
  };
  return {
    ...DEFAULT_CHART_OPTIONS,
    metricId: metric.id,
    type: aggregate === 'sum' ? 'bar' : 'line',
    range: rangesByPeriod[period],
    grouping: period,
    aggregate,
    valueField,
  };
}

export function buildDefaultCharts(metric: Metric, defaultRange: RangePreset): ChartOptions[] {
  const trendChart = buildTrendChart(metric, 1, defaultRange);
  const value2Charts = metric.value2Kind ? [buildTrendChart(metric, 2, defaultRange)] : [];
  const heatmap: ChartOptions = { ...trendChart, type: 'heatmap', range: '90d', grouping: 'day' };
  return [trendChart, ...value2Charts, heatmap];
}

/** Returns undefined when too few of the chart's combinedMetricIds satisfy isIncluded. */
export function filterCombinedMetrics(
  chart: ChartConfig,
  isIncluded: (metricId: string) => boolean,
): ChartConfig | undefined {
  const metricIds = chart.combinedMetricIds ?? [];
  const combinedMetricIds = metricIds.filter(isIncluded);
  if (combinedMetricIds.length < MIN_COMBINED_METRIC_COUNT) {
    return undefined;
  }
  return combinedMetricIds.length === metricIds.length ? chart : { ...chart, combinedMetricIds };
}
