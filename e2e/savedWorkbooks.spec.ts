import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { buildEntrySequence } from '../test/buildEntrySequence';
import { buildMetric } from '../test/builders';
import { authenticateUser, generateEmail } from './support/account';
import { pressButton } from './support/controls';
import { openExportScreen } from './support/openExportScreen';
import { openAppWithRecords } from './support/seedApp';

/** The preview's share sheet downloads the file. */
async function readSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

test('a workbook kept on the server is shared byte for byte', async ({ page }) => {
  const metric = buildMetric();
  await openAppWithRecords(page, { metrics: [metric], entries: buildEntrySequence(metric.id, 3) });
  await authenticateUser(page, 'Create account', generateEmail());
  await pressButton(page, 'Back');

  await openExportScreen(page);
  await page.getByRole('switch', { name: 'Keep a copy on the server' }).click();
  const exportedFile = await readSharedFile(page, 'Export to Excel');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await pressButton(page, /^Account & Backup/);
  await pressButton(page, /^Saved workbooks/);
  await pressButton(page, /^Tallyline-2027-01-09\.xlsx/);

  expect(await readSharedFile(page, 'Share')).toEqual(exportedFile);
});
