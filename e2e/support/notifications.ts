import type { Page } from '@playwright/test';

interface ShownNotification {
  title: string;
  onclick?: () => void;
}

declare global {
  var shownNotifications: ShownNotification[];
}

/** Replaces the Notification API, whose prompt and banners are outside the page. */
export async function installFakeNotifications(
  page: Page,
  permission: NotificationPermission,
): Promise<void> {
  await page.addInitScript(fixedPermission => {
    class FakeNotification {
      constructor(readonly title: string) {
        shownNotifications.push(this);
      }
    }
    Object.assign(FakeNotification, {
      permission: fixedPermission,
      requestPermission: async () => fixedPermission,
    });
    Object.assign(window, { Notification: FakeNotification, shownNotifications: [] });
  }, permission);
}

export function listNotificationTitles(page: Page): Promise<string[]> {
  return page.evaluate(() => shownNotifications.map(notification => notification.title));
}

export function clickLastNotification(page: Page): Promise<void> {
  return page.evaluate(() => shownNotifications.at(-1)?.onclick?.());
}
