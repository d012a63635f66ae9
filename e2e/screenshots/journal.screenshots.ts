import { test, type Page } from '@playwright/test';
import { buildMetric } from '../../test/builders';
import { captureScreen } from '../support/captureScreen';
import { longTextRecords } from '../support/longTextRecords';
import { openApp } from '../support/openApp';
import { openAppWithRecords } from '../support/seedApp';
import { swipeHorizontally } from '../support/swipeHorizontally';

async function openJournal(page: Page) {
  await page.getByRole('tab', { name: 'Journal' }).click();
}

test.describe('journal with demo data', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, '/?demo');
    await openJournal(page);
  });

  test('list', async ({ page }) => {
    await captureScreen(page, 'journal');
    await page.getByRole('button', { name: /^Thursday,? 7 January/ }).click();
    await swipeHorizontally(page.getByRole('button', { name: /^Water, / }).first(), -150);
    await captureScreen(page, 'journal-swipe');
  });

  test('month calendar', async ({ page }) => {
    await page.getByRole('button', { name: 'Show month calendar' }).click();
    await page.getByRole('button', { name: 'Previous month' }).click();
    await captureScreen(page, 'journal-month');
    await page.getByRole('button', { name: /15 December/ }).click();
    await captureScreen(page, 'journal-day');
    await page.getByRole('button', { name: 'Add an entry to this day' }).click();
    await page.getByRole('button', { name: 'Cancel' }).waitFor();
    await captureScreen(page, 'journal-add');
  });

  test('filter', async ({ page }) => {
    await page.getByRole('button', { name: 'Filter by metric' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Eating out' }).click();
    await captureScreen(page, 'journal-filter');
  });

  test('search', async ({ page }) => {
    await page.getByRole('button', { name: 'Search notes and metrics' }).click();
    await page.getByRole('searchbox').fill('with');
    await captureScreen(page, 'journal-search');
    await page.getByRole('searchbox').fill('zeppelin');
    await captureScreen(page, 'journal-noMatch');
  });
});

const RECORDS_BY_STATE = {
  noMetrics: {},
  noEntries: { metrics: [buildMetric()] },
  longText: longTextRecords,
};

for (const [state, records] of Object.entries(RECORDS_BY_STATE)) {
  test(`journal: ${state}`, async ({ page }) => {
    await openAppWithRecords(page, records);
    await openJournal(page);
    await captureScreen(page, `journal-${state}`);
  });
}
