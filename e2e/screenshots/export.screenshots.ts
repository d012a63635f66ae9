import { test } from '@playwright/test';
import { buildMetric } from '../../test/builders';
import { captureScreen } from '../support/captureScreen';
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
  const name = 'Minutes spent practising scales and arpeggios on the trumpet';
  await openAppWithRecords(page, {
    metrics: [buildMetric({ name }), buildMetric({ archived: true })],
  });
  await openExportScreen(page);
  await captureScreen(page, 'export-noEntries');
});
