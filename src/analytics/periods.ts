import moment from 'moment';
import type { Period } from '../models/metric';
import { DAYS_PER_WEEK } from '../utils/time';
import type { Calendar } from './calendar';
import { getWeekday, toUtcDate, type DayIndex, type DayRange } from './day';

/** Returns the whole day, week or month that contains day. */
export function getPeriodRange(calendar: Calendar, period: Period, day: DayIndex): DayRange {
  switch (period) {
    case 'day':
      return { firstDay: day, lastDay: day };
    case 'week': {
      const dayOffset = (getWeekday(day) - calendar.weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
      const firstDay = day - dayOffset;
      return { firstDay, lastDay: firstDay + DAYS_PER_WEEK - 1 };
    }
    case 'month': {
      const date = moment.utc(toUtcDate(day));
      const firstDay = day - date.date() + 1;
      return { firstDay, lastDay: firstDay + date.daysInMonth() - 1 };
    }
  }
}
