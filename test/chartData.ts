import { resolveChartOptions } from '../src/analytics/charts/availability';
import { computeChartData, type ChartData } from '../src/analytics/charts/chartData';
import type { Viewport } from '../src/analytics/charts/layout/viewport';
import { formatDateKey, parseDateKey } from '../src/analytics/day';
import { createAxisFormatter } from '../src/components/charts/text/axisFormatter';
import { createFormatter } from '../src/i18n/formatter';
import { DEFAULT_CHART_OPTIONS, type ChartOptions } from '../src/models/chartConfig';
import { TEST_NOW } from './builders';
import { buildHistory } from './history';
import { BRITISH_LOCALE } from './locales';

export type HistoryOptions = NonNullable<Parameters<typeof buildHistory>[0]>;

/** Assigns values to consecutive dates that end on the date of TEST_NOW. */
export function assignRecentDates(values: number[]): Record<string, number> {
  const firstDay = parseDateKey(TEST_NOW.slice(0, 10)) - values.length + 1;
  return Object.fromEntries(values.map((value, index) => [formatDateKey(firstDay + index), value]));
}

export function buildChart(overrides: Partial<ChartOptions>, historyOptions: HistoryOptions) {
  const history = buildHistory(historyOptions);
  const { metric, calendar } = history;
  const options = resolveChartOptions(metric, { ...DEFAULT_CHART_OPTIONS, ...overrides });
  const context = { metric, calendar, options, formatter: createFormatter(BRITISH_LOCALE) };
  return { context, data: computeChartData(history, options) };
}

export function narrowChartData<Type extends ChartData['type']>(data: ChartData, type: Type) {
  if (data.type !== type) {
    throw new Error(`Expected chart data of type=${type}, received type=${data.type}`);
  }
  return data as Extract<ChartData, { type: Type }>;
}

export function buildChartData<Type extends ChartData['type']>(
  expectedType: Type,
  overrides: Partial<ChartOptions>,
  historyOptions: HistoryOptions,
) {
  return narrowChartData(buildChart(overrides, historyOptions).data, expectedType);
}

/** The default width is that of a plot on a screen of 320 points. */
export function buildViewport({ width = 278, locale = BRITISH_LOCALE } = {}): Viewport {
  const formatter = createAxisFormatter(createFormatter(locale));
  return { width, height: 172, fontSize: 12, formatter };
}

export function listValues(points: { value: number }[]): number[] {
  return points.map(point => point.value);
}

export function listTexts(labels: { text: string }[]): string[] {
  return labels.map(label => label.text);
}
