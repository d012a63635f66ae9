import { expect, test, type Locator, type Page } from '@playwright/test';
import { openChartScenario, type ChartScenario } from './support/chartScenarios';

test.use({ hasTouch: true });

/** 100 ml today, 200 ml yesterday, and so on up to 700 ml. */
const ONE_WEEK: ChartScenario = {
  metric: { unit: 'ml' },
  entryCount: 7,
  dayCount: 7,
  createValues: (_, index) => ({ value1: 100 * (index + 1) }),
};

const TEN_YEARS: ChartScenario = {
  entryCount: 20000,
  dayCount: 3650,
  createValues: random => ({ value1: random.nextInteger(1, 100) }),
};

const DRAG_STEP_COUNT = 10;

/** Drags a finger from the centre of target. */
async function dragFinger(page: Page, target: Locator, offset: { x: number; y: number }) {
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const x = box.x + box.width / 2 + (offset.x * step) / DRAG_STEP_COUNT;
    const y = box.y + box.height / 2 + (offset.y * step) / DRAG_STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function getPlot(page: Page): Locator {
  return page.getByRole('img', { name: / chart/ });
}

test('a horizontal drag shows the nearest bar in the headline until it is cleared', async ({
  page,
}) => {
  await openChartScenario(page, ONE_WEEK, [{ range: '7d', accumulate: true }]);
  await dragFinger(page, getPlot(page), { x: -95, y: 0 });
  await expect(page.getByText('Mon 4 Jan1,300 ml')).toBeVisible();

  await page.getByRole('button', { name: 'Clear selection' }).click();
  await expect(page.getByText('1,300 ml')).toBeHidden();
});

test('a vertical drag on a plot scrolls the screen and selects nothing', async ({ page }) => {
  await openChartScenario(page, ONE_WEEK, [{ range: '7d' }]);
  await dragFinger(page, getPlot(page), { x: 0, y: -350 });
  await expect(page.getByText('Current streak')).not.toBeInViewport();
  await expect(page.getByRole('button', { name: 'Clear selection' })).toBeHidden();
});

test('a tap on a heatmap cell opens the entries of its day', async ({ page }) => {
  const range = { from: '2027-01-04', to: '2027-01-09' };
  await openChartScenario(page, ONE_WEEK, [{ type: 'heatmap', range }]);
  await getPlot(page).tap({ position: { x: 140, y: 40 } });
  await expect(page.getByRole('dialog')).toContainText(/Wed.* 6 Jan.*400 ml/);
});

test('a ten-year heatmap starts at today and draws older months as it scrolls', async ({
  page,
}) => {
  await openChartScenario(page, TEN_YEARS, [{ type: 'heatmap', range: 'all' }]);
  const plot = getPlot(page);
  await plot.scrollIntoViewIfNeeded();
  await expect(plot.getByText('Dec 2026')).toBeInViewport();
  await expect(plot.getByText('Dec 2020')).toHaveCount(0);

  await dragFinger(page, plot, { x: 180, y: 0 });
  await expect(plot.getByText('Dec 2026')).not.toBeInViewport();
});

test('a line of 20,000 entries has fewer than 30 SVG elements', async ({ page }) => {
  await openChartScenario(page, TEN_YEARS, [{ type: 'line', range: 'all', grouping: 'none' }]);
  await expect(getPlot(page)).toHaveAccessibleName(/^Line chart of 20,000 values/);
  expect(await getPlot(page).locator('svg *').count()).toBeLessThan(30);
});

test('a chart edited with the live preview is kept after a reload', async ({ page }) => {
  await openChartScenario(page, ONE_WEEK, [{ range: '7d' }]);
  await page.getByRole('button', { name: /^Chart settings/ }).click();
  await page.getByRole('radio', { name: 'Line' }).click();
  await page.getByRole('switch', { name: /^Accumulate/ }).click();
  const preview = page.getByRole('group', { name: 'Preview' });
  await expect(preview.getByText('2,800 ml in total')).toBeInViewport();

  await page.getByRole('button', { name: 'Save chart' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.reload();
  await page.getByRole('button', { name: /^Water/ }).click();
  await expect(page.getByRole('heading', { name: 'Daily running total · 7 days' })).toBeVisible();
});
