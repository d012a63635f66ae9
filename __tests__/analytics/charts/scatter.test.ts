import times from 'lodash/times';
import type { Entry } from '../../../src/models/entry';
import { buildChartData } from '../../../test/chartData';

function buildPlot(entries: Partial<Entry>[]) {
  const history = { metric: { value2Kind: 'number' } as const, entries };
  return buildChartData('scatter', { type: 'paramValue' }, history).plot;
}

describe('parameter-value data', () => {
  it('has a point for each entry with both values', () => {
    const { points } = buildPlot([{ value1: 120, value2: 80 }, { value1: 135 }]);
    expect(points).toMatchObject([{ x: 120, y: 80 }]);
  });

  it('has a trend from 10 points', () => {
    const { trend } = buildPlot(times(10, index => ({ value1: index, value2: 3 + 2 * index })));
    expect(trend).toEqual({ slope: 2, intercept: 3, correlation: expect.closeTo(1) });
  });
});
