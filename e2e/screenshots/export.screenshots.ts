import { test } from '@playwright/test';
import { buildMetric } from '../../test/builders';
import { authenticateUser, generateEmail } from '../support/account';
import { pressButton } from '../support/controls';
import { captureScreen } from '../support/captureScreen';
import { longNameMetric } from '../support/longTextRecords';
import { openApp } from '../support/openApp';
import { openExportScreen } from '../support/openExportScreen';
import { openAppWithRecords } from '../support/seedApp';

test('export: empty', async ({ page }) => {
  await openApp(page);
  await openExportScreen(page);
  await captureScreen(page, 'export-empty');
});

test('export: selection', async ({ page }) => {
  await openApp(page, '/?demo');
  await openExportScreen(page);
  await page.getByRole('checkbox', { name: 'Meditated' }).click();
  await captureScreen(page, 'export');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('button', { name: 'Use this range' }).click();
  await page.getByRole('checkbox', { name: 'Meditated' }).click();
  await page.getByRole('checkbox', { name: 'All metrics' }).click();
  await captureScreen(page, 'export-nothingSelected');
});

test('export: no entries', async ({ page }) => {
  await openAppWithRecords(page, {
    metrics: [longNameMetric, buildMetric({ archived: true })],
  });
  await openExportScreen(page);
  await captureScreen(page, 'export-noEntries');
});

// The preview writes the file through fetch.
test('export: failure and progress', async ({ page }) => {
  await openApp(page, '/?demo');
  await openExportScreen(page);
  await page.evaluate(() => {
    window.fetch = () => Promise.reject(new Error('Permission denied'));
  });
  await pressButton(page, 'Export to Excel');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'export-failed');

  await page.evaluate(() => {
    window.fetch = () => new Promise(() => {});
  });
  await pressButton(page, 'Export to Excel');
  await page.getByText('Writing the workbook').waitFor();
  await captureScreen(page, 'export-progress');
});

test('export: server copy', async ({ page, context }) => {
  await openApp(page, '/?demo');
  await authenticateUser(page, 'Create account', generateEmail());
  await pressButton(page, 'Back');
  await openExportScreen(page);
  await page.getByRole('switch').click();
  await pressButton(page, 'Export to Excel');
  await page.getByText('Copy kept on the server').waitFor();
  await captureScreen(page, 'export-serverCopy');

  await pressButton(page, 'Done');
  await context.setOffline(true);
  await captureScreen(page, 'export-offline');
});
