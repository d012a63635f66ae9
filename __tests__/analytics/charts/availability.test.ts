import {
  CHART_FLAGS,
  findAggregateRestriction,
  findTypeRestriction,
  resolveChartOptions,
} from '../../../src/analytics/charts/availability';
import { buildChartConfig, buildMetric } from '../../../test/builders';

describe('findTypeRestriction', () => {
  it.each([
    [{}, 'needsValue2'],
    [{ kind: 'event', value2Kind: 'number' }, 'needsTwoValues'],
    [{ value2Kind: 'event' }, 'needsTwoValues'],
    [{ value2Kind: 'rating' }, undefined],
  ] as const)('for paramValue and metric %j returns %s', (fields, expected) => {
    expect(findTypeRestriction(buildMetric(fields), 'paramValue')).toBe(expected);
  });
});

describe('findAggregateRestriction', () => {
  it.each([
    ['number', { type: 'dayFrequency' }, 'countsEntries'],
    ['event', { type: 'bar' }, 'eventHasNoValue'],
    ['number', { grouping: 'none' }, 'ungrouped'],
    ['number', { type: 'pie' }, 'sharesNeedSum'],
    ['boolean', { type: 'bar' }, undefined],
  ] as const)('for kind %s and %j returns %s', (kind, options, expected) => {
    expect(findAggregateRestriction(buildMetric({ kind }), buildChartConfig(options))).toBe(
      expected,
    );
  });
});

describe('resolveChartOptions', () => {
  const allFlags = { accumulate: true, difference: true, movingAverage: true, negative: true };

  it.each([
    ['line', ['accumulate', 'difference', 'movingAverage']],
    ['bar', ['accumulate', 'difference']],
    ['histogram', ['difference']],
    ['hours', ['negative']],
    ['days', ['negative']],
    ['heatmap', []],
    ['dayFrequency', []],
  ] as const)('keeps for %s the flags %j', (type, expectedFlags) => {
    const options = resolveChartOptions(buildMetric(), buildChartConfig({ type, ...allFlags }));
    expect(CHART_FLAGS.filter(flag => options[flag])).toEqual(expectedFlags);
  });

  it('plots value 1 when the metric has no second measurement', () => {
    const options = resolveChartOptions(buildMetric(), buildChartConfig({ valueField: 2 }));
    expect(options.valueField).toBe(1);
  });

  it('counts ungrouped events by day', () => {
    const chart = buildChartConfig({ grouping: 'none', aggregate: 'avg' });
    const options = resolveChartOptions(buildMetric({ kind: 'event' }), chart);
    expect(options).toMatchObject({ grouping: 'day', aggregate: 'sum' });
  });
});
