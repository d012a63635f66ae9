import type { CustomRange, DateRange } from '../models/dateRange';
import type { Calendar } from './calendar';
import { formatDateKey, parseDateKey, type DayRange } from './day';
import { findFirstEntryDay, type MetricHistory } from './history';

const PRESET_DAY_COUNTS = { '7d': 7, '30d': 30, '90d': 90, '1y': 365 };

/** Returns the dayCount days that end today. */
export function getRecentRange({ today }: Calendar, dayCount: number): DayRange {
  return { firstDay: today - dayCount + 1, lastDay: today };
}

/** The result never extends past today. A custom range that starts after today is empty. */
export function resolveRange(history: MetricHistory, range: DateRange): DayRange {
  const { calendar } = history;
  if (range === 'all') {
    return { firstDay: findFirstEntryDay(history), lastDay: calendar.today };
  }
  if (typeof range === 'string') {
    return getRecentRange(calendar, PRESET_DAY_COUNTS[range]);
  }
  return {
    firstDay: parseDateKey(range.from),
    lastDay: Math.min(parseDateKey(range.to), calendar.today),
  };
}

export function toCustomRange({ firstDay, lastDay }: DayRange): CustomRange {
  return { from: formatDateKey(firstDay), to: formatDateKey(lastDay) };
}
