import { OUTLINE_SHADE } from '../../../src/analytics/charts/heatmap';
import { formatDateKey } from '../../../src/analytics/day';
import type { Metric } from '../../../src/models/metric';
import { assignRecentDates, buildChartData } from '../../../test/chartData';

function listShades(values: number[], metric?: Partial<Metric>) {
  const history = { metric, valuesByDate: assignRecentDates(values) };
  const { cells } = buildChartData('heatmap', { type: 'heatmap' }, history);
  return Array.from(cells.values(), cell => cell.shade);
}

describe('heatmap data', () => {
  it('has a cell for each day with entries, also when its value is 0', () => {
    const valuesByDate = { '2026-06-20': 0, '2026-06-29': 4 };
    const { cells } = buildChartData('heatmap', { type: 'heatmap' }, { valuesByDate });
    expect(Array.from(cells.keys(), formatDateKey)).toEqual(['2026-06-20', '2026-06-29']);
  });

  it('shades by quantile, so an outlier does not lighten the other days', () => {
    expect(listShades([1, 2, 3, 4, 5, 6, 7, 8, 9, 1000])).toEqual([1, 1, 2, 2, 3, 3, 4, 4, 5, 5]);
  });

  it('counts a repeated value once', () => {
    expect(listShades([1, 1, 1, 1, 2, 3, 4, 5])).toEqual([1, 1, 1, 1, 2, 3, 4, 5]);
  });

  it('gives values that differ by float error the same shade', () => {
    expect(listShades([0.3, 0.1 + 0.2])).toEqual([5, 5]);
  });

  it('lists only the shades in use for the legend', () => {
    const valuesByDate = assignRecentDates([8, 3, 8]);
    expect(buildChartData('heatmap', { type: 'heatmap' }, { valuesByDate }).shades).toEqual([3, 5]);
  });

  it('outlines a day with only false values', () => {
    expect(listShades([1, 0], { kind: 'boolean' })).toEqual([5, OUTLINE_SHADE]);
  });
});
