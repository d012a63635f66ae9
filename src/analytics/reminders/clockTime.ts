import moment from 'moment';
import { toLocalDate, type DayIndex } from '../day';

/** clockTime: HH:mm. */
export function parseClockTime(clockTime: string): [hour: number, minute: number] {
  const [hour, minute] = clockTime.split(':');
  return [Number(hour), Number(minute)];
}

/** Returns the local time of date as HH:mm. */
export function getClockTime(date: Date): string {
  return moment(date).format('HH:mm');
}

/** Returns the instant, in milliseconds, at which the local clock shows clockTime on date. */
export function getTimeOnDate(date: DayIndex, clockTime: string): number {
  return toLocalDate(date).setHours(...parseClockTime(clockTime));
}
