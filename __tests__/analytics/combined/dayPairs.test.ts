import { computeDayPairs } from '../../../src/analytics/combined/dayPairs';
import { parseDateKey } from '../../../src/analytics/day';
import { buildHistory } from '../../../test/history';

describe('computeDayPairs', () => {
  it('pairs only the days on which both metrics have entries', () => {
    const xHistory = buildHistory({ valuesByDate: { '2026-06-27': 1, '2026-06-28': 0 } });
    const yHistory = buildHistory({ valuesByDate: { '2026-06-28': 20, '2026-06-29': 30 } });

    expect(computeDayPairs(xHistory, yHistory, 'all')).toEqual([
      { day: parseDateKey('2026-06-28'), x: 0, y: 20 },
    ]);
  });

  it('aggregates each metric by its own aggregate', () => {
    const entries = [{ value1: 2 }, { value1: 4 }];
    const xHistory = buildHistory({ entries });
    const yHistory = buildHistory({ metric: { kind: 'rating' }, entries });

    expect(computeDayPairs(xHistory, yHistory, '7d')).toMatchObject([{ x: 6, y: 3 }]);
  });
});
