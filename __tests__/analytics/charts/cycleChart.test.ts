import type { CycleChartData } from '../../../src/analytics/charts/cycleChart';
import { buildChartData, listValues } from '../../../test/chartData';

// 28 June 2026 is a Sunday.
const entries = [
  { timestamp: '2026-06-28T08:10:00.000Z', value1: 2, value2: 600 },
  { timestamp: '2026-06-29T08:50:00.000Z', value1: 4, value2: 1200 },
  { timestamp: '2026-06-29T23:59:00.000Z', value1: 10, value2: 3000 },
];

function getNonZeroValuesByKey({ plot }: CycleChartData) {
  const points = plot.layers[0].points.filter(point => point.value !== 0);
  return Object.fromEntries(points.map(point => [point.key, point.value]));
}

describe('hours and days data', () => {
  it('totals each hour', () => {
    const data = buildChartData('cycle', { type: 'hours' }, { entries });
    expect(getNonZeroValuesByKey(data)).toEqual({ 8: 6, 23: 10 });
  });

  it('averages each hour when aggregate is avg', () => {
    const data = buildChartData('cycle', { type: 'hours', aggregate: 'avg' }, { entries });
    expect(getNonZeroValuesByKey(data)).toEqual({ 8: 3, 23: 10 });
  });

  it('counts the entries of each hour for hourFrequency', () => {
    const data = buildChartData('cycle', { type: 'hourFrequency' }, { entries });
    expect(getNonZeroValuesByKey(data)).toEqual({ 8: 2, 23: 1 });
  });

  it.each([
    ['days', [14, 0, 0, 0, 0, 0, 2]],
    ['dayFrequency', [2, 0, 0, 0, 0, 0, 1]],
  ] as const)('plots %s from Monday as %j', (type, expectedValues) => {
    const { plot } = buildChartData('cycle', { type }, { entries, settings: { weekStart: 1 } });
    expect(listValues(plot.layers[0].points)).toEqual(expectedValues);
  });
});

describe('negative view', () => {
  const options = { type: 'days', range: '7d', negative: true } as const;
  const settings = { weekStart: 1 };
  const twoValueHistory = { metric: { value2Kind: 'duration' } as const, entries, settings };

  it('mirrors the other measurement on its own scale', () => {
    const { plot } = buildChartData('cycle', options, twoValueHistory);
    expect(listValues(plot.layers[1].points)).toEqual([4200, 0, 0, 0, 0, 0, 600]);
    expect(plot.scales[plot.layers[1].scaleIndex]).toEqual({ type: 'duration' });
  });

  it('filters the other measurement by the plotted value', () => {
    const { plot } = buildChartData('cycle', { ...options, filters: { max: 4 } }, twoValueHistory);
    expect(listValues(plot.layers[1].points)).toEqual([1200, 0, 0, 0, 0, 0, 600]);
  });

  it('mirrors the preceding range of equal length on the same scale', () => {
    const valuesByDate = { '2026-06-16': 100, '2026-06-17': 3, '2026-06-23': 5 };
    const { plot } = buildChartData('cycle', options, { entries, valuesByDate, settings });
    expect(listValues(plot.layers[1].points)).toEqual([0, 5, 3, 0, 0, 0, 0]);
    expect(plot.scales).toHaveLength(1);
  });

  it('mirrors the plotted values when the second series is empty', () => {
    const { plot } = buildChartData('cycle', options, { entries, settings });
    expect(listValues(plot.layers[1].points)).toEqual([14, 0, 0, 0, 0, 0, 2]);
  });
});
