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
 * Visits the entries that count on a day of range, as slices [startIndex, endIndex) that share a
 * day. A day can be visited again later, because an entry that counts on its end day is sorted by
 * its start. Slices save a function call for each entry, which is the main cost on Hermes.
 */
export function forEachDaySlice(
  { metric, entries, calendar }: MetricHistory,
  { firstDay, lastDay }: DayRange,
  visitSlice: (day: DayIndex, startIndex: number, endIndex: number) => void,
): void {
  function visitSliceInRange(day: DayIndex, startIndex: number, endIndex: number) {
    if (startIndex < endIndex && day >= firstDay && day <= lastDay) {
      visitSlice(day, startIndex, endIndex);
    }
  }

  const firstStartDay = firstDay - MAX_ENTRY_SPAN_DAYS;
  const rangeEndIndex = findLowerBound(entries, getDayStart(calendar, lastDay + 1));
  let index = findLowerBound(entries, getDayStart(calendar, firstStartDay));

  for (let startDay = firstStartDay; index < rangeEndIndex; startDay++) {
    const nextDayStart = getDayStart(calendar, startDay + 1);
    let sliceStartIndex = index;
    for (; index < rangeEndIndex; index++) {
      const entry = entries[index];
      if (entry.timestamp >= nextDayStart) {
        break;
      }
      if (entry.endTimestamp !== undefined && entry.endTimestamp >= nextDayStart) {
        visitSliceInRange(startDay, sliceStartIndex, index);
        visitSliceInRange(getEntryDay(calendar, entry, metric.dayAttribution), index, index + 1);
        sliceStartIndex = index + 1;
      }
    }
    visitSliceInRange(startDay, sliceStartIndex, index);
  }
}

/** Visits the entries that count on a day of range, in timestamp order; see forEachDaySlice. */
export function forEachEntryInRange(
  history: MetricHistory,
  range: DayRange,
  visitEntry: (entry: Entry, day: DayIndex) => void,
): void {
  forEachDaySlice(history, range, (day, startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      visitEntry(history.entries[index], day);
    }
  });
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
