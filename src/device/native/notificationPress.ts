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
    // A press that precedes the first listener is reported later, as the initial notification.
    if (typeof metricId === 'string' && listeners.size > 0 && !reportedIds.has(id)) {
      reportedIds.add(id);
      listeners.forEach(listener => listener(metricId));
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      reportPress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    notifee.getInitialNotification().then(initial => initial && reportPress(initial.notification));
    return () => listeners.delete(listener);
  };
}
