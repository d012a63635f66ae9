import { test } from '@playwright/test';
import round from 'lodash/round';
import type { ChartOptions } from '../../src/models/chartConfig';
import { METRIC_COLOURS } from '../../src/models/metric';
import { captureScreen } from '../support/captureScreen';
import { openChartScenario, type ChartScenario } from '../support/chartScenarios';

const GALLERY_HEIGHT = 4500;

const GALLERY: Partial<ChartOptions>[] = [
  { type: 'line' },
  { type: 'bar' },
  { type: 'bar', grouping: 'week', range: '90d' },
  { type: 'line', grouping: 'none', movingAverage: true },
  { type: 'histogram', grouping: 'none', range: '90d' },
  { type: 'pie', grouping: 'none' },
  { type: 'pie', grouping: 'weekday' },
  { type: 'heatmap', range: '90d' },
  { type: 'paramValue' },
  { type: 'hours' },
  { type: 'days', negative: true },
  { type: 'hourFrequency' },
  { type: 'dayFrequency' },
];

const TWO_NUMBERS = { value2Kind: 'number', value2Name: 'Second' } as const;
const DAILY = { entryCount: 100, dayCount: 100 };

const SCENARIOS: Record<string, ChartScenario & { options?: Partial<ChartOptions> }> = {
  empty: { metric: TWO_NUMBERS, entryCount: 0, dayCount: 0 },
  single: {
    metric: { ...TWO_NUMBERS, name: 'Weight', unit: 'kg', aggregate: 'avg' },
    entryCount: 1,
    dayCount: 1,
    createValues: () => ({ value1: 72.5, value2: 18 }),
  },
  typical: {
    metric: { ...TWO_NUMBERS, value2Name: 'Sips', unit: 'ml', goalValue: 1500 },
    entryCount: 460,
    dayCount: 100,
    createValues(random) {
      const value1 = round(random.nextGaussian(350, 100), -1);
      return { value1, value2: round(random.nextGaussian(value1 / 25, 3)) };
    },
  },
  large: {
    metric: { ...TWO_NUMBERS, name: 'Steps', unit: 'steps', colour: METRIC_COLOURS.green },
    entryCount: 20000,
    dayCount: 3650,
    options: { range: 'all' },
    createValues(random, index) {
      const value1 = round(random.nextGaussian(1500 + 500 * Math.sin(index / 320), 200));
      const value2 = round(random.nextGaussian(value1, 200));
      return { value1: index === 9000 ? 5000 : value1, value2 };
    },
  },
  equal: { ...DAILY, metric: TWO_NUMBERS, createValues: () => ({ value1: 3, value2: 3 }) },
  zero: { ...DAILY, metric: TWO_NUMBERS, createValues: () => ({ value1: 0, value2: 0 }) },
  negative: {
    ...DAILY,
    metric: { ...TWO_NUMBERS, name: 'Balance', unit: '€', colour: METRIC_COLOURS.red },
    createValues: random => ({
      value1: round(random.nextGaussian(-15, 40), 2),
      value2: random.nextInteger(-9, -2),
    }),
  },
  huge: {
    ...DAILY,
    metric: { ...TWO_NUMBERS, name: 'Bacteria', unit: 'colony-forming units per litre' },
    createValues: (random, index) => ({
      value1: index === 3 ? 1e15 : round(random.nextFloat(1e14, 1e15)),
      value2: 1234567.89 + index,
    }),
  },
  narrow: {
    ...DAILY,
    metric: { ...TWO_NUMBERS, name: 'Sprint', unit: 's', aggregate: 'avg' },
    options: { range: '7d' },
    createValues: (_, index) => ({ value1: index % 2 ? 11.58 : 11.62, value2: index % 4 }),
  },
  duration: {
    ...DAILY,
    metric: { name: 'Sleep', kind: 'duration', goalValue: 28800, colour: METRIC_COLOURS.violet },
    createValues: random => ({ value1: round(random.nextGaussian(450, 45)) * 60 }),
  },
  rating: {
    ...DAILY,
    metric: { name: 'Mood', kind: 'rating', value2Kind: 'boolean', colour: METRIC_COLOURS.amber },
    createValues: random => ({
      value1: random.nextElement([1, 2, 3, 3, 4, 4, 4, 5, 5]),
      value2: random.nextInteger(0, 1),
    }),
  },
  boolean: {
    metric: { name: 'Meditated', kind: 'boolean', goalValue: 1, colour: METRIC_COLOURS.teal },
    entryCount: 80,
    dayCount: 100,
    options: { range: '30d' },
    createValues: random => ({ value1: Number(random.nextBoolean(0.75)) }),
  },
  event: {
    metric: { name: 'Coffee', kind: 'event', colour: METRIC_COLOURS.orange },
    entryCount: 900,
    dayCount: 400,
    options: { range: '1y' },
  },
  value2: {
    ...DAILY,
    metric: {
      name: 'Blood pressure',
      unit: 'mmHg',
      aggregate: 'avg',
      value2Kind: 'number',
      value2Name: 'Diastolic',
      value2Unit: 'mmHg',
      colour: METRIC_COLOURS.pink,
    },
    options: { valueField: 2 },
    createValues(random) {
      const value1 = round(random.nextGaussian(126, 7));
      return { value1, value2: round(random.nextGaussian(value1 * 0.65, 4)) };
    },
  },
};

