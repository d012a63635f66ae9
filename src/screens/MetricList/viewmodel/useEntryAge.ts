import { useTranslation } from 'react-i18next';
import { getTimestampDay } from '../../../analytics/calendar';
import { useCalendar } from '../../../hooks/useCalendar';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Entry } from '../../../models/entry';
import { useAppSelector } from '../../../store/hooks';
import { selectNow } from '../../../store/slices/deviceSlice';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../utils/time';

/** Returns "Just now", "20 min ago", "3 h ago", "Yesterday", "4 days ago" or a time later today. */
export function useEntryAge(entry: Entry): string {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { formatTime, formatRelativeDay, formatPeriodCount } = useFormatter();
  const timestamp = entry.endTimestamp ?? entry.timestamp;
  const ageMs = useAppSelector(selectNow) - Date.parse(timestamp);
  const day = getTimestampDay(calendar, timestamp);

  if (day < calendar.today - 1) {
    return t('metricList.daysAgo', { days: formatPeriodCount(calendar.today - day, 'day') });
  }
  if (day !== calendar.today) {
    return formatRelativeDay(day, calendar.today);
  }
  // The store's clock lags by up to a minute, so a new entry can have a negative age.
  if (Math.abs(ageMs) < MS_PER_MINUTE) {
    return t('metricList.justNow');
  }
  if (ageMs < 0) {
    return formatTime(timestamp);
  }
  return ageMs < MS_PER_HOUR
    ? t('metricList.minutesAgo', { count: Math.floor(ageMs / MS_PER_MINUTE) })
    : t('metricList.hoursAgo', { count: Math.floor(ageMs / MS_PER_HOUR) });
}
