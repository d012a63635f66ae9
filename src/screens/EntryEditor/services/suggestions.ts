import countBy from 'lodash/countBy';
import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { getEntryDay } from '../../../analytics/calendar';
import { getEntryOverview, type MetricHistory } from '../../../analytics/history';
import type { Entry } from '../../../models/entry';
import type { EntryList } from '../../../models/entryList';
import { getGoal, type Metric } from '../../../models/metric';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../../../utils/time';
import { addDays, getTimeDay, truncateToMinute } from './entryTime';
import { createRange, createRangeFromLength, getEntryRange, type TimeRange } from './timeRange';

const RECENT_VALUE_COUNT = 3;
const RECENT_VALUE_SAMPLE_SIZE = 30;
const DURATION_SAMPLE_SIZE = 5;
const LONG_DURATION_SECONDS = 4 * SECONDS_PER_HOUR;
const DEFAULT_DURATION_SECONDS = 30 * SECONDS_PER_MINUTE;

/** Returns the last value and the most frequent recent ones, in ascending order. */
export function listRecentValues(entries: EntryList): number[] {
  const values = entries.slice(-RECENT_VALUE_SAMPLE_SIZE).flatMap(entry => entry.value1 ?? []);
  const valueCounts = countBy(values);
  const valuesByFrequency = sortBy(values, value => valueCounts[value]).reverse();
  return sortBy(uniq([...values.slice(-1), ...valuesByFrequency]).slice(0, RECENT_VALUE_COUNT));
}

function isLongEntry({ value1 = 0 }: Entry): boolean {
  return value1 >= LONG_DURATION_SECONDS;
}

function getDefaultSeconds(metric: Metric): number {
  const goal = getGoal(metric);
  return goal?.direction === 'atLeast' && goal.period === 'day'
    ? Math.min(goal.value, SECONDS_PER_DAY)
    : DEFAULT_DURATION_SECONDS;
}

/** True for metrics such as sleep and work, whose start and end users know better than the length. */
export function hasLongDurations({ metric, entries }: MetricHistory): boolean {
  const sample = entries.slice(-DURATION_SAMPLE_SIZE);
  return sample.length === 0
    ? getDefaultSeconds(metric) >= LONG_DURATION_SECONDS
    : sample.filter(isLongEntry).length >= sample.length / 2;
}

/**
 * Suggests a range on the day of time. Long durations repeat the clock times of the last long entry
 * and end at now at the latest. Other durations repeat the last length and end at time.
 */
export function suggestRange(history: MetricHistory, time: number, now: number): TimeRange {
  const { metric, entries, calendar } = history;
  const lastSeconds = getEntryOverview(history).lastEntry?.value1 ?? getDefaultSeconds(metric);
  const longEntry = hasLongDurations(history) ? findLast(entries, isLongEntry) : undefined;
  if (!longEntry) {
    return createRangeFromLength(lastSeconds, time);
  }

  const dayCount =
    getTimeDay(calendar, time) - getEntryDay(calendar, longEntry, metric.dayAttribution);
  if (dayCount === 0) {
    // Repeating longEntry on its own day would duplicate it.
    return createRangeFromLength(DEFAULT_DURATION_SECONDS, time);
  }
  const lastRange = getEntryRange(longEntry);
  const start = truncateToMinute(addDays(lastRange.start, dayCount));
  const end = truncateToMinute(Math.min(addDays(lastRange.end, dayCount), now));
  return start < end ? createRange(start, end) : createRangeFromLength(lastSeconds, time);
}
