import escape from 'lodash/escape';
import isEqual from 'lodash/isEqual';
import moment from 'moment';
import { Platform } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import { i18n } from '../../i18n/i18n';
import { lightTheme } from '../../theme';
import type { ScheduledNotification } from '../DeviceServices';

export const CHANNEL_ID = 'reminders';

/** On Android the library parses title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

function buildNotification(scheduled: ScheduledNotification): Notification {
  const { id, metricId, fireAt, title, body } = scheduled;
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { metricId, localTime: moment(fireAt).format(moment.HTML5_FMT.DATETIME_LOCAL) },
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: lightTheme.colors.accent,
      showTimestamp: true,
    },
    ios: { sound: 'default', threadId: metricId },
  };
}

/** The alarm is inexact from Android 12, because the app does not hold SCHEDULE_EXACT_ALARM. */
async function createTrigger(notification: Notification, timestamp: number): Promise<void> {
  // The library throws for a timestamp that has passed.
  if (timestamp > Date.now()) {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp,
    });
  }
}

/**
 * Makes the pending notifications equal to schedule, and leaves in place those that are also in
 * previousSchedule. A notification of an earlier launch is created again, because a force stop on
 * Android clears the alarms while the library still lists them.
 */
export async function applySchedule(
  schedule: ScheduledNotification[],
  previousSchedule: ScheduledNotification[],
): Promise<void> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const obsoleteIds = pendingIds.filter(id => !schedule.some(scheduled => scheduled.id === id));
  if (obsoleteIds.length > 0) {
    await notifee.cancelTriggerNotifications(obsoleteIds);
  }

  const isPending = (scheduled: ScheduledNotification) =>
    pendingIds.includes(scheduled.id) &&
    previousSchedule.some(previous => isEqual(previous, scheduled));
  const additions = schedule.filter(scheduled => !isPending(scheduled));
  if (additions.length > 0) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('reminders.title'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  }
  for (const scheduled of additions) {
    await createTrigger(buildNotification(scheduled), scheduled.fireAt);
  }
}

/** Moves each pending notification to its local time in the current time zone. */
export async function restoreLocalTimes(): Promise<void> {
  const pendingNotifications = await notifee.getTriggerNotifications();
  await notifee.cancelTriggerNotifications();
  for (const { notification } of pendingNotifications) {
    await createTrigger(notification, moment(String(notification.data?.localTime)).valueOf());
  }
}
