import { test, type Page } from '@playwright/test';
import type { Reminder } from '../../src/models/metric';
import { buildMetric } from '../../test/builders';
import { captureScreen } from '../support/captureScreen';
import { installFakeNotifications } from '../support/notifications';
import { openAppWithRecords } from '../support/seedApp';

const REMINDERS = [
  { time: '08:00' },
  { time: '13:30', weekdays: [1, 2, 3, 4, 5] },
  { time: '20:00', intervalDays: 14 },
];

async function openMetricEditor(
  page: Page,
  reminders: Reminder[],
  permission: NotificationPermission = 'granted',
) {
  await installFakeNotifications(page, permission);
  await openAppWithRecords(page, {
    metrics: [buildMetric({ name: 'Fern', kind: 'event', reminders })],
  });
  await page.getByText('Fern', { exact: true }).click();
  await page.getByRole('button', { name: 'Edit metric' }).click();
}

test('reminder list', async ({ page }) => {
  await openMetricEditor(page, REMINDERS);
  await captureScreen(page, 'reminders-list', { height: 1500 });
});

test('reminders at the limit and without permission', async ({ page }) => {
  const reminders = Array.from({ length: 10 }, (_, index) => ({ time: `1${index}:00` }));
  await openMetricEditor(page, reminders, 'denied');
  await captureScreen(page, 'reminders-refused', { height: 1600 });
});

test('new reminder', async ({ page }) => {
  await openMetricEditor(page, []);
  await page.getByRole('button', { name: 'Add reminder' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await captureScreen(page, 'reminders-new');
  await page.getByRole('button', { name: 'Change time' }).click();
  await captureScreen(page, 'reminders-time');
});

test('reminder after the last entry', async ({ page }) => {
  await openMetricEditor(page, REMINDERS);
  await page.getByRole('button', { name: '20:00' }).click();
  await captureScreen(page, 'reminders-interval');
  await page.getByRole('textbox', { name: 'Days after the last entry' }).fill('0');
  await captureScreen(page, 'reminders-error');
});
