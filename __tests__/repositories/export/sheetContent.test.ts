import { createCalendar } from '../../../src/analytics/calendar';
import { DEFAULT_SETTINGS } from '../../../src/models/settings';
import { getSheetContent } from '../../../src/repositories/export/sheetContent';
import { buildEntry, buildMetric, TEST_NOW } from '../../../test/builders';

function listExportedValues(range, entryFieldsList) {
  const metric = buildMetric();
  const entries = entryFieldsList.map(fields => buildEntry({ metricId: metric.id, ...fields }));
  const calendar = createCalendar(Date.parse(TEST_NOW), DEFAULT_SETTINGS, 'Europe/Berlin');
  return getSheetContent({ metric, entries, calendar }, range).entries.map(entry => entry.value1);
}

describe('getSheetContent', () => {
  beforeEach(() => setTimeZone('Europe/Berlin'));

  it('includes the first and the last local day of a custom range', () => {
    const values = listExportedValues({ from: '2026-06-10', to: '2026-06-11' }, [
      { timestamp: '2026-06-09T21:59:00.000Z', value1: 1 },
      { timestamp: '2026-06-09T22:00:00.000Z', value1: 2 },
      { timestamp: '2026-06-11T21:59:00.000Z', value1: 3 },
      { timestamp: '2026-06-11T22:00:00.000Z', value1: 4 },
    ]);

    expect(values).toEqual([2, 3]);
  });

  it('includes a duration that ends on the first day', () => {
    const values = listExportedValues('7d', [
      {
        timestamp: '2026-06-23T21:00:00.000Z',
        endTimestamp: '2026-06-24T05:00:00.000Z',
        value1: 28800,
      },
    ]);

    expect(values).toEqual([28800]);
  });

  it('includes an entry after today when range is all', () => {
    expect(
      listExportedValues('all', [{ timestamp: '2026-07-01T01:00:00.000Z', value1: 1 }]),
    ).toEqual([1]);
  });
});
