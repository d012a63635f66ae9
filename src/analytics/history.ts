import type { Entry } from '../models/entry';
import { findLowerBound, type EntryList } from '../models/entryList';
import { MAX_DURATION_SECONDS } from '../models/limits';
import type { Metric } from '../models/metric';
import { SECONDS_PER_DAY } from '../utils/time';
import { getDayStart, getEntryDay, getTimestampDay, type Calendar } from './calendar';
import type { DayIndex, DayRange } from './day';

/** The input of every statistic and series. */
export interface MetricHistory {
  metric: Metric;
  entries: EntryList;
  calendar: Calendar;
}

/** The most days by which an entry's end day can follow its start day; + 1 covers a 23-hour day. */
export const MAX_ENTRY_SPAN_DAYS = MAX_DURATION_SECONDS / SECONDS_PER_DAY + 1;

/**
 * Visits the entries that count on a day of range, in timestamp order. day can decrease between
 * calls, because an entry that counts on its end day is sorted by its start.
 */
export function forEachEntryInRange(
  { metric, entries, calendar }: MetricHistory,
  { firstDay, lastDay }: DayRange,
  visitEntry: (entry: Entry, day: DayIndex) => void,
): void {
  let startDay = firstDay - MAX_ENTRY_SPAN_DAYS;
  let nextDayStart = getDayStart(calendar, startDay + 1);
  const startIndex = findLowerBound(entries, getDayStart(calendar, startDay));
  const endIndex = findLowerBound(entries, getDayStart(calendar, lastDay + 1));

  for (let index = startIndex; index < endIndex; index++) {
    const entry = entries[index];
    while (entry.timestamp >= nextDayStart) {
      startDay++;
      nextDayStart = getDayStart(calendar, startDay + 1);
    }
    const spansDays = entry.endTimestamp !== undefined && entry.endTimestamp >= nextDayStart;
    const day = spansDays ? getEntryDay(calendar, entry, metric.dayAttribution) : startDay;
    if (day >= firstDay && day <= lastDay) {
      visitEntry(entry, day);
    }
  }
}

/** Returns the earliest day on which an entry counts, or today when there is no earlier one. */
export function findFirstEntryDay(history: MetricHistory): DayIndex {
  const { entries, calendar } = history;
  let firstEntryDay = calendar.today;
  if (entries.length > 0) {
    const firstDay = getTimestampDay(calendar, entries[0].timestamp);
    const lastDay = firstDay + MAX_ENTRY_SPAN_DAYS;
    forEachEntryInRange(history, { firstDay, lastDay }, (_, day) => {
      firstEntryDay = Math.min(firstEntryDay, day);
    });
  }
  return firstEntryDay;
}

export function findTrackingStartDay(history: MetricHistory): DayIndex {
  const creationDay = getTimestampDay(history.calendar, history.metric.createdAt);
  return Math.min(creationDay, findFirstEntryDay(history));
}

export interface EntryOverview {
  entryCount: number;
  lastEntry?: Entry;
}

/** Excludes entries that count after today. Reads only the entries of the last few days. */
export function getEntryOverview(history: MetricHistory): EntryOverview {
  const { metric, entries, calendar } = history;
  const recentStart = getDayStart(calendar, calendar.today - MAX_ENTRY_SPAN_DAYS);
  const olderEntryCount = findLowerBound(entries, recentStart);
  const recentEntries = entries
    .slice(olderEntryCount)
    .filter(entry => getEntryDay(calendar, entry, metric.dayAttribution) <= calendar.today);
  return {
    entryCount: olderEntryCount + recentEntries.length,
    lastEntry: recentEntries[recentEntries.length - 1] ?? entries[olderEntryCount - 1],
  };
}
