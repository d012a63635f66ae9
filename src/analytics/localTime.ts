import moment from 'moment';
import { HOURS_PER_DAY, MS_PER_DAY, MS_PER_HOUR } from '../utils/time';
import { getDayStart, getTimestampDay, type Calendar } from './calendar';

export interface LocalTimeReader {
  /** Returns the hour on the local clock, 0 to 23. */
  getHour(timestamp: string): number;
  /** Returns the timestamp's DayIndex plus the elapsed fraction of that day. */
  getFractionalDay(timestamp: string): number;
}

/** The reader keeps the boundaries of the last day read, so sorted timestamps are the fastest. */
export function createLocalTimeReader(calendar: Calendar): LocalTimeReader {
  let day = 0;
  let startTime = 0;
  let endTime = 0;

  function seekTimestamp(timestamp: string): number {
    const time = Date.parse(timestamp);
    if (time < startTime || time >= endTime) {
      day = getTimestampDay(calendar, timestamp);
      startTime = Date.parse(getDayStart(calendar, day));
      endTime = Date.parse(getDayStart(calendar, day + 1));
    }
    return time;
  }

  return {
    getHour(timestamp) {
      const time = seekTimestamp(timestamp);
      const hasOffsetChange = endTime - startTime !== MS_PER_DAY;
      if (hasOffsetChange) {
        return moment(time).hour();
      }
      const elapsedHours = Math.floor((time - startTime) / MS_PER_HOUR);
      return (calendar.dayStartHour + elapsedHours) % HOURS_PER_DAY;
    },
    getFractionalDay(timestamp) {
      const time = seekTimestamp(timestamp);
      return day + (time - startTime) / (endTime - startTime);
    },
  };
}
