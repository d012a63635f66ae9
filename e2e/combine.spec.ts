import { expect, test } from '@playwright/test';
import { openCombineTab, selectOptions, toggleMetrics } from './support/combineTab';
import { openApp } from './support/openApp';

test.beforeEach(async ({ page }) => {
  await openApp(page, '/?demo');
  await openCombineTab(page);
});

test('reopens a saved combined chart after a reload', async ({ page }) => {
  await toggleMetrics(page, 'Water', 'Steps');
  await selectOptions(page, 'A against B', '1 year');
  await page.getByRole('button', { name: 'Save this chart' }).click();
  await expect(page.getByText('Added to saved charts')).toBeVisible();

  await page.reload();
  await openCombineTab(page);
  await page.getByRole('button', { name: /^Steps against Mood/ }).click();

  await expect(page.getByRole('heading', { name: 'Steps against Mood · 1 year' })).toBeInViewport();
});

test('reads out the touched day of an overlay', async ({ page }) => {
  await page.getByRole('img', { name: /^Water: Line chart/ }).click();

  await expect(page.getByText(/\d Dec 2026$/)).toBeVisible();
  await expect(page.getByLabel(/^Mood · right axis, \d \/ 5$/)).toBeVisible();
});

test('lists the patterns of the demo data', async ({ page }) => {
  await expect(page.getByText('Mood is higher on Running days')).toBeVisible();
  await expect(page.getByText('More Sleep goes with higher Mood')).toBeVisible();
  await expect(page.getByText('More Coffee goes with less Sleep the next day')).toBeVisible();
});

test('opens the chart of a pattern', async ({ page }) => {
  await page.getByRole('button', { name: 'More Coffee goes with' }).click();

  await expect(
    page.getByRole('heading', { name: 'Sleep the next day against Coffee' }),
  ).toBeVisible();
  await expect(page.getByText(/^-0\.\d+ correlation over \d+ days$/)).toBeVisible();
});
