import type { Calendar } from '../../../analytics/calendar';
import type { DayIndex } from '../../../analytics/day';
import type { Entry } from '../../../models/entry';
import { MS_PER_DAY, MS_PER_SECOND } from '../../../utils/time';
import {
  addDays,
  findPreviousOccurrence,
  getTimeDay,
  replaceClock,
  replaceDay,
  truncateToMinute,
} from './entryTime';

export type RangeBound = 'start' | 'end';

export interface TimeRange extends Record<RangeBound, number> {
  /** While false, start stays within the day before end, so 23:05 to 06:45 needs no date. */
  isStartDateFixed: boolean;
}

export function createRange(start: number, end: number): TimeRange {
  return { start, end, isStartDateFixed: end - start >= MS_PER_DAY };
}

export function createRangeFromLength(seconds: number, end: number): TimeRange {
  return createRange(end - seconds * MS_PER_SECOND, end);
}

export function getEntryRange({ timestamp, endTimestamp, value1 = 0 }: Entry): TimeRange {
  const start = Date.parse(timestamp);
  return createRange(
    start,
    endTimestamp ? Date.parse(endTimestamp) : start + value1 * MS_PER_SECOND,
  );
}

export function getRangeSeconds({ start, end }: Record<RangeBound, number>): number {
  return Math.round((end - start) / MS_PER_SECOND);
}

/** The range lasts a whole number of seconds, at least 1. Correcting its end never moves its start. */
export function createTimerRange(start: number, now: number): TimeRange {
  const seconds = Math.max(1, getRangeSeconds({ start, end: now }));
  return { start, end: start + seconds * MS_PER_SECOND, isStartDateFixed: true };
}

export function replaceRangeDay(
  calendar: Calendar,
  range: TimeRange,
  bound: RangeBound,
  day: DayIndex,
): TimeRange {
  if (bound === 'start') {
    return { ...range, start: replaceDay(calendar, range.start, day), isStartDateFixed: true };
  }
  const dayCount = day - getTimeDay(calendar, range.end);
  const start = range.isStartDateFixed ? range.start : addDays(range.start, dayCount);
  return { ...range, start, end: addDays(range.end, dayCount) };
}

/** Drops the seconds of both bounds, so that the length equals the difference of the shown times. */
export function replaceRangeClock(
  calendar: Calendar,
  range: TimeRange,
  bound: RangeBound,
  clock: Date,
  now: number,
): TimeRange {
  const updatedRange = {
    ...range,
    start: truncateToMinute(range.start),
    end: truncateToMinute(range.end),
  };
  updatedRange[bound] = replaceClock(calendar, range[bound], clock, now);
  if (!range.isStartDateFixed) {
    const startClock = bound === 'start' ? clock : new Date(range.start);
    updatedRange.start = findPreviousOccurrence(startClock, updatedRange.end);
  }
  return updatedRange;
}
