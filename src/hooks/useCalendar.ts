import type { Calendar } from '../analytics/calendar';
import { useAppSelector } from '../store/hooks';
import { selectCalendar } from '../store/selectors/analyticsSelectors';

export function useCalendar(): Calendar {
  return useAppSelector(selectCalendar);
}
