import type { ChartData } from '../../../../src/analytics/charts/chartData';
import { computePieLayout } from '../../../../src/analytics/charts/layout/pieLayout';
import { computeScatterLayout } from '../../../../src/analytics/charts/layout/scatterLayout';
import { computeSeriesLayout } from '../../../../src/analytics/charts/layout/seriesLayout';
import { estimateTextWidth, type Label } from '../../../../src/analytics/charts/layout/viewport';
import type { PlotPoint } from '../../../../src/analytics/charts/plotModel';
import type { ChartOptions } from '../../../../src/models/chartConfig';
import {
  assignRecentDates,
  buildChart,
  buildChartData,
  buildViewport,
} from '../../../../test/chartData';

const viewport = buildViewport();

const CHARTS_WITH_AXES: Partial<ChartOptions>[] = [
  { type: 'line', aggregate: 'avg', movingAverage: true },
  { type: 'line', grouping: 'none', range: 'all' },
  { type: 'bar' },
  { type: 'histogram' },
  { type: 'paramValue' },
  { type: 'hours' },
  { type: 'days', negative: true },
  { type: 'dayFrequency' },
];

function computeLayout(data: ChartData) {
  if (!('plot' in data)) {
    throw new Error(`Chart data of type=${data.type} has no axes`);
  }
  return data.type === 'scatter'
    ? computeScatterLayout(data.plot, viewport)
    : computeSeriesLayout<PlotPoint>(data.plot, viewport);
}

function isClipped({ text, x, y, anchor }: Label) {
  const { width, height, fontSize } = viewport;
  const textWidth = estimateTextWidth(text, fontSize);
  const left = x - textWidth * { start: 0, middle: 0.5, end: 1 }[anchor];
  return left < 0 || left + textWidth > width || y < fontSize / 2 || y > height - fontSize / 2;
}

describe.each([
  ['a single point', [72.5]],
  ['equal values', [3, 3, 3]],
  ['zeros', [0, 0, 0]],
  ['negative values', [-5, -120, -40]],
  ['1e15', [1e15, 1, 1e15 + 2]],
  ['values that differ in their 16th digit', [1e15, 1e15 + 2]],
])('with %s', (_, values) => {
  const entries = Object.entries(assignRecentDates(values)).map(([date, value]) => ({
    timestamp: `${date}T10:00:00.000Z`,
    value1: value,
    value2: value,
  }));
  const history = { metric: { value2Kind: 'number' } as const, entries };

  // JSON.stringify writes NaN and Infinity as null.
  it.each(CHARTS_WITH_AXES)('%j has only finite coordinates', options => {
    const layout = computeLayout(buildChart(options, history).data);
    expect(JSON.stringify({ ...layout, frame: { ...layout.frame, yScales: [] } })).not.toMatch(
      /NaN|Infinity|null/,
    );
  });

  it.each(CHARTS_WITH_AXES)('%j has unclipped labels on both axes', options => {
    const { xLabels, yLabels } = computeLayout(buildChart(options, history).data).frame;
    expect(xLabels).not.toHaveLength(0);
    expect([...xLabels, ...yLabels].filter(isClipped)).toEqual([]);
  });

  it('a pie has only finite coordinates', () => {
    const { slices } = buildChartData('pie', { type: 'pie', grouping: 'none' }, history);
    expect(JSON.stringify(computePieLayout(slices, 60))).not.toMatch(/NaN|Infinity|null/);
  });
});
