import times from 'lodash/times';
import moment from 'moment';
import type { Entry } from '../models/entry';
import type { DayAttribution } from '../models/metric';
import type { Settings } from '../models/settings';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../utils/time';
import type { DayIndex } from './day';

export type CalendarSettings = Pick<Settings, 'weekStart' | 'dayStartHour'>;

/** A stored entry or an unsaved draft. */
type EntryTimes = Partial<Entry> & Pick<Entry, 'timestamp'>;

/** Maps instants to local days. It is valid until the day, the settings or the time zone change. */
export interface Calendar extends Readonly<CalendarSettings> {
  readonly today: DayIndex;
  /** The device's IANA time zone when the calendar was created. Offsets come from the device. */
  readonly timeZone: string;
  readonly dayStartCache: Map<DayIndex, string>;
}

// No time zone changes its UTC offset twice within a batch and the day on either side of it.
const BATCH_DAY_COUNT = 5;

function getUtcOffsetMs(time: number): number {
  return moment(time).utcOffset() * MS_PER_MINUTE;
}

/**
 * Returns the first instant at which the local clock reaches clockTime, given the UTC offsets before
 * and after it. Date constructors differ between engines on skipped and repeated local times.
 */
function resolveClockTime(clockTime: number, previousOffset: number, nextOffset: number): number {
  const hasReachedClockTime = (time: number) => time + getUtcOffsetMs(time) >= clockTime;
  const earliestTime = clockTime - Math.max(previousOffset, nextOffset);
  if (previousOffset === nextOffset || hasReachedClockTime(earliestTime)) {
    return earliestTime;
  }
  let time = clockTime - Math.min(previousOffset, nextOffset);
  // The loop runs only when a transition skips clockTime.
  while (hasReachedClockTime(time - MS_PER_MINUTE)) {
    time -= MS_PER_MINUTE;
  }
  return time;
}

/** Caches the whole batch that contains day, because reading the offsets is the main cost. */
function cacheDayStart({ dayStartHour, dayStartCache }: Calendar, day: DayIndex): string {
  const firstDay = Math.floor(day / BATCH_DAY_COUNT) * BATCH_DAY_COUNT;
  const getClockTime = (index: number) =>
    (firstDay + index) * MS_PER_DAY + dayStartHour * MS_PER_HOUR;
  const previousOffset = getUtcOffsetMs(getClockTime(-1));
  const nextOffset = getUtcOffsetMs(getClockTime(BATCH_DAY_COUNT));
  const dayStarts = times(BATCH_DAY_COUNT, index =>
    new Date(resolveClockTime(getClockTime(index), previousOffset, nextOffset)).toISOString(),
  );
  dayStarts.forEach((dayStart, index) => dayStartCache.set(firstDay + index, dayStart));
  return dayStarts[day - firstDay];
}

/** Returns the first instant of day in toISOString() form. The day ends where day + 1 starts. */
export function getDayStart(calendar: Calendar, day: DayIndex): string {
  return calendar.dayStartCache.get(day) ?? cacheDayStart(calendar, day);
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
export function getAttributedTimestamp(entry: EntryTimes, dayAttribution?: DayAttribution): string {
  return dayAttribution === 'start' ? entry.timestamp : entry.endTimestamp ?? entry.timestamp;
}

export function getEntryDay(
  calendar: Calendar,
  entry: EntryTimes,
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
