import { test } from '@playwright/test';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/utils/time';
import { buildEntry, buildMetric } from '../../test/builders';
import { authenticateUser, generateEmail } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { pressButton, selectOption } from '../support/controls';
import { E2E_NOW, openApp } from '../support/openApp';
import { openAppWithRecords } from '../support/seedApp';

test('metric list without metrics', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'metricList-empty');
});

test('metric list', async ({ page }) => {
  await openApp(page, '/?demo');
  await captureScreen(page, 'metricList');
  await captureScreen(page, 'metricList-full', { height: 2200 });
});

test('metric menu', async ({ page }) => {
  await openApp(page, '/?demo');
  await page.getByText('Water', { exact: true }).click({ delay: 800 });
  await captureScreen(page, 'metricList-menu');
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete metric' }).waitFor();
  await captureScreen(page, 'metricList-delete');
});

test('metric list with long names and large numbers', async ({ page }) => {
  const metric = buildMetric({
    name: 'Household spending on groceries, restaurants and deliveries!',
    unit: '€',
    goalValue: 1000000,
    goalDirection: 'atMost',
    goalPeriod: 'month',
  });
  const entry = buildEntry({ metricId: metric.id, timestamp: E2E_NOW, value1: 1234567.89 });
  await openAppWithRecords(page, {
    metrics: [metric, buildMetric({ unit: 'ml', goalValue: 2000 })],
    entries: [entry],
  });
  await captureScreen(page, 'metricList-extremes');
});

test('metric list actions', async ({ page }) => {
  await openApp(page, '/?demo');
  await page.getByRole('button', { name: 'Add entry to Water', exact: true }).click({ delay: 800 });
  await captureScreen(page, 'metricList-quickLog');
  await page.getByRole('button', { name: 'Search metrics' }).click();
  await page.getByRole('searchbox').fill('Piano');
  await captureScreen(page, 'metricList-noMatch');
  await page.getByRole('button', { name: 'New metric' }).click();
  await captureScreen(page, 'metricList-new');
});

test('metric reordering', async ({ page }) => {
  await openApp(page, '/?demo');
  await page.getByText('Water', { exact: true }).click({ delay: 800 });
  await page.getByRole('button', { name: 'Reorder metrics' }).click();
  await page.getByRole('button', { name: 'Move Water down' }).waitFor();
  await captureScreen(page, 'metricList-reorder');
});

test('metric list with a running timer', async ({ page }) => {
  await openAppWithRecords(page, {
    metrics: [buildMetric({ name: 'Reading', kind: 'duration', goalValue: 1800 })],
  });
  await pressButton(page, 'Add entry to Reading');
  await selectOption(page, 'Timer');
  await pressButton(page, 'Start timer');
  await pressButton(page, 'Close');
  await page.clock.fastForward(72 * MS_PER_MINUTE);
  await captureScreen(page, 'metricList-timer');
});

test('metric list with an overdue sync', async ({ page }) => {
  await openAppWithRecords(page, { metrics: [buildMetric({ name: 'Fern', kind: 'event' })] });
  await pressButton(page, 'Add entry to Fern');
  await pressButton(page, 'Save entry');
  await authenticateUser(page, 'Create account', generateEmail());
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Metrics' }).click();
  await page.clock.fastForward(8 * MS_PER_DAY);
  await page.getByText('Time to sync').waitFor();
  await captureScreen(page, 'metricList-syncOverdue');
});
