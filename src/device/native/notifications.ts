import once from 'lodash/once';
import { AppRegistry, Linking, Platform } from 'react-native';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';
import type { NotificationService, ScheduledNotification } from '../DeviceServices';
import { createPressSubscriber } from './notificationPress';
import { applySchedule, CHANNEL_ID, restoreLocalTimes } from './notificationSchedule';

/** Started by TimeZoneReceiver.kt. iOS triggers hold a local time, so they need no such task. */
const TIME_ZONE_TASK_NAME = 'TimeZoneChange';

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

export function createNotificationService(): NotificationService {
  const showPermissionPrompt = once(() => notifee.requestPermission());
  let appliedSchedule: ScheduledNotification[] = [];
  let lastUpdate = Promise.resolve();

  function enqueueUpdate(runUpdate: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(runUpdate, runUpdate);
    return lastUpdate;
  }

  AppRegistry.registerHeadlessTask(
    TIME_ZONE_TASK_NAME,
    () => () => enqueueUpdate(restoreLocalTimes),
  );

  return {
    hasPermission,

    async requestPermission() {
      await showPermissionPrompt();
      return hasPermission();
    },

    // openNotificationSettings does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    replaceSchedule: schedule =>
      enqueueUpdate(async () => {
        await applySchedule(schedule, appliedSchedule);
        appliedSchedule = schedule;
      }),

    subscribeToPress: createPressSubscriber(),
  };
}
