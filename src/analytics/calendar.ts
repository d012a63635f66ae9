import moment from 'moment';
import type { Entry } from '../models/entry';
import type { DayAttribution } from '../models/metric';
import type { Settings } from '../models/settings';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../utils/time';
import type { DayIndex } from './day';

export type CalendarSettings = Pick<Settings, 'weekStart' | 'dayStartHour'>;

/** Maps instants to local days. It is valid until the day, the settings or the time zone change. */
export interface Calendar extends Readonly<CalendarSettings> {
  readonly today: DayIndex;
  /** The device's IANA time zone when the calendar was created. Offsets come from the device. */
  readonly timeZone: string;
  readonly dayStartCache: Map<DayIndex, string>;
}

function getUtcOffsetMs(time: number): number {
  return moment(time).utcOffset() * MS_PER_MINUTE;
}

/**
 * Returns the first instant at which the local clock reaches dayStartHour on day. Date constructors
 * are not used, because engines resolve skipped and repeated local times differently.
 */
function computeDayStartTime(day: DayIndex, dayStartHour: number): number {
  const clockTime = day * MS_PER_DAY + dayStartHour * MS_PER_HOUR;
  const previousOffset = getUtcOffsetMs(clockTime - MS_PER_DAY);
  const nextOffset = getUtcOffsetMs(clockTime + MS_PER_DAY);
  const latestTime = clockTime - Math.min(previousOffset, nextOffset);
  let time = clockTime - Math.max(previousOffset, nextOffset);
  while (time < latestTime && time + getUtcOffsetMs(time) < clockTime) {
    time += MS_PER_MINUTE;
  }
  return time;
}

/** Returns the first instant of day in toISOString() form. The day ends where day + 1 starts. */
export function getDayStart(calendar: Calendar, day: DayIndex): string {
  let dayStart = calendar.dayStartCache.get(day);
  if (dayStart === undefined) {
    dayStart = new Date(computeDayStartTime(day, calendar.dayStartHour)).toISOString();
    calendar.dayStartCache.set(day, dayStart);
  }
  return dayStart;
}

/** timestamp must be in toISOString() form. */
export function getTimestampDay(calendar: Calendar, timestamp: string): DayIndex {
  let day = Math.floor(Date.parse(timestamp) / MS_PER_DAY);
  while (timestamp < getDayStart(calendar, day)) {
    day--;
  }
  while (timestamp >= getDayStart(calendar, day + 1)) {
    day++;
  }
  return day;
}

/** Returns the instant that determines the day on which entry counts. */
export function getAttributedTimestamp(entry: Entry, dayAttribution?: DayAttribution): string {
  return dayAttribution === 'start' ? entry.timestamp : entry.endTimestamp ?? entry.timestamp;
}

export function getEntryDay(
  calendar: Calendar,
  entry: Entry,
  dayAttribution: DayAttribution | undefined,
): DayIndex {
  return getTimestampDay(calendar, getAttributedTimestamp(entry, dayAttribution));
}

/** now: milliseconds since the epoch. */
export function createCalendar(
  now: number,
  { weekStart, dayStartHour }: CalendarSettings,
  timeZone: string,
): Calendar {
  const calendar = { today: 0, weekStart, dayStartHour, timeZone, dayStartCache: new Map() };
  calendar.today = getTimestampDay(calendar, new Date(now).toISOString());
  return calendar;
}
