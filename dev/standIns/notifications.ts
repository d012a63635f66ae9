import type { NotificationService, ScheduledNotification } from '../../src/device/DeviceServices';

const POLL_INTERVAL_MS = 1000;

/** Shows web notifications while the page is open. */
export function createBrowserNotifications(): NotificationService {
  let schedule: ScheduledNotification[] = [];
  let pressListener: ((metricId: string) => void) | undefined;

  setInterval(() => {
    const now = Date.now();
    for (const { title, body, metricId } of schedule.filter(({ fireAt }) => fireAt <= now)) {
      new Notification(title, { body }).onclick = () => pressListener?.(metricId);
    }
    schedule = schedule.filter(({ fireAt }) => fireAt > now);
  }, POLL_INTERVAL_MS);

  return {
    hasPermission: async () => Notification.permission === 'granted',
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    openSettings: async () => console.info('Allow notifications in the site settings.'),
    async replaceSchedule(notifications) {
      schedule = notifications;
    },
    subscribeToPress(listener) {
      pressListener = listener;
      return () => {
        pressListener = undefined;
      };
    },
  };
}
