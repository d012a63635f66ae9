import { countDays } from '../../src/analytics/day';
import { resolveRange, toCustomRange } from '../../src/analytics/ranges';
import { buildHistory } from '../../test/history';

describe('resolveRange', () => {
  it.each([
    ['7d', '2026-06-24'],
    ['30d', '2026-06-01'],
    ['90d', '2026-04-02'],
    ['1y', '2025-07-01'],
    ['all', '2024-02-29'],
  ])('runs %s from %s to today', (range, from) => {
    const history = buildHistory({
      metric: { createdAt: '2020-01-01T00:00:00.000Z' },
      valuesByDate: { '2024-02-29': 1, '2026-07-05': 1 },
    });

    expect(toCustomRange(resolveRange(history, range))).toEqual({ from, to: '2026-06-30' });
  });

  it('resolves all to today without entries', () => {
    const range = resolveRange(buildHistory(), 'all');

    expect(toCustomRange(range)).toEqual({ from: '2026-06-30', to: '2026-06-30' });
  });

  it('ends a custom range today at the latest', () => {
    const range = resolveRange(buildHistory(), { from: '2026-06-20', to: '2026-12-31' });

    expect(toCustomRange(range)).toEqual({ from: '2026-06-20', to: '2026-06-30' });
  });

  it('resolves a custom range after today to no days', () => {
    const range = resolveRange(buildHistory(), { from: '2026-08-01', to: '2026-08-31' });

    expect(countDays(range)).toBe(0);
  });
});
