import { AppRegistry, Linking, Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType, TriggerType } from 'react-native-notify-kit';
import { createNotificationService } from '../../../src/device/native/notifications';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const NOW = Date.parse('2026-06-30T18:00:00Z');
const WATER = { id: 'a', metricId: 'water', fireAt: NOW + 60000, title: 'Water', body: 'Log it' };
const MOOD = { id: 'b', metricId: 'mood', fireAt: NOW + 120000, title: 'Mood', body: 'Log it' };
const PRESSED_NOTIFICATION = { id: 'a', data: { metricId: 'water' } };

let pendingById;

function listPendingTitles() {
  return [...pendingById.values()].map(pending => pending.notification.title);
}

function emitEvent(registerHandler, type) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent({ type, detail: { notification: PRESSED_NOTIFICATION } });
}

async function subscribeToPress(service) {
  const listener = jest.fn();
  const unsubscribe = service.subscribeToPress(listener);
  await jest.runAllTimersAsync();
  return { listener, unsubscribe };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  pendingById = new Map();
  notifee.getTriggerNotificationIds.mockImplementation(async () => [...pendingById.keys()]);
  notifee.getTriggerNotifications.mockImplementation(async () => [...pendingById.values()]);
  notifee.createTriggerNotification.mockImplementation(async (notification, trigger) => {
    pendingById.set(notification.id, { notification, trigger });
  });
  notifee.cancelTriggerNotifications.mockImplementation(async (ids = [...pendingById.keys()]) => {
    ids.forEach(id => pendingById.delete(id));
  });
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.isChannelBlocked.mockResolvedValue(false);
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('maps the status %s to %s', async (status, expected) => {
    const authorizationStatus = AuthorizationStatus[status];
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

    expect(await createNotificationService().hasPermission()).toBe(expected);
  });

  it('is refused while the Android channel is blocked', async () => {
    const authorizationStatus = AuthorizationStatus.AUTHORIZED;
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await createNotificationService().requestPermission()).toBe(false);
  });

  it('prompts once per launch', async () => {
    const service = createNotificationService();
    await service.requestPermission();

    await service.requestPermission();

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('opens the notification settings on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNotificationService().openSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the app settings on iOS', async () => {
    await createNotificationService().openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('replaceSchedule', () => {
  it('creates a timestamp trigger that carries the metric id', async () => {
    await createNotificationService().replaceSchedule([WATER]);

    expect(pendingById.get('a')).toMatchObject({
      notification: { data: { metricId: 'water' }, android: { channelId: 'reminders' } },
      trigger: { type: TriggerType.TIMESTAMP, timestamp: WATER.fireAt },
    });
  });

  it('cancels notifications that are absent from the list', async () => {
    const service = createNotificationService();
    await service.replaceSchedule([WATER, MOOD]);

    await service.replaceSchedule([MOOD]);

    expect(listPendingTitles()).toEqual(['Mood']);
  });

  it('does not recreate an unchanged notification', async () => {
    const service = createNotificationService();
    await service.replaceSchedule([WATER]);

    await service.replaceSchedule([WATER]);

    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  it('recreates a notification of an earlier launch', async () => {
    await createNotificationService().replaceSchedule([WATER]);

    await createNotificationService().replaceSchedule([WATER]);

    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(2);
  });

  it('replaces a notification whose title changed', async () => {
    const service = createNotificationService();
    await service.replaceSchedule([WATER]);

    await service.replaceSchedule([{ ...WATER, title: 'Tea' }]);

    expect(listPendingTitles()).toEqual(['Tea']);
  });

  it('skips a notification whose time has passed', async () => {
    await createNotificationService().replaceSchedule([{ ...WATER, fireAt: NOW }, MOOD]);

    expect(listPendingTitles()).toEqual(['Mood']);
  });

  it('applies overlapping calls in order', async () => {
    const service = createNotificationService();

    await Promise.all([service.replaceSchedule([WATER]), service.replaceSchedule([MOOD])]);

    expect(listPendingTitles()).toEqual(['Mood']);
  });

  it('applies a call that follows a failed one', async () => {
    const service = createNotificationService();
    notifee.getTriggerNotificationIds.mockRejectedValueOnce(new Error('database is locked'));

    await Promise.allSettled([service.replaceSchedule([WATER]), service.replaceSchedule([MOOD])]);

    expect(listPendingTitles()).toEqual(['Mood']);
  });

  it.each([
    ['android', 'Sugar &lt;b&gt; &amp; salt'],
    ['ios', 'Sugar <b> & salt'],
  ])('passes a title with markup on %s as "%s"', async (platform, expectedTitle) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createNotificationService().replaceSchedule([{ ...WATER, title: 'Sugar <b> & salt' }]);

    expect(listPendingTitles()).toEqual([expectedTitle]);
  });
});

describe('the time zone task', () => {
  async function scheduleAndChangeTimeZone(timeZone) {
    await createNotificationService().replaceSchedule([WATER]);
    const [, createTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
    setTimeZone(timeZone);
    await createTask()();
  }

  it('keeps the local time of a pending notification', async () => {
    await scheduleAndChangeTimeZone('America/New_York');

    expect(pendingById.get('a').trigger.timestamp).toBe(Date.parse('2026-06-30T18:01:00-04:00'));
  });

  it('cancels a notification whose local time has passed', async () => {
    await scheduleAndChangeTimeZone('Europe/Berlin');

    expect(listPendingTitles()).toEqual([]);
  });
});

describe('subscribeToPress', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async source => {
    const { listener } = await subscribeToPress(createNotificationService());

    await emitEvent(notifee[source], EventType.PRESS);

    expect(listener.mock.calls).toEqual([['water']]);
  });

  it('ignores a dismissal', async () => {
    const { listener } = await subscribeToPress(createNotificationService());

    await emitEvent(notifee.onBackgroundEvent, EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the launching press when its event precedes the subscription', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: PRESSED_NOTIFICATION });
    const service = createNotificationService();
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

    const { listener } = await subscribeToPress(service);

    expect(listener.mock.calls).toEqual([['water']]);
  });

  it('reports the launching press once when its event follows the subscription', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: PRESSED_NOTIFICATION });
    const { listener } = await subscribeToPress(createNotificationService());

    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

    expect(listener.mock.calls).toEqual([['water']]);
  });

  it('reports nothing after unsubscribing', async () => {
    const { listener, unsubscribe } = await subscribeToPress(createNotificationService());

    unsubscribe();
    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

    expect(listener).not.toHaveBeenCalled();
  });
});
