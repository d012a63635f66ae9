import { parseDateKey } from '../../src/analytics/day';
import { computeSeries } from '../../src/analytics/series';
import { buildChartConfig } from '../../test/builders';
import { buildHistory } from '../../test/history';

function computePoints(history, options) {
  return computeSeries(history, buildChartConfig(options)).points;
}

describe('computeSeries', () => {
  it('marks the weeks that the range cuts as partial', () => {
    const history = buildHistory({ valuesByDate: { '2026-06-17': 1 } });

    const points = computePoints(history, { range: 'all', grouping: 'week' });

    expect(points.map(point => point.isPartial)).toEqual([true, false, true]);
  });

  it('marks the difference from a partial week as partial', () => {
    const history = buildHistory({ valuesByDate: { '2026-06-10': 1 } });

    const points = computePoints(history, { range: 'all', grouping: 'week', difference: true });

    expect(points.map(point => point.isPartial)).toEqual([true, false, true]);
  });

  it('sums only the days in range of a partial month', () => {
    const history = buildHistory({ valuesByDate: { '2026-06-01': 1, '2026-06-29': 2 } });

    expect(computePoints(history, { range: '7d', grouping: 'month' })).toMatchObject([
      { value: 2 },
    ]);
  });

  it('gives each month its own length on the x-axis', () => {
    const history = buildHistory({ valuesByDate: { '2024-02-10': 1 } });
    const range = { from: '2024-02-01', to: '2024-04-30' };

    const points = computePoints(history, { range, grouping: 'month' });

    expect(points.map(point => point.end - point.start)).toEqual([29, 31, 30]);
  });

  it('positions an ungrouped entry at its time of day', () => {
    const history = buildHistory({
      entries: [{ timestamp: '2026-06-29T18:00:00.000Z', value1: 1 }],
    });

    const [point] = computePoints(history, { grouping: 'none' });

    expect(point.start).toBe(parseDateKey('2026-06-29') + 0.75);
  });

  it.each([
    ['hourOfDay', 'start', 23],
    ['weekday', 'end', 2],
  ])('groups an overnight entry by the %s of its %s', (grouping, _, expectedKey) => {
    const history = buildHistory({
      metric: { kind: 'duration' },
      entries: [
        {
          timestamp: '2026-06-29T23:00:00.000Z',
          endTimestamp: '2026-06-30T07:00:00.000Z',
          value1: 28800,
        },
      ],
    });

    expect(computePoints(history, { grouping, aggregate: 'avg' })).toMatchObject([
      { key: expectedKey },
    ]);
  });

  it('ignores a blank noteContains and an empty weekdays filter', () => {
    const history = buildHistory({ entries: [{ value1: 5 }] });
    const filters = { noteContains: ' ', weekdays: [] };

    expect(computePoints(history, { range: 'all', filters })).toMatchObject([{ value: 5 }]);
  });

  it('applies min and max to the plotted valueField', () => {
    const history = buildHistory({
      metric: { value2Kind: 'number' },
      entries: [
        { value1: 120, value2: 80 },
        { value1: 85, value2: 95 },
      ],
    });

    const points = computePoints(history, {
      grouping: 'none',
      valueField: 2,
      filters: { max: 90 },
    });

    expect(points).toMatchObject([{ value: 80 }]);
  });

  it('has no points when the filters match no entry', () => {
    const history = buildHistory({ entries: [{ value1: 5 }] });

    expect(computePoints(history, { grouping: 'weekday', filters: { min: 6 } })).toEqual([]);
  });
});
