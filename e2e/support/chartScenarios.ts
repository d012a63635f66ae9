import type { Page } from '@playwright/test';
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import times from 'lodash/times';
import { SeededRandom } from '../../dev/demo/random';
import type { ChartOptions } from '../../src/models/chartConfig';
import type { Entry } from '../../src/models/entry';
import { getMeasurement } from '../../src/models/measurement';
import type { Metric } from '../../src/models/metric';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/utils/time';
import { buildChartConfig, buildEntry, buildMetric } from '../../test/builders';
import { E2E_NOW } from './openApp';
import { openAppWithRecords } from './seedApp';

export interface ChartScenario {
  metric?: Partial<Metric>;
  entryCount: number;
  /** The entries are spread evenly over this many days, up to today. */
  dayCount: number;
  /** index is 0 for the newest entry. */
  createValues?(random: SeededRandom, index: number): Pick<Entry, 'value1' | 'value2'>;
}

export async function openChartScenario(
  page: Page,
  { metric: metricFields, entryCount, dayCount, createValues }: ChartScenario,
  charts: Partial<ChartOptions>[],
): Promise<void> {
  const random = new SeededRandom(3);
  const metric = buildMetric({ createdAt: E2E_NOW, ...metricFields });
  const entries = times(entryCount, index => {
    const ageDays = Math.floor((index * dayCount) / entryCount);
    const ageHours = clamp(random.nextGaussian(6, 3), 0, 17);
    const time = round(Date.parse(E2E_NOW) - ageDays * MS_PER_DAY - ageHours * MS_PER_HOUR);
    const timestamp = new Date(time).toISOString();
    return buildEntry({ metricId: metric.id, timestamp, ...createValues?.(random, index) });
  });
  const chartConfigs = charts.map((options, order) => {
    const { aggregate } = getMeasurement(metric, options.valueField);
    return buildChartConfig({ metricId: metric.id, aggregate, order, ...options });
  });
  await openAppWithRecords(page, { metrics: [metric], entries, chartConfigs });
  await page.getByRole('button', { name: new RegExp(`^${metric.name}`) }).click();
  await page.getByRole('button', { name: 'Add chart' }).waitFor();
}
