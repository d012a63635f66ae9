import {
  DEFAULT_CHART_OPTIONS,
  type ChartConfig,
  type ChartOptions,
} from '../../src/models/chartConfig';
import { buildDefaultCharts } from '../../src/models/chartRules';
import type { Entry } from '../../src/models/entry';
import { getMeasurement } from '../../src/models/measurement';
import type { Metric } from '../../src/models/metric';
import { findPreset } from '../../src/models/presets/catalog';
import { DEFAULT_SETTINGS } from '../../src/models/settings';
import { MS_PER_SECOND } from '../../src/utils/time';
import type { SeededRandom } from './random';

export type EntryValues = Pick<Entry, 'value1' | 'value2' | 'note'>;

export function createPresetMetric(
  presetId: string,
  createdTime: number,
  random: SeededRandom,
): Metric {
  const preset = findPreset(presetId);
  if (!preset) {
    throw new Error(`create metric: unknown presetId=${presetId}`);
  }
  const createdAt = new Date(createdTime).toISOString();
  return {
    ...preset,
    id: random.nextUuid(),
    presetId,
    archived: false,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  };
}

/** loggedTime is the entry's timestamp or, for a duration metric, its endTimestamp. */
export function createEntry(
  metric: Metric,
  loggedTime: number,
  { value1, value2, note }: EntryValues,
  random: SeededRandom,
): Entry {
  const loggedAt = new Date(loggedTime).toISOString();
  const timestamps =
    metric.kind === 'duration' && value1 !== undefined
      ? {
          timestamp: new Date(loggedTime - value1 * MS_PER_SECOND).toISOString(),
          endTimestamp: loggedAt,
        }
      : { timestamp: loggedAt };
  return {
    id: random.nextUuid(),
    metricId: metric.id,
    ...timestamps,
    ...(value1 !== undefined && { value1 }),
    ...(value2 !== undefined && { value2 }),
    ...(note !== undefined && { note }),
    updatedAt: loggedAt,
    deleted: false,
  };
}

export function createMetricCharts(
  metric: Metric,
  extraCharts: Partial<ChartOptions>[],
  random: SeededRandom,
): ChartConfig[] {
  const charts = [...buildDefaultCharts(metric, DEFAULT_SETTINGS.defaultRange), ...extraCharts];
  return charts.map((options, order) => ({
    ...DEFAULT_CHART_OPTIONS,
    aggregate: getMeasurement(metric).aggregate,
    ...options,
    id: random.nextUuid(),
    metricId: metric.id,
    order,
    updatedAt: metric.updatedAt,
  }));
}

/** Combines the metrics that were created from presetIds, in that order. */
export function createCombinedChart(
  metrics: Metric[],
  presetIds: string[],
  options: Partial<ChartConfig>,
  random: SeededRandom,
): ChartConfig {
  const combinedMetrics = presetIds.flatMap(presetId =>
    metrics.filter(metric => metric.presetId === presetId),
  );
  return {
    ...DEFAULT_CHART_OPTIONS,
    id: random.nextUuid(),
    combinedMetricIds: combinedMetrics.map(metric => metric.id),
    order: 0,
    updatedAt: combinedMetrics[0].updatedAt,
    ...options,
  };
}
