import round from 'lodash/round';
import { findAggregateRestriction } from '../../../analytics/charts/availability';
import { listWeekdays } from '../../../analytics/day';
import type { Formatter } from '../../../i18n/formatter';
import {
  BIN_COUNT,
  type ChartOptions,
  type ChartType,
  type Grouping,
} from '../../../models/chartConfig';
import { getMeasurement, type Measurement, type ValueField } from '../../../models/measurement';
import type { Metric } from '../../../models/metric';
import { SECONDS_PER_MINUTE } from '../../../utils/time';

export const FILTER_BOUNDS = ['min', 'max'] as const;
export type FilterBound = (typeof FILTER_BOUNDS)[number];
export type BoundTexts = Record<FilterBound, string>;

/** The form's state. It keeps options that the selected type ignores, so that they can return. */
export interface ChartDraft
  extends Required<Omit<ChartOptions, 'metricId' | 'combinedMetricIds' | 'operation' | 'filters'>> {
  /** Each value has its own bounds, because the units can differ. */
  boundsByField: Record<ValueField, BoundTexts>;
  noteContains: string;
  weekdays: number[];
}

export const EMPTY_BOUNDS: BoundTexts = { min: '', max: '' };

/** Removes the float error of a unit conversion: 8.3 * 60 is 498.00000000000006. */
const CONVERSION_FRACTION_DIGITS = 6;

/** Durations are typed in minutes and stored in seconds. */
export function toStoredBound(typedBound: number, { kind }: Measurement): number {
  return kind === 'duration'
    ? round(typedBound * SECONDS_PER_MINUTE, CONVERSION_FRACTION_DIGITS)
    : typedBound;
}

function toTypedBound(storedBound: number, { kind }: Measurement): number {
  return kind === 'duration'
    ? round(storedBound / SECONDS_PER_MINUTE, CONVERSION_FRACTION_DIGITS)
    : storedBound;
}

export function createChartDraft(
  metric: Metric,
  options: ChartOptions,
  { formatNumberInput }: Formatter,
): ChartDraft {
  const { valueField, filters } = options;
  const measurement = getMeasurement(metric, valueField);
  const formatBound = (bound?: number) =>
    bound === undefined ? '' : formatNumberInput(toTypedBound(bound, measurement));
  const bounds = { min: formatBound(filters.min), max: formatBound(filters.max) };
  return {
    type: options.type,
    range: options.range,
    grouping: options.grouping,
    // An aggregate that the type imposed must not carry over to another type.
    aggregate: findAggregateRestriction(metric, options)
      ? measurement.aggregate
      : options.aggregate,
    valueField,
    binCount: options.binCount ?? BIN_COUNT.default,
    accumulate: options.accumulate,
    difference: options.difference,
    movingAverage: options.movingAverage ?? false,
    negative: options.negative,
    visible: options.visible,
    boundsByField: { 1: EMPTY_BOUNDS, 2: EMPTY_BOUNDS, [valueField]: bounds },
    noteContains: filters.noteContains ?? '',
    weekdays: filters.weekdays?.length ? filters.weekdays : listWeekdays(0),
  };
}

/** Returns the grouping that suits type. Line and bar charts keep each other's grouping. */
export function suggestGrouping(
  type: ChartType,
  { kind, aggregate }: Measurement,
  initialDraft: ChartDraft,
): Grouping {
  const hasFewValues = kind === 'rating' || kind === 'boolean';
  if (type === initialDraft.type) {
    return initialDraft.grouping;
  }
  if (type === 'pie') {
    return hasFewValues || aggregate === 'avg' ? 'none' : 'weekday';
  }
  if (type === 'histogram') {
    return hasFewValues ? 'none' : 'day';
  }
  return ['line', 'bar'].includes(initialDraft.type) ? initialDraft.grouping : 'day';
}
