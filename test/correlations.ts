import {
  searchCorrelations,
  type CorrelationReport,
} from '../src/analytics/correlations/searchCorrelations';
import type { DailyValues } from '../src/analytics/totals';
import type { Entry } from '../src/models/entry';
import type { Metric } from '../src/models/metric';
import type { RecordSet } from '../src/models/recordSet';
import { MS_PER_DAY } from '../src/utils/time';
import { buildEntry, buildMetric, TEST_NOW } from './builders';
import { buildCalendar } from './history';

interface MetricRecords {
  metric: Metric;
  entries: Entry[];
}

/** Builds a metric that was created on the day of values[0]. The last value is yesterday's. */
export function buildDailyMetric(overrides: Partial<Metric>, values: DailyValues): MetricRecords {
  const getTimestamp = (index: number) =>
    new Date(Date.parse(TEST_NOW) - (values.length - index) * MS_PER_DAY).toISOString();
  const metric = buildMetric({ createdAt: getTimestamp(0), ...overrides });
  const entries = values.flatMap((value1, index) =>
    value1 === undefined
      ? []
      : buildEntry({ metricId: metric.id, timestamp: getTimestamp(index), value1 }),
  );
  return { metric, entries };
}

export function computeCorrelationReport(metricRecords: MetricRecords[]): CorrelationReport {
  const calendar = buildCalendar();
  const histories = metricRecords.map(records => ({ ...records, calendar }));
  const steps = searchCorrelations(histories, calendar);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

export function toRecordSet(metricRecords: MetricRecords[]): RecordSet {
  return {
    metrics: metricRecords.map(records => records.metric),
    entries: metricRecords.flatMap(records => records.entries),
    chartConfigs: [],
  };
}
