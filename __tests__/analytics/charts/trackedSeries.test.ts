import { computeTrackedSeries } from '../../../src/analytics/charts/trackedSeries';
import { countDays } from '../../../src/analytics/day';
import type { SeriesOptions } from '../../../src/analytics/series';
import { listValues } from '../../../test/chartData';
import { buildHistory } from '../../../test/history';

function buildSeries(valuesByDate: Record<string, number>, options?: Partial<SeriesOptions>) {
  const history = buildHistory({ valuesByDate });
  return computeTrackedSeries(history, {
    range: '30d',
    grouping: 'day',
    aggregate: 'sum',
    ...options,
  });
}

describe('computeTrackedSeries', () => {
  const valuesByDate = { '2026-06-28': 5, '2026-06-30': 7 };

  it('has no points before the tracking start', () => {
    expect(listValues(buildSeries(valuesByDate).points)).toEqual([5, 0, 7]);
  });

  it('keeps the whole range', () => {
    expect(countDays(buildSeries(valuesByDate).range)).toBe(30);
  });

  it('has no difference for the first tracked period', () => {
    expect(listValues(buildSeries(valuesByDate, { difference: true }).points)).toEqual([-5, 7]);
  });

  it('has no points when the range ends before the tracking start', () => {
    const range = { from: '2026-05-01', to: '2026-05-20' };
    expect(buildSeries(valuesByDate, { range }).points).toEqual([]);
  });

  it('marks the week that the tracking start cuts as partial', () => {
    const { points } = buildSeries({ '2026-06-21': 5 }, { grouping: 'week' });
    expect(points.map(point => point.isPartial)).toEqual([true, false, true]);
  });

  it('omits the days that filters.weekdays excludes', () => {
    const { points } = buildSeries(
      { '2026-06-15': 5, '2026-06-29': 7 },
      { filters: { weekdays: [1] } },
    );
    expect(listValues(points)).toEqual([5, 0, 7]);
  });
});
