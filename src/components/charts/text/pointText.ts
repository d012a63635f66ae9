import { getTimestampDay } from '../../../analytics/calendar';
import type { Quantity } from '../../../analytics/charts/quantity';
import type { DayIndex } from '../../../analytics/day';
import type { SeriesPoint } from '../../../analytics/seriesGrouping';
import { isNearlyEqual } from '../../../analytics/tolerance';
import type { ValueParts } from '../../../i18n/valueFormatter';
import type { Grouping } from '../../../models/chartConfig';
import type { Entry } from '../../../models/entry';
import type { ChartContext } from './chartContext';
import { formatExactParts, formatQuantityParts } from './quantityText';

type DateContext = Pick<ChartContext, 'formatter' | 'calendar'>;

/** An older date is ambiguous without its year. */
const MAX_DATE_AGE_DAYS = 300;

/** Returns "7 Jan" for a recent day, and otherwise "Jan 2026". */
export function formatStartDate({ formatter, calendar }: DateContext, day: DayIndex): string {
  return formatter.formatDay(
    day,
    calendar.today - day > MAX_DATE_AGE_DAYS ? 'monthYear' : 'dayMonth',
  );
}

export function formatEntryLabel({ formatter, calendar }: DateContext, entry: Entry): string {
  const day = getTimestampDay(calendar, entry.timestamp);
  const date = formatter.formatRelativeDay(day, calendar.today);
  return `${date}, ${formatter.formatTime(entry.timestamp)}`;
}

/** Names the entry, period, hour or weekday of a point. */
export function formatPointLabel(
  context: DateContext,
  { key, end, entry }: SeriesPoint,
  grouping: Grouping,
): string {
  const { formatter, calendar } = context;
  if (entry) {
    return formatEntryLabel(context, entry);
  }
  switch (grouping) {
    case 'week':
      return formatter.formatDaySpan(key, end - 1);
    case 'month':
      return formatter.formatDay(key, 'longMonthYear');
    case 'hourOfDay':
      return formatter.formatHour(key);
    case 'weekday':
      return formatter.formatWeekday(key, 'long');
    default:
      return formatter.formatRelativeDay(key, calendar.today);
  }
}

/** Marks a positive difference with a plus sign. */
export function addSign({ options }: ChartContext, value: number, parts: ValueParts): ValueParts {
  const isIncrease = options.difference && value > 0 && !isNearlyEqual(value, 0);
  return isIncrease ? { ...parts, figure: `+${parts.figure}` } : parts;
}

export function formatPointValue(
  context: ChartContext,
  { value, entryCount }: SeriesPoint,
  quantity: Quantity,
): ValueParts {
  const { formatter, options } = context;
  const isTypedValue = entryCount === 1 && !options.accumulate && !options.difference;
  const formatParts = isTypedValue ? formatExactParts : formatQuantityParts;
  return addSign(context, value, formatParts(formatter, value, quantity));
}
