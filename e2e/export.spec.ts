import { expect, test, type Page } from '@playwright/test';
import sumBy from 'lodash/sumBy';
import { readFile } from 'node:fs/promises';
import { buildDailyEntries, buildMetric } from '../test/builders';
import { readWorkbookRows } from '../test/readWorkbook';
import { openApp } from './support/openApp';
import { openExportScreen } from './support/openExportScreen';
import { openAppWithRecords } from './support/seedApp';

/** The preview's share sheet downloads the file. */
async function exportWorkbook(page: Page) {
  await openExportScreen(page);
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60000 }),
    page.getByRole('button', { name: 'Export to Excel' }).click(),
  ]);
  return readWorkbookRows(await readFile(await download.path()));
}

test('acceptance 10: an offline export shares a workbook with one sheet per metric', async ({
  page,
  context,
}) => {
  const water = buildMetric({ name: 'Water' });
  const mood = buildMetric({ name: 'Mood', kind: 'rating' });
  await openAppWithRecords(page, {
    metrics: [water, mood],
    entries: [
      ...buildDailyEntries(water, { '2026-07-01': 7.5 }),
      ...buildDailyEntries(mood, { '2027-01-08': 4 }),
    ],
  });
  await context.setOffline(true);

  const rowsBySheetName = await exportWorkbook(page);

  const headers = ['timestamp', 'value1', 'value2', 'note'];
  expect(rowsBySheetName).toEqual({
    Water: [headers, ['2026-07-01 12:00:00', '7.5', '', '']],
    Mood: [headers, ['2027-01-08 11:00:00', '4', '', '']],
  });
});

test('exports every one of 100,000 entries', async ({ page }) => {
  await openApp(page, '/?demo=large');

  const sheets = Object.values(await exportWorkbook(page));

  expect(sheets).toHaveLength(30);
  expect(sumBy(sheets, rows => rows.length - 1)).toBe(100000);
});
