import times from 'lodash/times';
import { CHART_TYPES, COMBINE_OPERATIONS, GROUPINGS } from '../../models/chartConfig';
import { RANGE_PRESETS } from '../../models/dateRange';
import { AGGREGATES, GOAL_DIRECTIONS, METRIC_KINDS, PERIODS } from '../../models/metric';
import { DAYS_PER_WEEK } from '../../utils/time';
import type { Schemas } from './apiTypes';
import {
  hasShape,
  isArrayOf,
  isBoolean,
  isEither,
  isNumber,
  isOneOf,
  isOptional,
  isString,
  matchesPattern,
} from './typeGuards';

// These guards replace joi for responses: joi needs seconds for 100,000 records on Hermes.

export const isId = matchesPattern(/^[0-9a-f-]{36}$/);
export const isTimestamp = matchesPattern(
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/,
);
const isWeekday = isOneOf(times(DAYS_PER_WEEK));

function isDateKey(value: unknown): value is string {
  return isString(value) && isTimestamp(`${value}T00:00:00.000Z`);
}

const isReminder = hasShape<Schemas['Reminder']>({
  time: matchesPattern(/^\d\d:\d\d$/),
  weekdays: isOptional(isArrayOf(isWeekday)),
  intervalDays: isOptional(isNumber),
});

const isMetric = hasShape<Schemas['Metric']>({
  id: isId,
  name: isString,
  category: isString,
  kind: isOneOf(METRIC_KINDS),
  unit: isOptional(isString),
  aggregate: isOptional(isOneOf(AGGREGATES)),
  dayAttribution: isOptional(isOneOf(['start', 'end'])),
  value2Kind: isOptional(isOneOf(METRIC_KINDS)),
  value2Unit: isOptional(isString),
  value2Name: isOptional(isString),
  colour: matchesPattern(/^#[0-9a-f]{3,8}$/i),
  icon: isOptional(isString),
  goalValue: isOptional(isNumber),
  goalDirection: isOptional(isOneOf(GOAL_DIRECTIONS)),
  goalPeriod: isOptional(isOneOf(PERIODS)),
  reminders: isOptional(isArrayOf(isReminder)),
  order: isOptional(isNumber),
  archived: isBoolean,
  presetId: isOptional(isString),
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
  deleted: isBoolean,
});

const isEntry = hasShape<Schemas['Entry']>({
  id: isId,
  metricId: isId,
  timestamp: isTimestamp,
  endTimestamp: isOptional(isTimestamp),
  value1: isOptional(isNumber),
  value2: isOptional(isNumber),
  note: isOptional(isString),
  updatedAt: isTimestamp,
  deleted: isBoolean,
});

const isCustomRange = hasShape<Schemas['CustomRange']>({ from: isDateKey, to: isDateKey });

const isChartFilters = hasShape<Schemas['ChartFilters']>({
  min: isOptional(isNumber),
  max: isOptional(isNumber),
  noteContains: isOptional(isString),
  weekdays: isOptional(isArrayOf(isWeekday)),
});

const isChartConfig = hasShape<Schemas['ChartConfig']>({
  id: isId,
  metricId: isOptional(isId),
  combinedMetricIds: isOptional(isArrayOf(isId)),
  operation: isOptional(isOneOf(COMBINE_OPERATIONS)),
  type: isOneOf(CHART_TYPES),
  range: isEither(isOneOf(RANGE_PRESETS), isCustomRange),
  grouping: isOneOf(GROUPINGS),
  aggregate: isOneOf(AGGREGATES),
  valueField: isOneOf([1, 2]),
  filters: isChartFilters,
  binCount: isOptional(isNumber),
  accumulate: isBoolean,
  difference: isBoolean,
  negative: isBoolean,
  movingAverage: isOptional(isBoolean),
  visible: isBoolean,
  order: isNumber,
  updatedAt: isTimestamp,
  deleted: isOptional(isBoolean),
});

const tombstoneGuards = { id: isId, updatedAt: isTimestamp, deleted: isOneOf([true]) };
const isTombstone = hasShape<Schemas['MetricTombstone']>(tombstoneGuards);
const isEntryTombstone = hasShape<Schemas['EntryTombstone']>({
  ...tombstoneGuards,
  metricId: isId,
});

export const isMetricRecord = isEither(isMetric, isTombstone);
export const isEntryRecord = isEither(isEntry, isEntryTombstone);
export const isChartConfigRecord = isEither(isChartConfig, isTombstone);
