import { formatChartTitle } from '../../../src/components/charts/text/chartTitle';
import {
  buildCycleChartText,
  formatUnevenWeekdays,
} from '../../../src/components/charts/text/cycleChartText';
import { buildHeatmapText } from '../../../src/components/charts/text/heatmapText';
import { buildHistogramText } from '../../../src/components/charts/text/histogramText';
import { buildPieText } from '../../../src/components/charts/text/pieText';
import { buildScatterText } from '../../../src/components/charts/text/scatterText';
import { buildTimeChartText } from '../../../src/components/charts/text/timeChartText';
import { joinValueParts } from '../../../src/i18n/valueFormatter';
import type { ChartOptions } from '../../../src/models/chartConfig';
import type { Metric } from '../../../src/models/metric';
import {
  assignRecentDates,
  buildChart,
  narrowChartData,
  type HistoryOptions,
} from '../../../test/chartData';

function buildText(options: Partial<ChartOptions>, history: HistoryOptions) {
  const { context, data } = buildChart(options, history);
  switch (data.type) {
    case 'time':
      return buildTimeChartText(context, data);
    case 'cycle':
      return buildCycleChartText(context, data);
    case 'histogram':
      return buildHistogramText(context, data);
    case 'pie':
      return buildPieText(context, data);
    case 'heatmap':
      return buildHeatmapText(context, data);
    case 'scatter':
      return buildScatterText(context, data);
    case 'empty':
      throw new Error(`The chart is empty: reason=${data.reason}`);
  }
}

const WATER = { unit: 'ml' };
const WEIGHT = { unit: 'kg', aggregate: 'avg' } as const;

describe('chart title', () => {
  it.each<[Partial<ChartOptions>, Partial<Metric>, string]>([
    [{}, {}, 'Daily total · 30 days'],
    [{ grouping: 'week', aggregate: 'avg', range: '1y' }, {}, 'Weekly average · 1 year'],
    [{ type: 'days' }, { kind: 'event' }, 'Count by weekday · 30 days'],
    [{ type: 'hourFrequency' }, {}, 'Entries by hour · 30 days'],
    [{ type: 'heatmap', filters: { min: 1 } }, {}, 'Calendar · 30 days · Filtered'],
    [{ valueField: 2 }, { value2Kind: 'number', value2Name: 'Fat' }, 'Fat · Daily total · 30 days'],
    [{ range: { from: '2026-05-01', to: '2026-05-20' } }, {}, 'Daily total · 1 May – 20 May 2026'],
  ])('of %j for metric %j is "%s"', (options, metric, expectedTitle) => {
    expect(formatChartTitle(buildChart(options, { metric }).context)).toBe(expectedTitle);
  });
});

