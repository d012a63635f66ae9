import escape from 'lodash/escape';
import { Linking, Platform } from 'react-native';
import notifee, { AuthorizationStatus, type NotificationSettings } from 'react-native-notify-kit';
import type { NotificationService, ScheduledNotification } from '../DeviceServices';
import { createPressSubscriber } from './notificationPress';
import { applySchedule, CHANNEL_ID } from './notificationSchedule';

async function isPermitted({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

/** On Android the library parses title and body as HTML. */
function escapeText(notification: ScheduledNotification): ScheduledNotification {
  return Platform.OS === 'android'
    ? { ...notification, title: escape(notification.title), body: escape(notification.body) }
    : notification;
}

export function createNotificationService(): NotificationService {
  let lastUpdate = Promise.resolve();

  return {
    hasPermission: async () => isPermitted(await notifee.getNotificationSettings()),

    requestPermission: async () => isPermitted(await notifee.requestPermission()),

    // openNotificationSettings does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    replaceSchedule(schedule) {
      const runUpdate = () => applySchedule(schedule.map(escapeText));
      lastUpdate = lastUpdate.then(runUpdate, runUpdate);
      return lastUpdate;
    },

    subscribeToPress: createPressSubscriber(),
  };
}
