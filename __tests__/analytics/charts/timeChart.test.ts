import { getAxisRange } from '../../../src/analytics/charts/layout/dateTicks';
import type { TimeAxis } from '../../../src/analytics/charts/plotModel';
import { countDays } from '../../../src/analytics/day';
import { assignRecentDates, buildChartData, listValues } from '../../../test/chartData';

describe('line and bar data', () => {
  const valuesByDate = { '2026-06-27': 5, '2026-06-30': 7 };

  it('plots an empty day as 0 when aggregate is sum', () => {
    const metric = { createdAt: '2026-06-01T10:00:00.000Z' };
    const { plot } = buildChartData('time', { type: 'bar', range: '7d' }, { metric, valuesByDate });
    expect(listValues(plot.layers[0].points)).toEqual([0, 0, 0, 5, 0, 0, 7]);
  });

  it('omits an empty day when aggregate is avg', () => {
    const { plot } = buildChartData('time', { type: 'line', aggregate: 'avg' }, { valuesByDate });
    expect(listValues(plot.layers[0].points)).toEqual([5, 7]);
  });

  it('plots value 2 in its own unit', () => {
    const { plot } = buildChartData(
      'time',
      { range: 'all', valueField: 2 },
      {
        metric: { value2Kind: 'number', value2Unit: 'kcal' },
        entries: [{ value1: 5, value2: 310 }],
      },
    );
    expect(listValues(plot.layers[0].points)).toEqual([310]);
    expect(plot.scales).toEqual([{ type: 'number', unit: 'kcal' }]);
  });

  it('averages each point with up to 6 points before it for movingAverage', () => {
    const { plot } = buildChartData(
      'time',
      { type: 'line', range: 'all', movingAverage: true },
      { valuesByDate: assignRecentDates([1, 2, 3, 4, 5, 6, 7, 8, 16]) },
    );
    expect(listValues(plot.layers[1].points)).toEqual([1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 7]);
  });

  it.each([
    ['30d', 3, 7],
    ['30d', 12, 12],
    ['30d', 45, 30],
    ['90d', 3, 22],
    ['all', 3, 3],
  ] as const)(
    'for range %s and %d tracked days has an axis of %d days',
    (range, trackedDayCount, expectedDayCount) => {
      const history = { valuesByDate: assignRecentDates(new Array(trackedDayCount).fill(1)) };
      const { plot } = buildChartData('time', { range }, history);
      expect(countDays(getAxisRange(plot.xAxis as TimeAxis))).toBe(expectedDayCount);
    },
  );

  describe('goal line', () => {
    const metric = { goalValue: 20, goalPeriod: 'week', value2Kind: 'number' } as const;
    const history = { metric, valuesByDate, entries: [{ value1: 5, value2: 6 }] };

    it('is drawn when grouping equals the goal period', () => {
      expect(buildChartData('time', { grouping: 'week' }, history).plot.goalValue).toBe(20);
    });

    it.each([
      { grouping: 'day' },
      { aggregate: 'avg' },
      { valueField: 2 },
      { accumulate: true },
      { difference: true },
    ] as const)('is omitted with %j', options => {
      const { plot } = buildChartData('time', { grouping: 'week', ...options }, history);
      expect(plot.goalValue).toBeUndefined();
    });
  });
});
