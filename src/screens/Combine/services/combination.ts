import isEqual from 'lodash/isEqual';
import { findUnavailableReason } from '../../../analytics/combined/availability';
import type { CombinedChartOptions } from '../../../analytics/combined/combinedOptions';
import {
  DEFAULT_CHART_OPTIONS,
  type ChartConfig,
  type ChartOptions,
} from '../../../models/chartConfig';
import { PERIODS, type Metric } from '../../../models/metric';

export interface Combination extends CombinedChartOptions {
  metricIds: string[];
}

/** Falls back to 'overlay' when metrics rule out draft.operation. */
export function resolveCombination(draft: CombinedChartOptions, metrics: Metric[]): Combination {
  return {
    ...draft,
    metricIds: metrics.map(metric => metric.id),
    operation: findUnavailableReason(draft.operation, metrics) ? 'overlay' : draft.operation,
  };
}

export function toChartOptions({
  metricIds,
  operation,
  type,
  range,
  grouping,
}: Combination): ChartOptions {
  const options = { ...DEFAULT_CHART_OPTIONS, combinedMetricIds: metricIds, operation, range };
  return operation === 'paramValue'
    ? { ...options, type: 'paramValue', grouping: 'day' }
    : { ...options, type, grouping };
}

export function toCombination(chart: ChartConfig): Combination {
  return {
    metricIds: chart.combinedMetricIds ?? [],
    operation: chart.operation ?? 'overlay',
    type: chart.type === 'bar' ? 'bar' : 'line',
    range: chart.range,
    grouping: PERIODS.find(period => period === chart.grouping) ?? 'day',
  };
}

/** Ignores the options that the operation does not use. */
export function isSameCombination(first: Combination, second: Combination): boolean {
  return isEqual(toChartOptions(first), toChartOptions(second));
}
