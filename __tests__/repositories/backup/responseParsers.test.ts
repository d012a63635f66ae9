import { generateDemoRecords } from '../../../dev/demo/generateDemoRecords';
import { parseRecordsResponse } from '../../../src/repositories/backup/responseParsers';
import { buildEntrySequence } from '../../../test/buildEntrySequence';
import { buildChartConfig, buildEntry, buildMetric, TEST_NOW } from '../../../test/builders';

const metricId = buildMetric().id;
const EMPTY_RESPONSE = { metrics: [], entries: [], chartConfigs: [], savedAt: null, cursor: '1' };
const tombstone = { id: metricId, updatedAt: TEST_NOW, deleted: true };

it.each([
  ['records of every kind', generateDemoRecords(Date.parse(TEST_NOW))],
  [
    'tombstones',
    { metrics: [tombstone], entries: [{ ...tombstone, metricId }], chartConfigs: [tombstone] },
  ],
])('accepts %s', async (_name, fields) => {
  const body = { ...EMPTY_RESPONSE, ...fields };

  expect(await parseRecordsResponse(body)).toBe(body);
});

it.each([
  ['a missing cursor', { cursor: undefined }],
  ['null for a list', { entries: null }],
  ['an unknown metric kind', { metrics: [buildMetric({ kind: 'photo' })] }],
  ['a live metric without content', { metrics: [{ ...tombstone, deleted: false }] }],
  ['a chart without filters', { chartConfigs: [buildChartConfig({ filters: undefined })] }],
  ['a value as text', { entries: [buildEntry({ metricId, value1: '7' })] }],
  [
    'a timestamp with an offset',
    { entries: [buildEntry({ metricId, timestamp: '2026-06-30T20:00:00+02:00' })] },
  ],
  [
    'a timestamp on day 32',
    { entries: [buildEntry({ metricId, timestamp: '2026-01-32T10:00:00.000Z' })] },
  ],
  [
    'a range that ends in month 13',
    { chartConfigs: [buildChartConfig({ range: { from: '2026-01-01', to: '2026-13-01' } })] },
  ],
  [
    'a reminder on weekday 7',
    { metrics: [buildMetric({ reminders: [{ time: '08:00', weekdays: [7] }] })] },
  ],
  ['a metricId that is not a UUID', { entries: [buildEntry({ metricId: 'metrics' })] }],
  ['null after 6,000 valid entries', { entries: [...buildEntrySequence(metricId, 6000), null] }],
])('rejects %s', async (_name, fields) => {
  await expect(parseRecordsResponse({ ...EMPTY_RESPONSE, ...fields })).rejects.toMatchObject({
    code: 'malformed_response',
  });
});
