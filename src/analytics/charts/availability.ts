import type { ChartOptions, ChartType, Grouping } from '../../models/chartConfig';
import { getMeasurement } from '../../models/measurement';
import type { Metric } from '../../models/metric';
import { hasTimeAxis } from '../series';

/** Why a chart type or an option does not apply. */
export type Restriction =
  | 'needsValue2'
  | 'needsTwoValues'
  | 'eventHasNoValue'
  | 'ungrouped'
  | 'countsEntries'
  | 'sharesNeedSum';

export const CHART_FLAGS = ['accumulate', 'difference', 'movingAverage', 'negative'] as const;
export type ChartFlag = (typeof CHART_FLAGS)[number];

const TYPES_BY_FLAG: Record<ChartFlag, ChartType[]> = {
  accumulate: ['line', 'bar'],
  difference: ['line', 'bar', 'histogram'],
  movingAverage: ['line'],
  negative: ['hours', 'days'],
};

const FIXED_GROUPINGS: Partial<Record<ChartType, Grouping>> = {
  heatmap: 'day',
  paramValue: 'none',
  hours: 'hourOfDay',
  days: 'weekday',
  hourFrequency: 'hourOfDay',
  dayFrequency: 'weekday',
};

export function isFrequencyType(type: ChartType): type is 'hourFrequency' | 'dayFrequency' {
  return type === 'hourFrequency' || type === 'dayFrequency';
}

export function hasSelectableGrouping(type: ChartType): boolean {
  return FIXED_GROUPINGS[type] === undefined;
}

export function hasSelectableValueField(metric: Metric, type: ChartType): boolean {
  return metric.value2Kind !== undefined && type !== 'paramValue';
}

/** An event has no value to average, filter or plot for each entry. */
export function isEventChart(metric: Metric, options: ChartOptions): boolean {
  return getMeasurement(metric, options.valueField).kind === 'event';
}

export function findTypeRestriction(metric: Metric, type: ChartType): Restriction | undefined {
  if (type !== 'paramValue') {
    return undefined;
  }
  if (metric.value2Kind === undefined) {
    return 'needsValue2';
  }
  return metric.kind === 'event' || metric.value2Kind === 'event' ? 'needsTwoValues' : undefined;
}

export function findAggregateRestriction(
  metric: Metric,
  options: ChartOptions,
): Restriction | undefined {
  if (isFrequencyType(options.type)) {
    return 'countsEntries';
  }
  if (isEventChart(metric, options)) {
    return 'eventHasNoValue';
  }
  if (options.grouping === 'none') {
    return 'ungrouped';
  }
  return options.type === 'pie' ? 'sharesNeedSum' : undefined;
}

export function isFlagAvailable({ type, grouping }: ChartOptions, flag: ChartFlag): boolean {
  return TYPES_BY_FLAG[flag].includes(type) && (flag !== 'movingAverage' || hasTimeAxis(grouping));
}

/** Returns the options in effect: each one that does not apply is reset. */
export function resolveChartOptions(metric: Metric, options: ChartOptions): ChartOptions {
  const resolved = { ...options };
  if (!hasSelectableValueField(metric, options.type)) {
    resolved.valueField = 1;
  }
  if (isEventChart(metric, resolved) && options.grouping === 'none') {
    resolved.grouping = 'day';
  }
  resolved.grouping = FIXED_GROUPINGS[options.type] ?? resolved.grouping;
  if (resolved.grouping !== 'none' && findAggregateRestriction(metric, resolved)) {
    resolved.aggregate = 'sum';
  }
  CHART_FLAGS.forEach(flag => {
    resolved[flag] = Boolean(options[flag]) && isFlagAvailable(resolved, flag);
  });
  return resolved;
}
