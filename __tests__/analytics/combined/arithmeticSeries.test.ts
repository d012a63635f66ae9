import { computeArithmeticSeries } from '../../../src/analytics/combined/arithmeticSeries';
import { formatDateKey } from '../../../src/analytics/day';
import { buildHistory } from '../../../test/history';

function computeValuesByDate(histories, options) {
  const { points } = computeArithmeticSeries(histories, {
    range: 'all',
    grouping: 'day',
    ...options,
  });
  return Object.fromEntries(points.map(point => [formatDateKey(point.key), point.value]));
}

describe('computeArithmeticSeries', () => {
  it('counts an empty period of a sum metric as 0', () => {
    const histories = [
      buildHistory({ valuesByDate: { '2026-06-30': 1 } }),
      buildHistory({ valuesByDate: { '2026-06-28': 5, '2026-06-30': 2 } }),
    ];

    expect(computeValuesByDate(histories, { operation: 'sum' })).toEqual({
      '2026-06-28': 5,
      '2026-06-29': 0,
      '2026-06-30': 3,
    });
  });

  it('starts at the earliest tracking start', () => {
    const histories = [
      buildHistory({ valuesByDate: { '2026-06-30': 1 } }),
      buildHistory({ valuesByDate: { '2026-06-29': 5 } }),
    ];

    expect(computeValuesByDate(histories, { operation: 'sum', range: '30d' })).toEqual({
      '2026-06-29': 5,
      '2026-06-30': 1,
    });
  });

  it('subtracts all other metrics from the first', () => {
    const histories = [10, 4, 9].map(value1 => buildHistory({ entries: [{ value1 }] }));

    expect(computeValuesByDate(histories, { operation: 'difference' })).toEqual({
      '2026-06-30': -3,
    });
  });

  it('omits a period in which an avg metric has no entry', () => {
    const metric = { aggregate: 'avg' };
    const histories = [
      buildHistory({ metric, valuesByDate: { '2026-06-28': 80, '2026-06-30': 79 } }),
      buildHistory({ metric, valuesByDate: { '2026-06-29': 61, '2026-06-30': 60 } }),
    ];

    expect(computeValuesByDate(histories, { operation: 'difference' })).toEqual({
      '2026-06-30': 19,
    });
  });

  it('combines entries from different days of a week', () => {
    const histories = [
      buildHistory({ metric: { aggregate: 'avg' }, valuesByDate: { '2026-06-29': 3 } }),
      buildHistory({ valuesByDate: { '2026-06-30': 4 } }),
    ];

    expect(computeValuesByDate(histories, { operation: 'sum', grouping: 'week' })).toEqual({
      '2026-06-29': 7,
    });
  });

  it('has no points when no metric has an entry in range', () => {
    expect(computeValuesByDate([buildHistory(), buildHistory()], { operation: 'sum' })).toEqual({});
  });
});
