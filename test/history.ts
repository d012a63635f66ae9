import { createCalendar, type Calendar, type CalendarSettings } from '../src/analytics/calendar';
import type { MetricHistory } from '../src/analytics/history';
import type { Entry } from '../src/models/entry';
import { groupEntriesByMetric } from '../src/models/entryList';
import type { Metric } from '../src/models/metric';
import { DEFAULT_SETTINGS } from '../src/models/settings';
import { buildDailyEntries, buildEntry, buildMetric, TEST_NOW } from './builders';

interface CalendarOptions {
  now?: string;
  timeZone?: string;
  settings?: Partial<CalendarSettings>;
}

interface HistoryOptions extends CalendarOptions {
  metric?: Partial<Metric>;
  /** In any order. */
  entries?: Partial<Entry>[];
  /** Adds one entry for each YYYY-MM-DD key. */
  valuesByDate?: Record<string, number>;
}

/** Also sets the test's time zone. */
export function buildCalendar({
  now = TEST_NOW,
  timeZone = 'UTC',
  settings,
}: CalendarOptions = {}): Calendar {
  setTimeZone(timeZone);
  return createCalendar(Date.parse(now), { ...DEFAULT_SETTINGS, ...settings }, timeZone);
}

export function buildHistory(options: HistoryOptions = {}): MetricHistory {
  const { entries: entryOverrides = [], valuesByDate = {} } = options;
  const metric = buildMetric(options.metric);
  const entries = [
    ...entryOverrides.map(overrides => buildEntry({ ...overrides, metricId: metric.id })),
    ...buildDailyEntries(metric, valuesByDate),
  ];
  return {
    metric,
    entries: groupEntriesByMetric(entries)[metric.id] ?? [],
    calendar: buildCalendar(options),
  };
}
