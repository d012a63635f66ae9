import { expect, test } from '@playwright/test';
import {
  clickLastNotification,
  installFakeNotifications,
  listNotificationTitles,
} from './support/notifications';
import { openApp } from './support/openApp';

test('a reminder fires after a restart and opens the Entry Editor', async ({ page }) => {
  await installFakeNotifications(page, 'granted');
  await openApp(page);
  await page.getByRole('button', { name: 'Create metric' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Stretching');
  await page.getByRole('button', { name: 'Add reminder' }).click();
  await page.getByRole('button', { name: 'Change time' }).click();
  await page.getByLabel('Time picker').fill('19:15');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Set reminder' }).click();
  await page.getByRole('button', { name: 'Save metric' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openApp(page);

  await page.clock.setSystemTime('2027-01-09T19:15:00+01:00');
  await expect.poll(() => listNotificationTitles(page)).toEqual(['Stretching']);
  await clickLastNotification(page);

  await expect(page.getByRole('heading', { name: 'Stretching' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save entry' })).toBeVisible();
});

test('a refused permission shows how to turn notifications on', async ({ page }) => {
  await installFakeNotifications(page, 'denied');
  await openApp(page);
  await page.getByRole('button', { name: 'Create metric' }).click();

  await page.getByRole('button', { name: 'Add reminder' }).click();
  await page.getByRole('button', { name: 'Set reminder' }).click();

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});
