import { useTranslation } from 'react-i18next';
import { getTimestampDay } from '../analytics/calendar';
import { useCalendar } from './useCalendar';
import { useFormatter } from './useFormatter';

/** Returns a function that formats a timestamp as "Today at 8:02". */
export function useTimestampFormat(): (timestamp: string) => string {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatter();
  const calendar = useCalendar();
  return timestamp =>
    t('account.timestamp', {
      day: formatRelativeDay(getTimestampDay(calendar, timestamp), calendar.today),
      time: formatTime(timestamp),
    });
}
