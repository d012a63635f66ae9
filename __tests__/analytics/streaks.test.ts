import fc from 'fast-check';
import { formatDateKey, parseDateKey } from '../../src/analytics/day';
import { getPeriodRange } from '../../src/analytics/periods';
import { toCustomRange } from '../../src/analytics/ranges';
import { computeCurrentStreak, computeStreaks } from '../../src/analytics/streaks';
import { buildHistory } from '../../test/history';

const TODAY = parseDateKey('2026-06-30');

function buildValuesEndingToday(values) {
  return Object.fromEntries(
    values.map((value, index) => [formatDateKey(TODAY - values.length + 1 + index), value]),
  );
}

describe('computeStreaks', () => {
  it('lists each run with its dates', () => {
    const history = buildHistory({
      valuesByDate: { '2026-05-31': 1, '2026-06-01': 1, '2026-06-10': 1 },
    });

    expect(computeStreaks(history).runs.map(toCustomRange)).toEqual([
      { from: '2026-05-31', to: '2026-06-01' },
      { from: '2026-06-10', to: '2026-06-10' },
    ]);
  });

  it('dates a weekly run from its first week start to today at the latest', () => {
    const history = buildHistory({
      metric: { goalValue: 1, goalPeriod: 'week' },
      valuesByDate: { '2026-06-25': 1, '2026-06-29': 1 },
    });

    expect(computeStreaks(history).runs.map(toCustomRange)).toEqual([
      { from: '2026-06-22', to: '2026-06-30' },
    ]);
  });

  it('counts the running streak toward the shortest', () => {
    const history = buildHistory({
      valuesByDate: { '2026-06-01': 1, '2026-06-02': 1, '2026-06-30': 1 },
    });

    expect(computeStreaks(history).shortestStreak).toBe(1);
  });

  it('counts the running streak toward the longest', () => {
    const history = buildHistory({
      valuesByDate: { '2026-06-01': 1, '2026-06-29': 1, '2026-06-30': 1 },
    });

    expect(computeStreaks(history).longestStreak).toBe(2);
  });
});

describe('computeCurrentStreak', () => {
  it('ends at a false value when a boolean has the goal atLeast 1', () => {
    const history = buildHistory({
      metric: { kind: 'boolean', goalValue: 1 },
      valuesByDate: buildValuesEndingToday([1, 0, 1, 1]),
    });

    expect(computeCurrentStreak(history)).toBe(2);
  });

  it('ends last week while the open week is unmet', () => {
    const history = buildHistory({
      metric: { goalValue: 3, goalPeriod: 'week' },
      valuesByDate: { '2026-06-16': 3, '2026-06-22': 3, '2026-06-30': 1 },
    });

    expect(computeCurrentStreak(history)).toBe(2);
  });

  it.each([
    [0, 1],
    [1, 2],
  ])('with weekStart %i counts a Sunday and a Monday as %i weeks', (weekStart, expectedStreak) => {
    const history = buildHistory({
      settings: { weekStart },
      metric: { goalValue: 1, goalPeriod: 'week' },
      valuesByDate: { '2026-06-28': 1, '2026-06-29': 1 },
    });

    expect(computeCurrentStreak(history)).toBe(expectedStreak);
  });

  it('counts a run of 1,000 days', () => {
    const history = buildHistory({ valuesByDate: buildValuesEndingToday(Array(1000).fill(1)) });

    expect(computeCurrentStreak(history)).toBe(1000);
  });

  it('equals the last run of a full scan when that run reaches the previous period', () => {
    const metricArbitrary = fc.record({
      aggregate: fc.constantFrom('sum', 'avg'),
      goalValue: fc.constantFrom(0, 1, 7, 28),
      goalDirection: fc.constantFrom('atLeast', 'atMost'),
      goalPeriod: fc.constantFrom('day', 'week', 'month'),
    });
    const valuesArbitrary = fc
      .array(fc.nat(120), { maxLength: 4 })
      .map(lengths => lengths.flatMap((length, index) => Array(length).fill(index % 2)));

    fc.assert(
      fc.property(metricArbitrary, valuesArbitrary, (metric, values) => {
        const history = buildHistory({ metric, valuesByDate: buildValuesEndingToday(values) });
        const openPeriod = getPeriodRange(history.calendar, metric.goalPeriod, TODAY);
        const { runs } = computeStreaks(history);
        const currentRun = runs.find(run => run.lastDay >= openPeriod.firstDay - 1);

        expect(computeCurrentStreak(history)).toBe(currentRun?.periodCount ?? 0);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
