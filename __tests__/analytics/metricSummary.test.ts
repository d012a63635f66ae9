import { computeMetricSummary } from '../../src/analytics/metricSummary';
import { MS_PER_DAY } from '../../src/utils/time';
import { TEST_NOW } from '../../test/builders';
import { buildHistory } from '../../test/history';

describe('computeMetricSummary', () => {
  it('summarizes a metric without entries', () => {
    expect(computeMetricSummary(buildHistory())).toEqual({
      entryCount: 0,
      currentStreak: 0,
      streakPeriod: 'day',
      sparklineValues: Array(14).fill(undefined),
    });
  });

  it('excludes entries after today from entryCount and lastEntry', () => {
    const history = buildHistory({ valuesByDate: { '2026-01-05': 3, '2026-07-01': 9 } });

    expect(computeMetricSummary(history)).toMatchObject({
      entryCount: 1,
      lastEntry: { value1: 3 },
    });
  });

  it('aggregates each of the last 14 days for the sparkline', () => {
    const history = buildHistory({
      metric: { kind: 'rating' },
      entries: [{ value1: 2 }, { value1: 5 }],
      valuesByDate: { '2026-06-16': 1, '2026-06-17': 4 },
    });

    expect(computeMetricSummary(history).sparklineValues).toEqual([4, ...Array(12), 3.5]);
  });

  it('keeps the streak and starts an empty day at 00:01 after an entry at 23:59', () => {
    const history = buildHistory({
      now: '2026-07-01T00:01:00.000Z',
      metric: { goalValue: 1 },
      entries: [{ timestamp: '2026-06-30T23:59:00.000Z', value1: 1 }],
    });

    expect(computeMetricSummary(history)).toMatchObject({
      currentStreak: 1,
      goalProgress: { value: 0 },
    });
  });

  it('reads a small part of a long history when the streak is short', () => {
    const entries = Array.from({ length: 2000 }, (_, index) => ({
      timestamp: new Date(Date.parse(TEST_NOW) - 2 * index * MS_PER_DAY).toISOString(),
      value1: 1,
    }));
    const history = buildHistory({ entries });
    const get = jest.fn(Reflect.get);

    computeMetricSummary({ ...history, entries: new Proxy(history.entries, { get }) });

    expect(get.mock.calls.length).toBeLessThan(300);
  });
});
