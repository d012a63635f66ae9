import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';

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
