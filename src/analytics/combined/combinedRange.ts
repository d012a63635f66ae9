import type { DateRange } from '../../models/dateRange';
import type { DayRange } from '../day';
import type { MetricHistory } from '../history';
import { resolveRange } from '../ranges';

/** 'all' starts at the earliest first entry of histories, which must not be empty. */
export function resolveCombinedRange(histories: MetricHistory[], dateRange: DateRange): DayRange {
  return histories
    .map(history => resolveRange(history, dateRange))
    .reduce((earliest, range) => (range.firstDay < earliest.firstDay ? range : earliest));
}
