import { buildDefaultCharts } from '../../src/models/chartRules';
import type { Entry } from '../../src/models/entry';
import { findPreset } from '../../src/models/presets/catalog';
import { buildChartConfig, buildEntry, buildMetric } from '../../test/builders';

const CREATED_AT = '2027-01-07T06:00:00.000Z';

function toTimestamp(dayOfMonth: number, utcTime: string): string {
  return `2027-01-0${dayOfMonth}T${utcTime}:00.000Z`;
}

const ENTRIES_BY_PRESET_ID: Record<string, Partial<Entry>[]> = {
  sleep: [
    {
      timestamp: toTimestamp(6, '22:05'),
      endTimestamp: toTimestamp(7, '05:45'),
      value1: 27600,
      value2: 4,
    },
    {
      timestamp: toTimestamp(7, '23:20'),
      endTimestamp: toTimestamp(8, '05:40'),
      value1: 22800,
      value2: 2,
    },
    {
      timestamp: toTimestamp(8, '22:30'),
      endTimestamp: toTimestamp(9, '06:45'),
      value1: 29700,
      value2: 5,
    },
  ],
  weight: [
    { timestamp: toTimestamp(7, '06:10'), value1: 102.4 },
    { timestamp: toTimestamp(8, '06:05'), value1: 102.6 },
    { timestamp: toTimestamp(9, '07:15'), value1: 101.8 },
  ],
  spending: [
    { timestamp: toTimestamp(7, '11:30'), value1: 12.5, note: 'Lunch' },
    { timestamp: toTimestamp(7, '17:10'), value1: 64.2, note: 'Groceries' },
    { timestamp: toTimestamp(9, '14:00'), value1: 55.99 },
  ],
  cigarettes: [{ timestamp: toTimestamp(7, '08:00') }, { timestamp: toTimestamp(7, '20:30') }],
  'watered-plants': [{ timestamp: toTimestamp(8, '16:40') }],
};

const metrics = Object.keys(ENTRIES_BY_PRESET_ID).map((presetId, order) =>
  buildMetric({ ...findPreset(presetId), order, createdAt: CREATED_AT }),
);

/** Five presets with their default charts, on the third day of use. Each has its preset's id. */
export const firstDaysRecords = {
  metrics,
  entries: metrics.flatMap(({ id: metricId }) =>
    ENTRIES_BY_PRESET_ID[metricId].map(fields => buildEntry({ ...fields, metricId })),
  ),
  chartConfigs: metrics.flatMap(metric =>
    buildDefaultCharts(metric, '30d').map((options, order) =>
      buildChartConfig({ ...options, order }),
    ),
  ),
};