describe('chart headline', () => {
  it.each<[string, Partial<ChartOptions>, Partial<Metric>, number[]]>([
    ['200 ml a day on average', {}, WATER, [100, 300]],
    ['400 ml in total', { accumulate: true }, WATER, [100, 300]],
    ['+200 ml a day on average', { difference: true }, WATER, [100, 300]],
    ['78.4 kg · down 2.1 since 29 Jun', { type: 'line', aggregate: 'avg' }, WEIGHT, [80.5, 78.4]],
    ['172.6 kg on average', { aggregate: 'avg' }, WEIGHT, [172.6]],
    ['3 times in total', {}, { kind: 'boolean' }, [1, 1, 0, 1]],
    ['3.5 / 5 on average', { type: 'line', aggregate: 'avg' }, { kind: 'rating' }, [3, 4]],
    ['75% Yes on average', { grouping: 'none' }, { kind: 'boolean' }, [1, 1, 0, 1]],
    ['Monday highest total', { type: 'days' }, WATER, [300, 100]],
    ['Tuesday highest total', { type: 'days' }, WATER, [-300, -100]],
    ['1,000T ml a day on average', {}, WATER, [1e15]],
    ['-50 to -40 ml most often', { type: 'histogram' }, WATER, [-50, -45, 50]],
    ['2 ml most often', { type: 'histogram' }, WATER, [2, 2, 3]],
    ['Monday most entries (tied)', { type: 'dayFrequency' }, WATER, [300, 100]],
    ['100–120 ml most often', { type: 'histogram' }, WATER, [100, 110, 300]],
    ['100–120 $ most often', { type: 'histogram' }, { unit: '$' }, [100, 110, 300]],
    ['4 / 5 most often', { type: 'pie', grouping: 'none' }, { kind: 'rating' }, [4, 2, 4]],
    ['2 days with entries', { type: 'heatmap' }, WATER, [0, 100]],
    ['1 day with a Yes', { type: 'heatmap' }, { kind: 'boolean' }, [0, 1]],
  ])('is "%s" for %j', (expectedHeadline, options, metric, values) => {
    const { headline } = buildText(options, { metric, valuesByDate: assignRecentDates(values) });
    expect(joinValueParts(headline)).toBe(expectedHeadline);
  });

  it('omits a partial week from an average of weekly totals', () => {
    const valuesByDate = { '2026-06-22': 700, '2026-06-29': 100 };
    const { headline } = buildText({ grouping: 'week' }, { metric: WATER, valuesByDate });
    expect(joinValueParts(headline)).toBe('700 ml in an average full week');
  });

  it('states the total while no month has been tracked in full', () => {
    const valuesByDate = { '2026-05-30': 700, '2026-06-02': 100 };
    const history = { metric: WATER, valuesByDate, now: '2026-06-03T10:00:00.000Z' };
    const { headline } = buildText({ grouping: 'month', range: '1y' }, history);
    expect(joinValueParts(headline)).toBe('800 ml in total');
  });

  it('does not state a change per day when the points are days apart', () => {
    const valuesByDate = { '2026-06-10': 80, '2026-06-30': 78 };
    const options = { aggregate: 'avg', difference: true } as const;
    const { headline } = buildText(options, { metric: WEIGHT, valuesByDate });
    expect(joinValueParts(headline)).toBe('-2 kg on average');
  });
});

describe('formatUnevenWeekdays', () => {
  it.each<[Partial<ChartOptions>, string | undefined]>([
    [{ range: '30d' }, 'This range has Mon–Tue 5 times, other days 4'],
    [{ range: '7d' }, undefined],
    [{ range: '1y' }, undefined],
    [{ range: '30d', aggregate: 'avg' }, undefined],
  ])('of a days chart with %j returns %s', (options, expectedNote) => {
    const valuesByDate = { '2025-01-01': 1, '2026-06-30': 1 };
    const { context, data } = buildChart({ type: 'days', ...options }, { valuesByDate });
    expect(formatUnevenWeekdays(context, narrowChartData(data, 'cycle'))).toBe(expectedNote);
  });
});

describe('spoken summary', () => {
  it('names the lowest and highest of many values', () => {
    const valuesByDate = assignRecentDates([5, 1, 5, 5, 5, 5, 9, 5, 5]);
    expect(buildText({}, { metric: WATER, valuesByDate }).summary).toBe(
      'Bar chart of 9 values. Lowest: Tue 23 Jun: 1 ml. Highest: Sun 28 Jun: 9 ml.',
    );
  });

  it('lists the slices of a pie with their shares', () => {
    const history = { metric: WATER, valuesByDate: assignRecentDates([300, 100]) };
    expect(buildText({ type: 'pie', grouping: 'weekday' }, history).summary).toBe(
      'Pie chart. Monday: 300 ml · 75%; Tuesday: 100 ml · 25%.',
    );
  });

  it('names both extents of a parameter-value chart', () => {
    const metric = { ...WATER, value2Kind: 'number', value2Name: 'Sips' } as const;
    const entries = [
      { value1: 100, value2: 4 },
      { value1: 300, value2: 9 },
    ];
    expect(buildText({ type: 'paramValue' }, { metric, entries }).summary).toBe(
      'X–Y chart of 2 entries. Water: 100–300 ml. Sips: 4–9.',
    );
  });
});
