import { v4 as createId } from 'uuid';
import { DEFAULT_CHART_OPTIONS, type ChartConfig } from '../src/models/chartConfig';
import type { Entry } from '../src/models/entry';
import { METRIC_COLOURS, type Metric } from '../src/models/metric';

/** The default clock of tests: a Tuesday. */
export const TEST_NOW = '2026-06-30T18:00:00.000Z';

export function buildMetric(overrides: Partial<Metric> = {}): Metric {
  return {
    id: createId(),
    name: 'Water',
    category: 'Health',
    kind: 'number',
    colour: METRIC_COLOURS.blue,
    archived: false,
    createdAt: TEST_NOW,
    updatedAt: TEST_NOW,
    deleted: false,
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<Entry> & Pick<Entry, 'metricId'>): Entry {
  return { id: createId(), timestamp: TEST_NOW, updatedAt: TEST_NOW, deleted: false, ...overrides };
}

/** Builds one entry for each YYYY-MM-DD key, at 10:00 UTC. */
export function buildDailyEntries(metric: Metric, valuesByDate: Record<string, number>): Entry[] {
  return Object.entries(valuesByDate).map(([date, value1]) =>
    buildEntry({ metricId: metric.id, timestamp: `${date}T10:00:00.000Z`, value1 }),
  );
}

export function buildChartConfig(overrides: Partial<ChartConfig> = {}): ChartConfig {
  return { ...DEFAULT_CHART_OPTIONS, id: createId(), order: 0, updatedAt: TEST_NOW, ...overrides };
}
