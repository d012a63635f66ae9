import memoize from 'lodash/memoize';
import { parseDateKey, toUtcDate, type DayIndex } from '../analytics/day';
import type { DeviceLocale } from '../device/DeviceServices';
import type { DateRange } from '../models/dateRange';
import { i18n } from './i18n';

const DAY_FORMATS = {
  day: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDayMonthYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  longWeekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
  longMonthYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
  narrowWeekday: { weekday: 'narrow' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
} as const;

export type DayFormat = keyof typeof DAY_FORMATS;

const REFERENCE_SUNDAY = parseDateKey('2023-01-01');

function isSameYear(firstDay: DayIndex, secondDay: DayIndex): boolean {
  return toUtcDate(firstDay).getUTCFullYear() === toUtcDate(secondDay).getUTCFullYear();
}

/** Keeps the region's date order with English month and weekday names, to match the app's text. */
function getEnglishLanguageTag(languageTag: string): string {
  const regionSuffix = /-[A-Z]{2}\b/.exec(languageTag)?.[0] ?? '';
  return `en${regionSuffix}`;
}

/** Every Intl format uses UTC and receives local fields, so none caches the device's time zone. */
export function createDateFormatter({ languageTag, uses24HourClock }: DeviceLocale) {
  function createFormat(options: Intl.DateTimeFormatOptions): (epochMs: number) => string {
    const intlFormat = new Intl.DateTimeFormat(getEnglishLanguageTag(languageTag), {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    // Each format() is a native call on Hermes.
    return memoize((epochMs: number) => intlFormat.format(epochMs));
  }

  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const clockFormat = createFormat({ hour: 'numeric', minute: '2-digit', hourCycle });
  const hourFormat = uses24HourClock ? clockFormat : createFormat({ hour: 'numeric', hourCycle });
  const getDayFormat = memoize((format: DayFormat) => createFormat(DAY_FORMATS[format]));

  function formatDay(day: DayIndex, format: DayFormat): string {
    return getDayFormat(format)(toUtcDate(day).getTime());
  }

  function formatClockTime(hour: number, minute: number): string {
    return clockFormat(Date.UTC(1970, 0, 1, hour, minute));
  }

  function formatTime(instant: string | number | Date): string {
    const date = new Date(instant);
    return formatClockTime(date.getHours(), date.getMinutes());
  }

  /** Returns "Today", "Yesterday" or the date, with its year when that differs from today's. */
  function formatRelativeDay(day: DayIndex, today: DayIndex): string {
    if (day === today) {
      return i18n.t('common.today');
    }
    if (day === today - 1) {
      return i18n.t('common.yesterday');
    }
    return formatDay(day, isSameYear(day, today) ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
  }

  function formatDaySpan(firstDay: DayIndex, lastDay: DayIndex): string {
    const end = formatDay(lastDay, 'dayMonthYear');
    if (firstDay === lastDay) {
      return end;
    }
    return `${formatDay(
      firstDay,
      isSameYear(firstDay, lastDay) ? 'dayMonth' : 'dayMonthYear',
    )} – ${end}`;
  }

  function formatRange(range: DateRange): string {
    return typeof range === 'string'
      ? i18n.t(`common.range.long.${range}`)
      : formatDaySpan(parseDateKey(range.from), parseDateKey(range.to));
  }

  return {
    formatDay,
    formatRelativeDay,
    formatDaySpan,
    formatRange,
    formatTime,
    formatClockTime,
    formatHour: (hour: number) => hourFormat(Date.UTC(1970, 0, 1, hour)),
    /** weekday: 0 (Sunday) to 6. */
    formatWeekday: (weekday: number, width: 'narrow' | 'short' | 'long') =>
      formatDay(REFERENCE_SUNDAY + weekday, `${width}Weekday`),
  };
}