for (const [name, { options, ...scenario }] of Object.entries(SCENARIOS)) {
  test(`every chart type: ${name}`, async ({ page }) => {
    const charts = GALLERY.map(chart => ({ ...chart, ...options }));
    await openChartScenario(page, scenario, charts);
    await captureScreen(page, `charts-${name}`, { height: GALLERY_HEIGHT });
  });
}

test('every chart type: readout', async ({ page }) => {
  await openChartScenario(page, SCENARIOS.typical, GALLERY);
  for (const plot of await page.getByRole('img', { name: /^(?!Calendar).* chart/ }).all()) {
    await plot.click({ position: { x: 135, y: 80 } });
  }
  await page.setViewportSize({ width: 390, height: GALLERY_HEIGHT });
  await page.getByText('Current streak').scrollIntoViewIfNeeded();
  await captureScreen(page, 'charts-readout', { height: GALLERY_HEIGHT });
});

test('chart list sheets', async ({ page }) => {
  const charts = GALLERY.slice(0, 4).map((chart, index) => ({ ...chart, visible: index < 2 }));
  await openChartScenario(page, SCENARIOS.typical, charts);
  await page.getByRole('button', { name: '2 hidden charts' }).click();
  await captureScreen(page, 'charts-hidden');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Reorder charts' }).click();
  await captureScreen(page, 'charts-reorder');
});

test('chart settings', async ({ page }) => {
  await openChartScenario(page, SCENARIOS.duration, [{ type: 'bar' }]);
  await page.getByRole('button', { name: /^Chart settings/ }).click();
  await captureScreen(page, 'chartSettings', { height: 1500 });
  await page.getByRole('radio', { name: 'Histogram' }).click();
  await page.getByRole('button', { name: 'More bins' }).click();
  await captureScreen(page, 'chartSettings-histogram');
  await page.getByRole('radio', { name: 'Calendar' }).click();
  await captureScreen(page, 'chartSettings-heatmap');
  await page.getByRole('radio', { name: 'Pie' }).click();
  await page.getByRole('textbox', { name: 'Minimum' }).fill('500');
  await page.getByRole('textbox', { name: 'Maximum' }).fill('400');
  await page.getByRole('button', { name: 'Save chart' }).click();
  await captureScreen(page, 'chartSettings-error', { height: 1000 });
  await page.getByRole('button', { name: 'Delete chart' }).click();
  await captureScreen(page, 'chartSettings-delete');
});
