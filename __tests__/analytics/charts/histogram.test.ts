import type { ChartOptions } from '../../../src/models/chartConfig';
import type { Metric } from '../../../src/models/metric';
import { assignRecentDates, buildChartData } from '../../../test/chartData';

function listBins(values: number[], options: Partial<ChartOptions> = {}, metric?: Partial<Metric>) {
  const { bins } = buildChartData(
    'histogram',
    { type: 'histogram', grouping: 'none', ...options },
    { metric, valuesByDate: assignRecentDates(values) },
  );
  return bins.map(({ min, max, count }) => [min, max, count]);
}

describe('histogram data', () => {
  it('has equal-width bins of which the last includes the maximum', () => {
    expect(listBins([0, 1, 2, 5, 8, 10], { binCount: 5 })).toEqual([
      [0, 2, 2],
      [2, 4, 1],
      [4, 6, 1],
      [6, 8, 0],
      [8, 10, 2],
    ]);
  });

  it.each([
    [undefined, 10],
    [30, 30],
  ])('with binCount=%s has %d bins', (binCount, expectedCount) => {
    expect(listBins([1, 2], { binCount })).toHaveLength(expectedCount);
  });

  it('counts a value on a fractional boundary in the upper bin', () => {
    const bins = listBins([0.1, 0.3, 0.6], { binCount: 5 });
    expect(bins.map(([, , count]) => count)).toEqual([1, 0, 1, 0, 1]);
  });

  it('has one bin for equal values', () => {
    expect(listBins([3, 3, 3])).toEqual([[3, 3, 3]]);
  });

  it('rounds the value of a single bin', () => {
    expect(listBins([10 / 3])).toEqual([[3.33, 3.33, 1]]);
  });

  it('has one bin for each value of an ungrouped rating', () => {
    expect(listBins([2, 4, 4], {}, { kind: 'rating' })).toEqual([
      [1, 1, 0],
      [2, 2, 1],
      [3, 3, 0],
      [4, 4, 2],
      [5, 5, 0],
    ]);
  });

  it('has one bin for each value of an ungrouped boolean', () => {
    expect(listBins([1, 1, 0], {}, { kind: 'boolean' })).toEqual([
      [0, 0, 1],
      [1, 1, 2],
    ]);
  });

  it('does not count the days before tracking started as zeros', () => {
    expect(listBins([7, 7], { grouping: 'day' })).toEqual([[7, 7, 2]]);
  });
});
