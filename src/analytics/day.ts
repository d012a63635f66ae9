import { DAYS_PER_WEEK, MS_PER_DAY } from '../utils/time';

/** A calendar date as the number of days since 1970-01-01. It has no time zone. */
export type DayIndex = number;

/** Both days are inclusive. The range is empty when firstDay is after lastDay. */
export interface DayRange {
  firstDay: DayIndex;
  lastDay: DayIndex;
}

const EPOCH_WEEKDAY = 4;

/** dateKey: YYYY-MM-DD. */
export function parseDateKey(dateKey: string): DayIndex {
  return Date.parse(dateKey) / MS_PER_DAY;
}

/** Returns YYYY-MM-DD. */
export function formatDateKey(day: DayIndex): string {
  return toUtcDate(day).toISOString().slice(0, 10);
}

/** Returns 00:00 UTC of the date; read it with the getUTC* methods. */
export function toUtcDate(day: DayIndex): Date {
  return new Date(day * MS_PER_DAY);
}

/** Returns 12:00 local time of the date, which exists in every time zone. */
export function toLocalDate(day: DayIndex): Date {
  const date = toUtcDate(day);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12);
}

/** Returns the local calendar date of an instant, regardless of dayStartHour. */
export function getLocalDay(date: Date): DayIndex {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

/** Returns 0 (Sunday) to 6. */
export function getWeekday(day: DayIndex): number {
  return (((day + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) => (weekStart + offset) % DAYS_PER_WEEK);
}

export function countDays({ firstDay, lastDay }: DayRange): number {
  return Math.max(0, lastDay - firstDay + 1);
}
