import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { NotificationService } from '../DeviceServices';

/**
 * The library reports a press as a foreground event, as a background event or as the initial
 * notification, and on a cold start in two of these ways. Listeners receive each press once.
 */
export function createPressSubscriber(): NotificationService['subscribeToPress'] {
  const listeners = new Set<(metricId: string) => void>();
  const reportedIds = new Set<Notification['id']>();

  function reportPress({ id, data }: Notification) {
    const metricId = data?.metricId;
    if (typeof metricId === 'string' && !reportedIds.has(id)) {
      reportedIds.add(id);
      listeners.forEach(listener => listener(metricId));
    }
  }

  async function reportInitialNotification() {
    const initial = await notifee.getInitialNotification();
    if (initial) {
      reportPress(initial.notification);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    // A press that precedes the first listener is reported later, as the initial notification.
    if (type === EventType.PRESS && detail.notification && listeners.size > 0) {
      reportPress(detail.notification);
      // Reading clears the library's copy, which a restarted JavaScript runtime would report.
      await reportInitialNotification();
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    reportInitialNotification();
    return () => listeners.delete(listener);
  };
}
