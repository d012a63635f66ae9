import type { Calendar } from '../../../analytics/calendar';
import type { DayIndex } from '../../../analytics/day';
import type { Entry } from '../../../models/entry';
import { MS_PER_DAY, MS_PER_SECOND } from '../../../utils/time';
import {
  addDays,
  clampToToday,
  findPreviousOccurrence,
  getTimeDay,
  replaceClock,
  truncateToMinute,
} from './entryTime';

export type RangeBound = 'start' | 'end';

export interface TimeRange extends Record<RangeBound, number> {
  /** A date that is not fixed follows the other bound, so 23:05 to 06:45 needs at most one date. */
  isDateFixed: Record<RangeBound, boolean>;
}

type RangeClocks = Record<RangeBound, Date>;

export function createRange(start: number, end: number): TimeRange {
  const isMultiDay = end - start >= MS_PER_DAY;
  return { start, end, isDateFixed: { start: isMultiDay, end: isMultiDay } };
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

/** The range lasts a whole number of seconds, at least 1. Correcting one bound never moves the other. */
export function createTimerRange(start: number, now: number): TimeRange {
  const seconds = Math.max(1, getRangeSeconds({ start, end: now }));
  return { start, end: start + seconds * MS_PER_SECOND, isDateFixed: { start: true, end: true } };
}

/** Moves a bound whose date is not fixed to within a day of the other bound. */
function alignBounds(calendar: Calendar, range: TimeRange, clocks: RangeClocks): TimeRange {
  if (!range.isDateFixed.start) {
    return { ...range, start: findPreviousOccurrence(clocks.start, range.end) };
  }
  if (!range.isDateFixed.end) {
    const end = findPreviousOccurrence(clocks.end, addDays(range.start, 1));
    return { ...range, end: clampToToday(calendar, end) };
  }
  return range;
}

/** Fixes the date of bound. The other bound moves by as many days, unless its date is fixed. */
export function replaceRangeDay(
  calendar: Calendar,
  range: TimeRange,
  bound: RangeBound,
  day: DayIndex,
): TimeRange {
  const dayCount = day - getTimeDay(calendar, range[bound]);
  const shiftBound = (key: RangeBound) =>
    key !== bound && range.isDateFixed[key] ? range[key] : addDays(range[key], dayCount);
  return {
    start: shiftBound('start'),
    end: clampToToday(calendar, shiftBound('end')),
    isDateFixed: { ...range.isDateFixed, [bound]: true },
  };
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
    [bound]: replaceClock(calendar, range[bound], clock, now),
  };
  const clocks = { start: new Date(range.start), end: new Date(range.end), [bound]: clock };
  return alignBounds(calendar, updatedRange, clocks);
}
