import { formatDateKey, parseDateKey } from '../../../src/analytics/day';
import { includeDay, listDaySections } from '../../../src/analytics/timeline/daySections';
import { buildHistory } from '../../../test/history';

const JUNE = { firstDay: parseDateKey('2026-06-01'), lastDay: parseDateKey('2026-06-30') };
const overnightEntry = {
  timestamp: '2026-06-10T23:00:00.000Z',
  endTimestamp: '2026-06-11T07:00:00.000Z',
};

const listDates = sections => sections.map(({ day }) => formatDateKey(day));
const listValues = section => section.entries.map(({ entry }) => entry.value1);

describe('listDaySections', () => {
  it('lists the days in range that have entries, newest first', () => {
    const history = buildHistory({
      valuesByDate: { '2026-05-31': 1, '2026-06-01': 2, '2026-06-20': 3 },
    });

    expect(listDates(listDaySections([history], JUNE))).toEqual(['2026-06-20', '2026-06-01']);
  });

  it('merges the entries of several metrics, newest first', () => {
    const water = buildHistory({
      entries: [
        { timestamp: '2026-06-10T08:00:00.000Z', value1: 1 },
        { timestamp: '2026-06-10T12:00:00.000Z', value1: 3 },
      ],
    });
    const steps = buildHistory({ entries: [{ timestamp: '2026-06-10T09:00:00.000Z', value1: 2 }] });

    expect(listDaySections([water, steps], JUNE).map(listValues)).toEqual([[3, 2, 1]]);
  });

  it('keeps entries with equal timestamps, the last added first', () => {
    const history = buildHistory({ entries: [{ value1: 1 }, { value1: 2 }] });

    expect(listDaySections([history], JUNE).map(listValues)).toEqual([[2, 1]]);
  });

  it.each([
    ['end', '2026-06-11'],
    ['start', '2026-06-10'],
  ])('lists an overnight entry with dayAttribution %s on %s', (dayAttribution, expectedDate) => {
    const history = buildHistory({ metric: { dayAttribution }, entries: [overnightEntry] });

    expect(listDates(listDaySections([history], JUNE))).toEqual([expectedDate]);
  });

  it('lists an entry before dayStartHour on the previous day', () => {
    const history = buildHistory({
      settings: { dayStartHour: 4 },
      entries: [{ timestamp: '2026-06-11T03:59:00.000Z' }],
    });

    expect(listDates(listDaySections([history], JUNE))).toEqual(['2026-06-10']);
  });
});

describe('includeDay', () => {
  const sections = [3, 1].map(day => ({ day, entries: [] }));

  it('inserts a missing day in order', () => {
    expect(includeDay(sections, 2).map(({ day }) => day)).toEqual([3, 2, 1]);
  });

  it('returns sections unchanged when it has the day', () => {
    expect(includeDay(sections, 3)).toBe(sections);
  });
});
