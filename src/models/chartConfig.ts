import type { DateRange } from './dateRange';
import type { ValueField } from './measurement';
import type { Aggregate } from './metric';

export const CHART_TYPES = [
  'line',
  'bar',
  'histogram',
  'pie',
  'heatmap',
  'paramValue',
  'hours',
  'days',
  'hourFrequency',
  'dayFrequency',
] as const;
export type ChartType = (typeof CHART_TYPES)[number];

export const GROUPINGS = ['none', 'day', 'week', 'month', 'hourOfDay', 'weekday'] as const;
export type Grouping = (typeof GROUPINGS)[number];

export const COMBINE_OPERATIONS = ['overlay', 'sum', 'difference', 'paramValue'] as const;
export type CombineOperation = (typeof COMBINE_OPERATIONS)[number];

export const BIN_COUNT = { min: 5, max: 30, default: 10 };

export interface ChartFilters {
  min?: number;
  max?: number;
  noteContains?: string;
  /** 0 (Sunday) to 6. */
  weekdays?: number[];
}

/** A metric's chart has metricId; a combined chart has combinedMetricIds and operation. */
export interface ChartConfig {
  id: string;
  metricId?: string;
  combinedMetricIds?: string[];
  operation?: CombineOperation;
  type: ChartType;
  range: DateRange;
  grouping: Grouping;
  aggregate: Aggregate;
  valueField: ValueField;
  filters: ChartFilters;
  binCount?: number;
  accumulate: boolean;
  difference: boolean;
  negative: boolean;
  movingAverage?: boolean;
  visible: boolean;
  order: number;
  updatedAt: string;
  deleted?: boolean;
}

/** The fields that determine what a chart draws. */
export type ChartOptions = Omit<ChartConfig, 'id' | 'order' | 'updatedAt' | 'deleted'>;

export const DEFAULT_CHART_OPTIONS: ChartOptions = {
  type: 'bar',
  range: '30d',
  grouping: 'day',
  aggregate: 'sum',
  valueField: 1,
  filters: {},
  accumulate: false,
  difference: false,
  negative: false,
  visible: true,
};
