import { listSliceColors } from '../../../src/components/charts/palette';
import { assignRecentDates, buildChartData } from '../../../test/chartData';

describe('listSliceColors', () => {
  it('fades the metric colour from the highest value to the lowest', () => {
    const valuesByDate = assignRecentDates([1, 3, 5]);
    const data = buildChartData('pie', { type: 'pie', grouping: 'none' }, { valuesByDate });
    expect(listSliceColors(data, '#f59e0b')).toEqual(['#f59e0bff', '#f59e0ba1', '#f59e0b42']);
  });

  it('gives each weekday a distinct colour', () => {
    const valuesByDate = assignRecentDates([1, 1, 1, 1, 1, 1, 1]);
    const data = buildChartData('pie', { type: 'pie', grouping: 'weekday' }, { valuesByDate });
    expect(new Set(listSliceColors(data, '#f59e0b')).size).toBe(7);
  });
});
