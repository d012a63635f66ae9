import times from 'lodash/times';
import {
  computeSeriesLayout,
  findNearestSeriesPoint,
} from '../../../../src/analytics/charts/layout/seriesLayout';
import type { PlotLayer, SeriesPlotModel } from '../../../../src/analytics/charts/plotModel';
import {
  assignRecentDates,
  buildChartData,
  buildViewport,
  listTexts,
  listValues,
} from '../../../../test/chartData';

const viewport = buildViewport();

function buildLayer(values: number[], overrides?: Partial<PlotLayer>): PlotLayer {
  const points = values.map((value, index) => ({ start: index, end: index + 1, value }));
  return { points, mark: 'bar', scaleIndex: 0, ...overrides };
}

function computeLayout(layers: PlotLayer[], overrides?: Partial<SeriesPlotModel>) {
  const quantity = { type: 'number' } as const;
  const xAxis = { type: 'value', quantity, min: 0, max: layers[0].points.length } as const;
  const scales = times(layers[layers.length - 1].scaleIndex + 1, () => quantity);
  return computeSeriesLayout({ xAxis, scales, layers, ...overrides }, viewport);
}

describe('computeSeriesLayout', () => {
  it('starts bars at 0', () => {
    const { frame } = computeLayout([buildLayer([78, 80])]);
    expect(listTexts(frame.yLabels)).toEqual(['0', '40', '80']);
  });

  it('fits the axis of a line to its values and the goal', () => {
    const { frame } = computeLayout([buildLayer([78, 80], { mark: 'line' })], { goalValue: 77 });
    expect(listTexts(frame.yLabels)).toEqual(['77', '78', '79', '80']);
  });

  it('draws a negative bar below the baseline', () => {
    const { frame, layers } = computeLayout([buildLayer([-5, 5])]);
    const baseY = frame.yScales[0](0);
    expect(layers[0].marks.map(mark => Math.sign(mark.y - baseY))).toEqual([1, -1]);
  });

  it('gives the first of two scales the left axis', () => {
    const { frame } = computeLayout([buildLayer([2]), buildLayer([600], { scaleIndex: 1 })]);
    const leftLabels = frame.yLabels.filter(label => label.x < frame.area.left);
    expect(listTexts(leftLabels)).toEqual(['0', '1', '2']);
  });

  it('puts the labels of two axes on the same grid lines', () => {
    const { frame } = computeLayout([buildLayer([3]), buildLayer([20], { scaleIndex: 1 })]);
    const listYs = (anchor: string) =>
      frame.yLabels.filter(label => label.anchor === anchor).map(label => label.y);
    expect(listYs('start')).toEqual(listYs('end'));
  });

  it('has one dot on a line whose points are close together on a long axis', () => {
    const valuesByDate = assignRecentDates([1, 2, 3]);
    const { plot } = buildChartData('time', { type: 'line', range: '1y' }, { valuesByDate });
    const [{ shapes }] = computeSeriesLayout(plot, viewport).layers;
    expect(shapes).toMatchObject({ dotsPath: expect.stringMatching(/^M[^M]+$/) });
  });

  it('has round ticks on an axis that does not include 0', () => {
    const { frame } = computeLayout([buildLayer([101.8, 102.6], { mark: 'line' })]);
    expect(listTexts(frame.yLabels)).toEqual(['101.5', '102.0', '102.5', '103.0']);
  });

  it('labels every sixth hour from hour 3', () => {
    const { plot } = buildChartData('cycle', { type: 'hours' }, { entries: [{ value1: 1 }] });
    const { frame } = computeSeriesLayout(plot, viewport);
    expect(listTexts(frame.xLabels)).toEqual(['3:00', '9:00', '15:00', '21:00']);
  });

  it('labels no axis of three scales', () => {
    const { frame } = computeLayout(times(3, scaleIndex => buildLayer([5], { scaleIndex })));
    expect(frame.yLabels).toEqual([]);
  });

  it('puts the bars of two layers side by side', () => {
    const { layers } = computeLayout([buildLayer([1]), buildLayer([2])]);
    expect(layers[1].marks[0].x - layers[0].marks[0].x).toBe(44);
  });

  it('labels a mirrored layer without a repeated label or a minus sign', () => {
    const { frame } = computeLayout([buildLayer([28]), buildLayer([20], { isMirrored: true })]);
    expect(listTexts(frame.yLabels)).toEqual(['0', '30', '↓30']);
  });

  it('starts the bar of a mirrored 0 at the baseline', () => {
    const points = [{ start: 0, end: 1, value: 0, entryCount: 1 }];
    const { frame, layers } = computeLayout([
      buildLayer([5]),
      buildLayer([], { points, isMirrored: true }),
    ]);
    const topY = layers[1].marks[0].barPath?.match(/^M[\d.]+,([\d.]+)H/)?.[1];
    expect(Number(topY)).toBe(frame.yScales[1](0));
  });

  it('draws a bar for a logged 0 but not for a day without entries', () => {
    const { plot } = buildChartData(
      'time',
      { range: 'all' },
      { valuesByDate: { '2026-06-29': 0 } },
    );
    const [{ marks }] = computeSeriesLayout(plot, viewport).layers;
    expect(marks.map(mark => mark.barPath !== '')).toEqual([true, false]);
  });

  it('draws a week that the range cuts as a partial bar', () => {
    const { plot } = buildChartData(
      'time',
      { grouping: 'week', range: 'all' },
      { valuesByDate: assignRecentDates(times(9, () => 1)), settings: { weekStart: 1 } },
    );
    const [{ marks, shapes }] = computeSeriesLayout(plot, viewport).layers;
    expect(shapes).toMatchObject({ barsPath: marks[0].barPath, partialBarsPath: marks[1].barPath });
  });

  it.each([
    [0, 'Sun Mon Tue Wed Thu Fri Sat'],
    [6, 'Sat Sun Mon Tue Wed Thu Fri'],
  ])('orders weekdays from weekStart=%d', (weekStart, expectedLabels) => {
    const history = { entries: [{ value1: 1 }], settings: { weekStart } };
    const { plot } = buildChartData('cycle', { type: 'days' }, history);
    const { frame } = computeSeriesLayout(plot, viewport);
    expect(listTexts(frame.xLabels).join(' ')).toBe(expectedLabels);
  });

  it('truncates a category label that is wider than its slot', () => {
    const xAxis = { type: 'category' as const, labels: ['Days with a very long name', 'Other'] };
    const { frame } = computeLayout([buildLayer([1, 2])], { xAxis });
    expect(listTexts(frame.xLabels)).toEqual([expect.stringMatching(/^Days with.*…$/), 'Other']);
  });

  describe.each(['line', 'bar'] as const)('with 20,000 points as a %s', mark => {
    const values = times(20000, index => 100 + (index % 7));
    values[4321] = 900;
    values[17001] = -300;

    it('draws fewer than two marks for each point of width', () => {
      const { layers } = computeLayout([buildLayer(values, { mark })]);
      expect(layers[0].marks.length).toBeLessThan(2 * viewport.width);
    });

    it('keeps the peaks', () => {
      const { layers } = computeLayout([buildLayer(values, { mark })]);
      const drawnValues = listValues(layers[0].marks.map(({ point }) => point));
      expect(drawnValues).toEqual(expect.arrayContaining([900, -300]));
    });
  });
});

describe('findNearestSeriesPoint', () => {
  it.each([
    [-50, 10],
    [130, 20],
    [900, 30],
  ])('at x=%d returns the point with value %d', (x, expectedValue) => {
    const layout = computeLayout([buildLayer([10, 20, 30])]);
    expect(findNearestSeriesPoint(layout, x)?.value).toBe(expectedValue);
  });
});
