import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';

test('settings', async ({ page }) => {
  await openApp(page, '/?demo');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'settings');
  await page.getByRole('button', { name: 'Day starts at' }).click();
  await captureScreen(page, 'settings-dayStart');
});

for (const [state, path] of [
  ['empty', '/'],
  ['list', '/?demo'],
]) {
  test(`archived metrics: ${state}`, async ({ page }) => {
    await openApp(page, path);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Archived metrics' }).click();
    await captureScreen(page, `archivedMetrics-${state}`);
  });
}
