import { StackActions } from '@react-navigation/native';
import { useReminderPress } from '../hooks/useReminderPress';
import { useReminderSchedule } from '../hooks/useReminderSchedule';
import { useAppNavigation } from './hooks';

export function ReminderObserver(): null {
  const navigation = useAppNavigation();
  useReminderSchedule();
  // navigate() would replace the params of an open Entry Editor, and with them its draft.
  useReminderPress(metricId => navigation.dispatch(StackActions.push('EntryEditor', { metricId })));
  return null;
}
