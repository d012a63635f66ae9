import type { PieSlice } from '../../../src/analytics/charts/pie';
import { formatDateKey } from '../../../src/analytics/day';
import type { Grouping } from '../../../src/models/chartConfig';
import { assignRecentDates, buildChartData } from '../../../test/chartData';

function describeSlice(slice: PieSlice) {
  if (slice.type === 'bin') {
    return `${slice.bin.min}..${slice.bin.max}: ${slice.value}`;
  }
  return `${slice.type === 'group' ? formatDateKey(slice.point.key) : 'other'}: ${slice.value}`;
}

function listSlices(grouping: Grouping, values: number[]) {
  const history = { valuesByDate: assignRecentDates(values) };
  return buildChartData('pie', { type: 'pie', grouping }, history).slices.map(describeSlice);
}

describe('pie data', () => {
  it('has a slice for each group with a positive total', () => {
    expect(listSlices('day', [30, 0, 10])).toEqual(['2026-06-28: 30', '2026-06-30: 10']);
  });

  it('counts the entries of each distinct value when ungrouped', () => {
    expect(listSlices('none', [4, 2, 4, 10])).toEqual(['10..10: 1', '4..4: 2', '2..2: 1']);
  });

  it('uses 5 equal-width bins above 8 distinct values', () => {
    expect(listSlices('none', [0, 1, 2, 3, 4, 6, 8, 9, 10])).toEqual([
      '8..10: 3',
      '6..8: 1',
      '4..6: 1',
      '2..4: 2',
      '0..2: 2',
    ]);
  });

  it('merges all but the 7 largest slices', () => {
    expect(listSlices('day', [9, 1, 8, 7, 2, 6, 5, 4, 10])).toEqual([
      '2026-06-22: 9',
      '2026-06-24: 8',
      '2026-06-25: 7',
      '2026-06-27: 6',
      '2026-06-28: 5',
      '2026-06-29: 4',
      '2026-06-30: 10',
      'other: 3',
    ]);
  });
});
