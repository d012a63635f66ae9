import { formatDateKey } from '../../../src/analytics/day';
import { CHART_TYPES } from '../../../src/models/chartConfig';
import { assignRecentDates, buildChart, buildChartData } from '../../../test/chartData';

describe('a chart without a plot', () => {
  const metric = { value2Kind: 'number' } as const;

  it.each(CHART_TYPES)('reports noEntries for %s when the range has no entry', type => {
    const { data } = buildChart({ type }, { metric, valuesByDate: { '2026-01-01': 5 } });
    expect(data).toEqual({ type: 'empty', reason: 'noEntries' });
  });

  it.each([
    ['noEntries', { filters: { min: 6 } }, [5]],
    ['noPairs', { type: 'paramValue' }, [5]],
    ['noDifference', { range: 'all', difference: true }, [5]],
    ['negativeTotal', { type: 'pie' }, [5, -1]],
    ['zeroTotal', { type: 'pie' }, [0, 0]],
    ['overflow', { accumulate: true }, [1e308, 1e308]],
    ['overflow', { type: 'histogram' }, [-1e308, 1e308]],
    ['overflow', { type: 'pie' }, [1e308, 1e308]],
  ] as const)('reports %s for %j and values %j', (reason, options, values) => {
    const { data } = buildChart(options, { metric, valuesByDate: assignRecentDates([...values]) });
    expect(data).toEqual({ type: 'empty', reason });
  });
});

describe('an entry at 02:00 on Monday 29 June with dayStartHour=4', () => {
  const SUNDAY = 0;
  const history = {
    settings: { dayStartHour: 4, weekStart: 1 },
    entries: [{ timestamp: '2026-06-29T02:00:00.000Z', value1: 5 }],
  };

  it.each([
    ['day', '2026-06-28'],
    ['none', '2026-06-28'],
    ['week', '2026-06-22'],
  ] as const)('is plotted by grouping=%s at %s', (grouping, expectedDate) => {
    const { series } = buildChartData('time', { grouping, aggregate: 'avg' }, history);
    expect(series.points.map(point => formatDateKey(point.start))).toEqual([expectedDate]);
  });

  it.each(['days', 'dayFrequency'] as const)('counts on Sunday in %s', type => {
    const { plot } = buildChartData('cycle', { type }, history);
    expect(plot.layers[0].points.filter(point => point.value > 0)).toMatchObject([{ key: SUNDAY }]);
  });

  it('counts on Sunday in a pie', () => {
    const { slices } = buildChartData('pie', { type: 'pie', grouping: 'weekday' }, history);
    expect(slices).toMatchObject([{ point: { key: SUNDAY } }]);
  });

  it('counts on Sunday in a heatmap', () => {
    const { cells } = buildChartData('heatmap', { type: 'heatmap' }, history);
    expect(Array.from(cells.keys(), formatDateKey)).toEqual(['2026-06-28']);
  });
});
