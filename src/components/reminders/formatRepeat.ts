import { listWeekdays } from '../../analytics/day';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import type { Reminder } from '../../models/metric';
import { DAYS_PER_WEEK } from '../../utils/time';

/** Describes the days on which a reminder fires. */
export function formatRepeat(
  { weekdays, intervalDays }: Reminder,
  weekStart: number,
  { formatWeekday }: Formatter,
): string {
  if (intervalDays) {
    return i18n.t('reminders.afterLastEntry', { count: intervalDays });
  }
  if (!weekdays?.length || weekdays.length === DAYS_PER_WEEK) {
    return i18n.t('reminders.everyDay');
  }
  return listWeekdays(weekStart)
    .filter(weekday => weekdays.includes(weekday))
    .map(weekday => formatWeekday(weekday, 'short'))
    .join(', ');
}
