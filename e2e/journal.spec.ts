import { expect, test, type Page } from '@playwright/test';
import { openApp } from './support/openApp';
import { swipeHorizontally } from './support/swipeHorizontally';

async function openJournal(page: Page, path = '/?demo') {
  await openApp(page, path);
  await page.getByRole('tab', { name: 'Journal' }).click();
}

test('a swipe deletes a search result, and Undo restores it', async ({ page }) => {
  await openJournal(page);
  await page.getByRole('button', { name: 'Add an entry to Today' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Watered plants' }).click();
  await page.getByPlaceholder('Add a note').fill('Jalapeño seedlings');
  await page.getByRole('button', { name: 'Save entry' }).click();
  await page.getByRole('button', { name: 'Search notes and metrics' }).click();
  await page.getByRole('searchbox').fill('JALAPENO');
  await expect(page.getByText('1 entry found')).toBeVisible();
  const row = page.getByRole('button', { name: /Jalapeño seedlings/ });

  await swipeHorizontally(row, -150);
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No entries found')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).toBeVisible();
});

test('a swipe opens an entry for editing', async ({ page }) => {
  await openJournal(page);

  await swipeHorizontally(page.getByRole('button', { name: /^Water, / }).first(), -150);
  await page.getByRole('button', { name: 'Edit', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Delete entry' })).toBeVisible();
});

test('no row stays open after a swiped entry is deleted', async ({ page }) => {
  await openJournal(page);
  await swipeHorizontally(page.getByRole('button', { name: /^Water, / }).first(), -150);

  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Entry deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(0);
});

test('selecting a day scrolls a scrolled list back to the top', async ({ page }) => {
  await openJournal(page);
  await page.getByRole('heading', { name: 'Today' }).hover();
  await page.mouse.wheel(0, 1500);
  await expect(page.getByRole('heading', { name: 'Today' })).not.toBeInViewport();

  await page.getByRole('button', { name: /^Tuesday,? 5 January/ }).click();

  await expect(page.getByRole('button', { name: 'Back to today' })).toBeInViewport();
  await expect(page.getByRole('heading', { name: /^Tue,? 5 Jan$/ })).toBeInViewport();
});

test('a swipe on the week strip shows the previous week', async ({ page }) => {
  await openJournal(page);

  await swipeHorizontally(page.getByRole('button', { name: /^Tuesday,? 5 January/ }), 150);

  await expect(page.getByRole('heading', { name: /^Sat,? 2 Jan$/ })).toBeInViewport();
});

test('scrolling loads older days and the header follows them', async ({ page }) => {
  await openJournal(page);
  await page.getByRole('heading', { name: 'Today' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('December 2026')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('the calendar opens a day five years back among 100,000 entries', async ({ page }) => {
  await openJournal(page, '/?demo=large');
  await page.getByRole('button', { name: 'Show month calendar' }).click();

  await page.getByRole('button', { name: 'Previous year' }).click({ clickCount: 5 });
  await page.getByRole('button', { name: /12 January/ }).click();

  await expect(page.getByRole('dialog')).toContainText(/Wed,? 12 Jan 2022\d+ entries/);
});
