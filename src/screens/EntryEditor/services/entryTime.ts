import moment from 'moment';
import { getTimestampDay, type Calendar } from '../../../analytics/calendar';
import { getLocalDay, toLocalDate, type DayIndex } from '../../../analytics/day';

// In this directory, a time is milliseconds since the epoch and a timestamp is its ISO string.

export function toTimestamp(time: number): string {
  return new Date(time).toISOString();
}

/** Returns the day on which time counts, which is the previous date before dayStartHour. */
export function getTimeDay(calendar: Calendar, time: number): DayIndex {
  return getTimestampDay(calendar, toTimestamp(time));
}

/** Keeps the local clock time, so the result has the UTC offset of its own date. */
export function addDays(time: number, dayCount: number): number {
  return moment(time).add(dayCount, 'days').valueOf();
}

export function replaceDay(calendar: Calendar, time: number, day: DayIndex): number {
  return addDays(time, day - getTimeDay(calendar, time));
}

export function clampToToday(calendar: Calendar, time: number): number {
  return replaceDay(calendar, time, Math.min(getTimeDay(calendar, time), calendar.today));
}

function combineDateAndClock(date: DayIndex, clock: Date): number {
  return toLocalDate(date).setHours(clock.getHours(), clock.getMinutes());
}

/**
 * Sets the hour and minute of clock and keeps the day on which time counts. An hour before
 * dayStartHour is on the next date; while that date is in the future, it means last night.
 */
export function replaceClock(calendar: Calendar, time: number, clock: Date, now: number): number {
  const day = getTimeDay(calendar, time);
  const usesNextDate = clock.getHours() < calendar.dayStartHour && day < getLocalDay(new Date(now));
  return combineDateAndClock(usesNextDate ? day + 1 : day, clock);
}

/** Returns the latest time at or before limitTime that has the hour and minute of clock. */
export function findPreviousOccurrence(clock: Date, limitTime: number): number {
  const date = getLocalDay(new Date(limitTime));
  const time = combineDateAndClock(date, clock);
  return time <= limitTime ? time : combineDateAndClock(date - 1, clock);
}

export function truncateToMinute(time: number): number {
  return moment(time).startOf('minute').valueOf();
}
