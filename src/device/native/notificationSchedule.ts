import notifee, {
  AndroidCategory,
  AndroidImportance,
  TriggerType,
  type TriggerNotification,
} from 'react-native-notify-kit';
import { METRIC_COLOURS } from '../../models/metric';
import type { ScheduledNotification } from '../DeviceServices';

export const CHANNEL_ID = 'reminders';

function isSameNotification(pending: TriggerNotification, expected: ScheduledNotification) {
  const { notification, trigger } = pending;
  return (
    notification.id === expected.id &&
    notification.title === expected.title &&
    notification.body === expected.body &&
    trigger.type === TriggerType.TIMESTAMP &&
    trigger.timestamp === expected.fireAt
  );
}

function scheduleNotification({ id, metricId, fireAt, title, body }: ScheduledNotification) {
  return notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { metricId },
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        color: METRIC_COLOURS.indigo,
        showTimestamp: true,
      },
      ios: { sound: 'default', threadId: metricId },
    },
    // The alarm is exact up to Android 11. From Android 12 it is inexact, since the app does not
    // hold SCHEDULE_EXACT_ALARM.
    { type: TriggerType.TIMESTAMP, timestamp: fireAt },
  );
}

/** Cancels and creates only the notifications that differ. Calls must not overlap. */
export async function applySchedule(schedule: ScheduledNotification[]): Promise<void> {
  const pendingList = await notifee.getTriggerNotifications();
  const obsoleteIds = pendingList
    .filter(pending => !schedule.some(expected => isSameNotification(pending, expected)))
    .flatMap(pending => pending.notification.id ?? []);
  const additions = schedule.filter(
    expected => !pendingList.some(pending => isSameNotification(pending, expected)),
  );

  if (obsoleteIds.length > 0) {
    await notifee.cancelTriggerNotifications(obsoleteIds);
  }
  if (additions.length > 0) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: 'Reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  }
  for (const notification of additions) {
    // The library throws for a time that has passed during the preceding calls.
    if (notification.fireAt > Date.now()) {
      await scheduleNotification(notification);
    }
  }
}
