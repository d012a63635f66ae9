import { computeHeadlineValue, type HeadlineValue } from '../../../analytics/charts/headlineValue';
import type { TimeChartData } from '../../../analytics/charts/timeChart';
import type { SeriesPoint } from '../../../analytics/seriesGrouping';
import { isNearlyEqual } from '../../../analytics/tolerance';
import { i18n } from '../../../i18n/i18n';
import type { ValueParts } from '../../../i18n/valueFormatter';
import { getMeasurement } from '../../../models/measurement';
import type { Period } from '../../../models/metric';
import type { ChartContext, ChartText, Readout } from './chartContext';
import { addSign, formatPointLabel, formatPointValue, formatStartDate } from './pointText';
import {
  appendCaption,
  formatAverageParts,
  formatHeadlineParts,
  formatQuantityParts,
} from './quantityText';
import { formatSummary } from './summaryText';

/** A line of a level, such as weight, leads with its latest value instead of its average. */
function isLevelChart({ metric, options }: ChartContext): boolean {
  const { kind, aggregate } = getMeasurement(metric, options.valueField);
  const plotsLevels = options.grouping === 'none' || options.aggregate === 'avg';
  return options.type === 'line' && kind === 'number' && aggregate === 'avg' && plotsLevels;
}

function formatChangeCaption(
  context: ChartContext,
  { series, period, plot }: TimeChartData,
): string {
  const { formatter } = context;
  const { points } = series;
  const change = points[points.length - 1].value - points[0].value;
  if (isNearlyEqual(change, 0)) {
    return i18n.t('charts.headline.latest');
  }
  const amount = formatQuantityParts(formatter, Math.abs(change), plot.scales[0]).figure;
  const firstDay = points[0].key;
  const date =
    period === 'month'
      ? formatter.formatDay(firstDay, 'monthYear')
      : formatStartDate(context, firstDay);
  return i18n.t(change > 0 ? 'charts.headline.up' : 'charts.headline.down', { amount, date });
}

function formatTotalCaption({ options }: ChartContext): string {
  return i18n.t(options.difference ? 'charts.headline.overallChange' : 'charts.headline.total');
}

function formatAverageCaption({ type }: HeadlineValue, summedPeriod?: Period): string {
  if (!summedPeriod) {
    return i18n.t('charts.headline.average');
  }
  return type === 'wholePeriodAverage'
    ? i18n.t('charts.headline.wholePeriodAverage', {
        period: i18n.t(`charts.groupUnit.${summedPeriod}_one`),
      })
    : i18n.t('charts.headline.periodAverage', {
        period: i18n.t(`common.perPeriod.${summedPeriod}`),
      });
}

function formatHeadlineValue(context: ChartContext, data: TimeChartData): ValueParts {
  const { formatter, options } = context;
  const [quantity] = data.plot.scales;
  const headline = computeHeadlineValue(data.series.points, options.aggregate, quantity);
  const parts = formatHeadlineParts(formatter, headline, quantity);
  const caption =
    headline.type === 'total'
      ? formatTotalCaption(context)
      : formatAverageCaption(headline, options.aggregate === 'sum' ? data.period : undefined);
  return appendCaption(addSign(context, headline.value, parts), caption);
}

function formatHeadline(context: ChartContext, data: TimeChartData): ValueParts {
  const { points } = data.series;
  const lastValue = formatPointValue(context, points[points.length - 1], data.plot.scales[0]);
  const { accumulate, difference } = context.options;
  if (accumulate) {
    return appendCaption(lastValue, formatTotalCaption(context));
  }
  return isLevelChart(context) && !difference
    ? appendCaption(lastValue, formatChangeCaption(context, data))
    : formatHeadlineValue(context, data);
}

function formatMovingAverage(
  context: ChartContext,
  { series, plot }: TimeChartData,
  point: SeriesPoint,
): string | undefined {
  const averagePoint = plot.layers[1]?.points[series.points.indexOf(point)];
  if (!averagePoint) {
    return undefined;
  }
  const amount = formatAverageParts(context.formatter, averagePoint.value, plot.scales[0]).figure;
  return i18n.t('charts.readout.movingAverage', { amount });
}

export function buildTimeChartText(
  context: ChartContext,
  data: TimeChartData,
): ChartText<SeriesPoint> {
  function formatReadout(point: SeriesPoint): Readout {
    const captions = [
      point.isPartial ? i18n.t('charts.readout.partial') : undefined,
      formatMovingAverage(context, data, point),
    ];
    const value = formatPointValue(context, point, data.plot.scales[0]);
    return {
      title: formatPointLabel(context, point, context.options.grouping),
      headline: captions.reduce(appendCaption, value),
    };
  }

  return {
    headline: formatHeadline(context, data),
    summary: formatSummary(context, data.series.points, formatReadout),
    formatReadout,
  };
}
