import debounce from 'lodash/debounce';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { ReminderOccurrence } from '../analytics/reminders/occurrences';
import { computeReminderSchedule, getOccurrenceId } from '../analytics/reminders/schedule';
import type {
  NotificationService,
  ScheduledNotification,
  Unsubscribe,
} from '../device/DeviceServices';
import { i18n } from '../i18n/i18n';
import type { AppStore } from '../store/createStore';
import { useAppStore } from '../store/hooks';
import type { RootState } from '../store/rootReducer';
import { selectMetricHistory } from '../store/selectors/analyticsSelectors';
import { selectActiveMetrics } from '../store/selectors/metricSelectors';
import { useDeviceServices } from './useDeviceServices';

/** Exceeds the screen transition that follows a save. */
const REFRESH_DELAY_MS = 500;

function selectHistoriesWithReminders(state: RootState) {
  return selectActiveMetrics(state)
    .filter(metric => metric.reminders?.length)
    .flatMap(metric => selectMetricHistory(state, metric.id) ?? []);
}

/** The text holds no entry value, because a notification can appear on the lock screen. */
function toNotification(occurrence: ReminderOccurrence): ScheduledNotification {
  const { metric, fireAt, daysSinceLastEntry } = occurrence;
  const body =
    daysSinceLastEntry === undefined
      ? i18n.t(`reminders.notification.${metric.kind}`)
      : i18n.t('reminders.notification.lastEntry', { count: daysSinceLastEntry });
  return { id: getOccurrenceId(occurrence), metricId: metric.id, fireAt, title: metric.name, body };
}

function startScheduling(store: AppStore, notifications: NotificationService): Unsubscribe {
  let histories = selectHistoriesWithReminders(store.getState());

  async function refreshSchedule() {
    const isPermitted = await notifications.hasPermission();
    const schedule = isPermitted ? computeReminderSchedule(histories, Date.now()) : [];
    await notifications.replaceSchedule(schedule.map(toNotification));
  }
  const refreshAfterDelay = debounce(refreshSchedule, REFRESH_DELAY_MS);

  function handleStateChange() {
    const previousHistories = histories;
    histories = selectHistoriesWithReminders(store.getState());
    if (previousHistories.length === 0 && histories.length > 0) {
      // The first reminders can come from a restore or a sync, without the editor's request.
      notifications.requestPermission().then(refreshAfterDelay);
    } else if (!shallowEqual(previousHistories, histories)) {
      refreshAfterDelay();
    }
  }

  refreshSchedule();
  const unsubscribeFromStore = store.subscribe(handleStateChange);
  // This also covers leaving the app during the delay, when timers are suspended.
  const appStateSubscription = AppState.addEventListener('change', refreshSchedule);

  return () => {
    unsubscribeFromStore();
    appStateSubscription.remove();
    refreshAfterDelay.cancel();
  };
}

/**
 * Keeps the pending notifications equal to the reminder schedule, without rendering. Mount it after
 * the stored state has loaded: an empty state cancels every notification.
 */
export function useReminderSchedule(): void {
  const { notifications } = useDeviceServices();
  const store = useAppStore();

  useEffect(() => startScheduling(store, notifications), [store, notifications]);
}
