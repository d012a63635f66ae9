import { test } from '@playwright/test';
import times from 'lodash/times';
import { formatDateKey, parseDateKey } from '../../src/analytics/day';
import { buildDailyEntries, buildMetric } from '../../test/builders';
import { captureScreen } from '../support/captureScreen';
import { openCombineTab, selectOptions, toggleMetrics } from '../support/combineTab';
import { openApp } from '../support/openApp';
import { openAppWithRecords } from '../support/seedApp';

test.describe('combine with demo data', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, '/?demo');
    await openCombineTab(page);
  });

  test('overlay', async ({ page }) => {
    await captureScreen(page, 'combine-overlay', { height: 1300 });
    await toggleMetrics(page, 'Sleep', 'Steps');
    await selectOptions(page, '90 days', 'Week');
    await page.getByLabel(/^Water: Line chart/).click();
    await captureScreen(page, 'combine-fourMetrics', { height: 950 });
  });

  test('picker', async ({ page }) => {
    await page.getByRole('button', { name: 'Add metric' }).click();
    await page.getByRole('checkbox', { name: 'Sleep' }).click();
    await page.getByRole('checkbox', { name: 'Running' }).click();
    await captureScreen(page, 'combine-picker');
  });

  test('same unit', async ({ page }) => {
    await toggleMetrics(page, 'Water', 'Mood', 'Groceries', 'Eating out');
    await selectOptions(page, '90 days', 'Week', 'Bar');
    await captureScreen(page, 'combine-overlayBars');
    await selectOptions(page, 'Sum');
    await captureScreen(page, 'combine-sum');
    await selectOptions(page, 'Difference');
    await captureScreen(page, 'combine-difference');
  });

  test('paramValue', async ({ page }) => {
    await toggleMetrics(page, 'Water', 'Mood');
    await captureScreen(page, 'combine-noneSelected');
    await toggleMetrics(page, 'Sleep');
    await captureScreen(page, 'combine-oneSelected');
    await toggleMetrics(page, 'Mood');
    await selectOptions(page, 'A against B', '90 days');
    await captureScreen(page, 'combine-paramValue');
  });

  test('correlations', async ({ page }) => {
    await page.getByRole('button', { name: 'Mood is higher on Running days' }).click();
    await captureScreen(page, 'combine-correlationBars');
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'More Coffee goes with' }).click();
    await captureScreen(page, 'combine-correlationScatter');
  });
});

test('combine with one metric', async ({ page }) => {
  await openAppWithRecords(page, { metrics: [buildMetric()] });
  await openCombineTab(page);
  await captureScreen(page, 'combine-oneMetric');
});

test('combine without shared days or patterns', async ({ page }) => {
  const metrics = ['Mood', 'Energy'].map((name, order) =>
    buildMetric({ name, order, kind: 'rating' }),
  );
  const octoberDates = times(31, index => formatDateKey(parseDateKey('2026-10-01') + index));
  const entries = metrics.flatMap((metric, index) => {
    const dates = [...octoberDates, `2027-01-0${index + 1}`];
    return buildDailyEntries(metric, Object.fromEntries(dates.map(date => [date, 3])));
  });
  await openAppWithRecords(page, { metrics, entries });
  await openCombineTab(page);
  await selectOptions(page, 'A against B');
  await captureScreen(page, 'combine-noSharedDays', { height: 950 });
});

test('combine with little data and a long name', async ({ page }) => {
  const createdAt = '2027-01-01T10:00:00.000Z';
  const name = 'Everything I spent on the house, the garden and the car 2027';
  const spending = buildMetric({ name, unit: '€', order: 0, createdAt });
  const water = buildMetric({ unit: 'ml', order: 1, createdAt });
  await openAppWithRecords(
    page,
    {
      metrics: [spending, water],
      entries: [
        ...buildDailyEntries(spending, { '2026-12-28': 1234567.89, '2026-12-30': 400000 }),
        ...buildDailyEntries(water, { '2026-12-28': 900, '2026-12-30': 2000 }),
      ],
    },
    { defaultRange: '7d' },
  );
  await openCombineTab(page);
  await captureScreen(page, 'combine-noEntries', { height: 950 });
  await selectOptions(page, '30 days');
  await captureScreen(page, 'combine-lowData', { height: 950 });
  await selectOptions(page, 'A against B');
  await captureScreen(page, 'combine-fewPairs', { height: 950 });
});
