import { expect, test, type Page } from '@playwright/test';
import { buildEntry, buildMetric } from '../test/builders';
import { pressButton, selectOption } from './support/controls';
import { openApp } from './support/openApp';
import { openAppWithRecords } from './support/seedApp';

async function logRating(page: Page, rating: string, date: string) {
  await pressButton(page, 'Add entry');
  await selectOption(page, rating);
  await pressButton(page, 'Date, Today');
  await page.getByLabel('Date picker').fill(date);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save entry');
}

test('Mood entries and their statistics survive a reload', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Browse presets');
  await pressButton(page, /^Mood, Rating/);
  await pressButton(page, 'Save metric');
  await logRating(page, '2', '2027-01-05');
  await logRating(page, '4', '2027-01-08');
  await logRating(page, '5', '2027-01-09');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Add entry to Mood' })).toBeVisible();

  await page.reload();
  await page.getByText(/3 entries/).click();

  for (const name of [
    /^Average entry, 3\.7 \/ 5/,
    /^Probability, 10%/,
    /^Longest streak, 2 days/,
    /^Shortest streak, 1 day/,
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expect(page.getByRole('button', { name: /^18:\d\d, [245] \/ 5/ })).toHaveCount(3);
});

test('a running timer survives a reload', async ({ page }) => {
  await openAppWithRecords(page, { metrics: [buildMetric({ name: 'Reading', kind: 'duration' })] });
  await pressButton(page, 'Add entry to Reading');
  await selectOption(page, 'Timer');
  await page.clock.setFixedTime('2027-01-09T18:00:00.000Z');
  await pressButton(page, 'Start timer');
  await pressButton(page, 'Close');
  await expect(page.getByText('Timer running')).toBeVisible();

  await page.clock.setFixedTime('2027-01-09T18:25:00.000Z');
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText('25:00');
  await pressButton(page, 'Open timer of Reading');
  await pressButton(page, 'Stop timer');
  await pressButton(page, 'Save entry');

  await expect(page.getByText(/^25m/)).toBeVisible();
  await expect(page.getByText('Timer running')).toBeHidden();
});

test('a hardware keyboard replaces the value of a saved entry', async ({ page }) => {
  const metric = buildMetric();
  const entry = buildEntry({ metricId: metric.id, value1: 350, note: 'After lunch' });
  await openAppWithRecords(page, { metrics: [metric], entries: [entry] });
  await page.getByRole('tab', { name: 'Journal' }).click();
  await page.getByText('After lunch').click();
  const valueInput = page.getByRole('textbox', { name: 'Value' });
  await expect(valueInput).toBeFocused();

  await page.keyboard.type('72,5');

  await expect(valueInput).toHaveValue('72,5');
});

test('the value, the number pad and Save fit a 320 by 568 screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAppWithRecords(page, { metrics: [buildMetric({ unit: 'ml', goalValue: 2000 })] });
  await pressButton(page, 'Add entry to Water');

  for (const label of ['Value', 'Number pad', 'Save entry']) {
    await expect(page.getByLabel(label, { exact: true })).toBeInViewport({ ratio: 1 });
  }
});
