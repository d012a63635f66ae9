import { computeStatistics } from '../../src/analytics/statistics';
import { buildHistory } from '../../test/history';

const CREATED_LAST_YEAR = { createdAt: '2025-01-01T00:00:00.000Z' };

function buildJuneEntries(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => ({
    timestamp: new Date(Date.UTC(2026, 5, index + 1)).toISOString(),
    value1: 1,
  }));
}

describe('frequency', () => {
  it('counts days from createdAt when that precedes the first entry', () => {
    const history = buildHistory({
      metric: { createdAt: '2026-06-21T08:00:00.000Z' },
      valuesByDate: { '2026-06-29': 1 },
    });

    expect(computeStatistics(history, '30d').entriesPerDay).toBe(0.1);
  });

  it('counts days from the first entry when that precedes createdAt', () => {
    const history = buildHistory({ valuesByDate: { '2026-06-27': 1 } });

    expect(computeStatistics(history, '30d').entriesPerDay).toBe(0.25);
  });

  it('is undefined for a range that ends before tracking started', () => {
    const range = { from: '2026-01-01', to: '2026-01-31' };

    expect(computeStatistics(buildHistory(), range).frequency).toBeUndefined();
  });

  it.each([
    [30, { entryCount: 1, period: 'day' }],
    [15, { entryCount: 3.5, period: 'week' }],
    [2, { entryCount: 2, period: 'month' }],
  ])('expresses %i entries in 30 days as %o', (entryCount, expectedFrequency) => {
    const history = buildHistory({
      metric: CREATED_LAST_YEAR,
      entries: buildJuneEntries(entryCount),
    });

    expect(computeStatistics(history, '30d').frequency).toEqual(expectedFrequency);
  });
});

describe('probability', () => {
  it('divides by all days in range, also those before tracking started', () => {
    const history = buildHistory({
      valuesByDate: { '2026-06-28': 1, '2026-06-29': 1, '2026-06-30': 1 },
    });

    expect(computeStatistics(history, '30d').probabilityPercent).toBe(10);
  });

  it('counts a number entry of 0', () => {
    const history = buildHistory({ valuesByDate: { '2026-06-30': 0 } });

    expect(computeStatistics(history, 'all').probabilityPercent).toBe(100);
  });

  it('counts only true values of a boolean', () => {
    const history = buildHistory({
      metric: { kind: 'boolean' },
      valuesByDate: { '2026-06-29': 0, '2026-06-30': 1 },
    });

    expect(computeStatistics(history, 'all').probabilityPercent).toBe(50);
  });

  it('is undefined for a range without days', () => {
    const range = { from: '2026-08-01', to: '2026-08-31' };

    expect(computeStatistics(buildHistory(), range).probabilityPercent).toBeUndefined();
  });
});

describe('value statistics', () => {
  it('are computed over the entries in range, not over days', () => {
    const history = buildHistory({
      entries: [{ value1: -2 }, { value1: 4 }],
      valuesByDate: { '2026-06-23': 100, '2026-06-24': 10 },
    });

    expect(computeStatistics(history, '7d')).toMatchObject({
      valueAverage: 4,
      valueMin: -2,
      valueMax: 10,
      valueSum: 12,
    });
  });

  it('have no total when aggregate is avg', () => {
    const history = buildHistory({ metric: { aggregate: 'avg' }, entries: [{ value1: 80 }] });

    expect(computeStatistics(history, '7d').valueSum).toBeUndefined();
  });

  it('count an event as 1', () => {
    const history = buildHistory({ metric: { kind: 'event' }, entries: [{}, {}] });

    expect(computeStatistics(history, '7d').valueSum).toBe(2);
  });

  it('cover only entries with a value2 when valueField is 2', () => {
    const history = buildHistory({
      metric: { value2Kind: 'rating' },
      entries: [{ value1: 9, value2: 2 }, { value1: 9 }, { value1: 9, value2: 5 }],
    });

    expect(computeStatistics(history, '7d', 2)).toMatchObject({
      entryCount: 2,
      valueAverage: 3.5,
      valueSum: undefined,
    });
  });

  it('include an entry that starts before the range and ends in it', () => {
    const history = buildHistory({
      metric: { kind: 'duration' },
      entries: [
        {
          timestamp: '2026-06-17T12:00:00.000Z',
          endTimestamp: '2026-06-24T12:00:00.000Z',
          value1: 604800,
        },
      ],
    });

    expect(computeStatistics(history, '7d').valueSum).toBe(604800);
  });
});

describe('interval statistics', () => {
  it('measure between consecutive entries in range', () => {
    const history = buildHistory({
      valuesByDate: { '2026-06-01': 1, '2026-06-25': 1, '2026-06-26': 1, '2026-06-29': 1 },
    });

    expect(computeStatistics(history, '7d')).toMatchObject({
      intervalAverageSeconds: 172800,
      intervalMinSeconds: 86400,
      intervalMaxSeconds: 259200,
    });
  });

  it('are undefined with one entry in range', () => {
    const history = buildHistory({ valuesByDate: { '2026-06-01': 1, '2026-06-25': 1 } });

    expect(computeStatistics(history, '7d')).toMatchObject({
      intervalAverageSeconds: undefined,
      intervalMinSeconds: undefined,
      intervalMaxSeconds: undefined,
    });
  });
});
