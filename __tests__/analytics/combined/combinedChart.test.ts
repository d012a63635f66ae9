import { computeCombinedChart } from '../../../src/analytics/combined/combinedChart';
import { COMBINE_OPERATIONS } from '../../../src/models/chartConfig';
import { buildHistory } from '../../../test/history';

function computeChart(operation, histories) {
  return computeCombinedChart(histories, { operation, type: 'line', range: '7d', grouping: 'day' });
}

describe('computeCombinedChart', () => {
  it.each(COMBINE_OPERATIONS)('is empty for %s without entries in range', operation => {
    const histories = [buildHistory({ valuesByDate: { '2026-01-01': 1 } }), buildHistory()];

    expect(computeChart(operation, histories)).toEqual({ type: 'empty', reason: 'noEntries' });
  });

  it.each(['sum', 'paramValue'])(
    'has no shared period for %s of averages on different days',
    operation => {
      const histories = ['2026-06-29', '2026-06-30'].map(date =>
        buildHistory({ metric: { aggregate: 'avg' }, valuesByDate: { [date]: 1 } }),
      );

      expect(computeChart(operation, histories)).toEqual({ type: 'noSharedPeriod' });
    },
  );

  it('reports a sum that overflows', () => {
    const history = buildHistory({ entries: [{ value1: Number.MAX_VALUE }] });

    expect(computeChart('sum', [history, history])).toEqual({ type: 'empty', reason: 'overflow' });
  });

  it('plots a sum of ratings on a number scale', () => {
    const history = buildHistory({ metric: { kind: 'rating' }, entries: [{ value1: 4 }] });

    expect(computeChart('sum', [history, history]).plot.scales).toEqual([{ type: 'number' }]);
  });
});
