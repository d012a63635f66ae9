import type { CombineOperation } from '../../models/chartConfig';
import type { DateRange } from '../../models/dateRange';
import type { Period } from '../../models/metric';
import type { DayIndex, DayRange } from '../day';
import { findTrackingStartDay, type MetricHistory } from '../history';
import { resolveRange } from '../ranges';

export const SERIES_CHART_TYPES = ['line', 'bar'] as const;

export interface CombinedChartOptions {
  operation: CombineOperation;
  type: (typeof SERIES_CHART_TYPES)[number];
  range: DateRange;
  grouping: Period;
}

/** 'all' starts at the earliest first entry of histories, which must not be empty. */
export function resolveCombinedRange(histories: MetricHistory[], dateRange: DateRange): DayRange {
  return histories
    .map(history => resolveRange(history, dateRange))
    .reduce((earliest, range) => (range.firstDay < earliest.firstDay ? range : earliest));
}

export function findEarliestTrackingStartDay(histories: MetricHistory[]): DayIndex {
  return Math.min(...histories.map(findTrackingStartDay));
}
