import type {
  NotificationService,
  ScheduledNotification,
  Unsubscribe,
} from '../../src/device/DeviceServices';

export class FakeNotifications implements NotificationService {
  schedule: ScheduledNotification[] = [];
  isPermitted = false;
  grantsPermission = true;
  /** The metric whose reminder launched the app. */
  initialMetricId?: string;
  pressListener?: (metricId: string) => void;
  readonly openSettings = jest.fn(async () => {});

  async hasPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async requestPermission(): Promise<boolean> {
    this.isPermitted = this.grantsPermission;
    return this.isPermitted;
  }

  async replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
    this.schedule = notifications;
  }

  subscribeToPress(listener: (metricId: string) => void): Unsubscribe {
    this.pressListener = listener;
    if (this.initialMetricId) {
      Promise.resolve(this.initialMetricId).then(listener);
    }
    return () => {
      this.pressListener = undefined;
    };
  }
}
