import sortBy from 'lodash/sortBy';
import { getLocalDay, toLocalDate, type DayIndex } from '../../src/analytics/day';
import type { RecordSet } from '../../src/models/recordSet';
import { DEMO_METRICS } from './demoMetrics';
import { SeededRandom } from './random';
import {
  createCombinedChart,
  createEntry,
  createMetricCharts,
  createPresetMetric,
} from './records';
import { simulateDays } from './simulateDays';

const DEMO_SEED = 20270109;
const MINUTES_PER_HOUR = 60;

function getLocalTime(day: DayIndex, hour: number): number {
  return toLocalDate(day).setHours(0, Math.round(hour * MINUTES_PER_HOUR));
}

/** Returns a year of one person's records. now: milliseconds since the epoch. */
export function generateDemoRecords(now: number): RecordSet {
  const random = new SeededRandom(DEMO_SEED);
  const days = simulateDays(getLocalDay(new Date(now)), random);
  const createdTime = getLocalTime(days[0].day, 6);
  const nowTimestamp = new Date(now).toISOString();

  const metrics = DEMO_METRICS.map(({ presetId, overrides }, order) => ({
    ...createPresetMetric(presetId, createdTime, random),
    ...overrides,
    order,
  }));

  const chartConfigs = [
    ...DEMO_METRICS.flatMap(({ extraCharts = [] }, index) =>
      createMetricCharts(metrics[index], extraCharts, random),
    ),
    createCombinedChart(
      metrics,
      ['sleep', 'mood'],
      { operation: 'paramValue', type: 'paramValue', range: '90d' },
      random,
    ),
    createCombinedChart(
      metrics,
      ['groceries', 'eating-out'],
      { operation: 'sum', grouping: 'month', range: '1y', order: 1 },
      random,
    ),
  ];

  const entries = DEMO_METRICS.flatMap(({ generateEntries }, index) =>
    days.flatMap(simulatedDay =>
      generateEntries(simulatedDay, random).map(({ hour, ...values }) =>
        createEntry(metrics[index], getLocalTime(simulatedDay.day, hour), values, random),
      ),
    ),
  ).filter(entry => entry.updatedAt <= nowTimestamp);

  return { metrics, entries: sortBy(entries, 'timestamp'), chartConfigs };
}
