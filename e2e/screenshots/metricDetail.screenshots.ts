import { test, type Page } from '@playwright/test';
import { buildMetric } from '../../test/builders';
import { captureScreen } from '../support/captureScreen';
import { longNameMetric, longTextRecords } from '../support/longTextRecords';
import { E2E_NOW, openApp } from '../support/openApp';
import { openAppWithRecords } from '../support/seedApp';

/** Tall enough for the home screen to render every demo card. */
const FULL_VIEWPORT = { width: 390, height: 2200 };

const DEMO_METRICS_BY_STATE = {
  rating: 'Mood',
  duration: 'Sleep',
  boolean: 'Meditated',
  event: 'Watered plants',
  average: 'Weight',
  limit: 'Eating out',
  secondMeasurement: 'Blood pressure',
};

async function openMetric(page: Page, name: string) {
  await page.setViewportSize(FULL_VIEWPORT);
  await page.getByRole('button').getByText(name, { exact: true }).click();
  await page.getByText('Current streak').waitFor();
}

test('metric detail: number', async ({ page }) => {
  await openApp(page, '/?demo');
  await openMetric(page, 'Water');
  await captureScreen(page, 'metricDetail', FULL_VIEWPORT);
  await page.getByText('Longest streak').click();
  await captureScreen(page, 'metricDetail-streaks');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByText('Probability').click();
  await captureScreen(page, 'metricDetail-explanation');
});

for (const [state, name] of Object.entries(DEMO_METRICS_BY_STATE)) {
  test(`metric detail: ${state}`, async ({ page }) => {
    await openApp(page, '/?demo');
    await openMetric(page, name);
    await captureScreen(page, `metricDetail-${state}`);
  });
}

test('metric detail: empty', async ({ page }) => {
  const metric = buildMetric({
    unit: 'ml',
    icon: 'cup-water',
    goalValue: 2000,
    createdAt: E2E_NOW,
  });
  await openAppWithRecords(page, { metrics: [metric] });
  await openMetric(page, metric.name);
  await captureScreen(page, 'metricDetail-empty');
});

test('metric detail: longText', async ({ page }) => {
  await openAppWithRecords(page, longTextRecords);
  await openMetric(page, longNameMetric.name);
  await captureScreen(page, 'metricDetail-longText', { height: 1500 });
});

test('metric detail: archived', async ({ page }) => {
  await openApp(page, '/?demo');
  await openMetric(page, 'Running');
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Archive' }).click();
  await page.getByRole('button', { name: 'Restore metric' }).waitFor();
  await captureScreen(page, 'metricDetail-archived');
});
