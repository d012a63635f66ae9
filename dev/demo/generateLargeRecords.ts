import round from 'lodash/round';
import times from 'lodash/times';
import type { Entry } from '../../src/models/entry';
import { MAX_RATING, MIN_RATING } from '../../src/models/limits';
import type { Metric, MetricKind } from '../../src/models/metric';
import type { RecordSet } from '../../src/models/recordSet';
import { MS_PER_DAY, SECONDS_PER_MINUTE } from '../../src/utils/time';
import { DEMO_METRICS } from './demoMetrics';
import { generateNote, NOTES } from './notes';
import { SeededRandom } from './random';
import {
  createCombinedChart,
  createEntry,
  createMetricCharts,
  createPresetMetric,
} from './records';

export interface LargeRecordsOptions {
  /** Milliseconds since the epoch. */
  now: number;
  entryCount: number;
  seed: number;
}

/** mean1 and mean2 apply to numbers, and to durations in minutes. */
interface LargeMetric {
  presetId: string;
  mean1?: number;
  mean2?: number;
}

const HISTORY_MS = 3652 * MS_PER_DAY;
const LARGEST_METRIC_SHARE = 0.2;
const NOTE_PROBABILITY = 0.1;
const ALL_NOTES = Object.values(NOTES).flat();

const LARGE_METRICS: LargeMetric[] = [
  { presetId: 'water', mean1: 400 },
  { presetId: 'mood' },
  { presetId: 'sleep', mean1: 450 },
  { presetId: 'meditated' },
  { presetId: 'running', mean1: 5, mean2: 30 },
  { presetId: 'steps', mean1: 9000 },
  { presetId: 'weight', mean1: 78 },
  { presetId: 'blood-pressure', mean1: 125, mean2: 80 },
  { presetId: 'coffee', mean1: 2 },
  { presetId: 'groceries', mean1: 17 },
  { presetId: 'eating-out', mean1: 6 },
  { presetId: 'watered-plants' },
  { presetId: 'energy' },
  { presetId: 'stress' },
  { presetId: 'gratitude' },
  { presetId: 'worry' },
  { presetId: 'screen-time', mean1: 110 },
  { presetId: 'medication' },
  { presetId: 'resting-heart-rate', mean1: 60 },
  { presetId: 'sweets' },
  { presetId: 'hours-worked', mean1: 440 },
  { presetId: 'deep-work', mean1: 120 },
  { presetId: 'productivity' },
  { presetId: 'inbox-zero' },
  { presetId: 'rainfall', mean1: 3 },
  { presetId: 'pests-spotted' },
  { presetId: 'workout', mean1: 35 },
  { presetId: 'reading', mean1: 25 },
  { presetId: 'cooked-at-home' },
  { presetId: 'savings', mean1: 10 },
];

/** Metric 0 gets LARGEST_METRIC_SHARE of totalCount; the others divide the rest evenly. */
function getEntryCount(metricIndex: number, totalCount: number): number {
  const largestCount = Math.round(totalCount * LARGEST_METRIC_SHARE);
  if (metricIndex === 0) {
    return largestCount;
  }
  const remainingCount = totalCount - largestCount;
  const otherMetricCount = LARGE_METRICS.length - 1;
  const extraCount = metricIndex <= remainingCount % otherMetricCount ? 1 : 0;
  return Math.floor(remainingCount / otherMetricCount) + extraCount;
}

function generateValue(random: SeededRandom, kind?: MetricKind, mean = 1): number | undefined {
  switch (kind) {
    case 'number':
      return round(mean * random.nextFloat(0.8, 1.2), mean < 100 ? 1 : 0);
    case 'duration':
      return Math.ceil(mean * random.nextFloat(0.8, 1.2)) * SECONDS_PER_MINUTE;
    case 'boolean':
      return random.nextBoolean(0.85) ? 1 : 0;
    case 'rating':
      return random.nextInteger(MIN_RATING, MAX_RATING);
    default:
      return undefined;
  }
}

/** Divides the history into entryCount equal intervals and generates one entry in each. */
function generateEntries(
  metric: Metric,
  { mean1, mean2 }: LargeMetric,
  entryCount: number,
  random: SeededRandom,
): Entry[] {
  const startTime = Date.parse(metric.createdAt);
  return times(entryCount, index => {
    const loggedTime =
      startTime + Math.floor((HISTORY_MS * (index + random.nextFloat())) / entryCount);
    const values = {
      value1: generateValue(random, metric.kind, mean1),
      value2: generateValue(random, metric.value2Kind, mean2),
      note: generateNote(random, NOTE_PROBABILITY, ALL_NOTES),
    };
    return createEntry(metric, loggedTime, values, random);
  });
}

/** Returns 30 metrics with entryCount entries in the ten years before now. metrics[0] is the largest. */
export function generateLargeRecords({ now, entryCount, seed }: LargeRecordsOptions): RecordSet {
  const random = new SeededRandom(seed);

  const metrics = LARGE_METRICS.map(({ presetId }, order) => ({
    ...createPresetMetric(presetId, now - HISTORY_MS, random),
    order,
  }));

  const chartConfigs = [
    ...metrics.flatMap(metric => {
      const demoMetric = DEMO_METRICS.find(({ presetId }) => presetId === metric.presetId);
      return createMetricCharts(metric, demoMetric?.extraCharts ?? [], random);
    }),
    createCombinedChart(
      metrics,
      ['water', 'mood'],
      { operation: 'overlay', type: 'line', grouping: 'month', range: 'all' },
      random,
    ),
  ];

  const entries = LARGE_METRICS.flatMap((largeMetric, index) =>
    generateEntries(metrics[index], largeMetric, getEntryCount(index, entryCount), random),
  );

  return { metrics, entries, chartConfigs };
}
