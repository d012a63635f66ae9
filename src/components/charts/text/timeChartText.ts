import type { Quantity } from '../../../analytics/charts/quantity';
import { computeHeadlineAverage, type TimeChartData } from '../../../analytics/charts/timeChart';
import { listTrackedPoints } from '../../../analytics/series';
import type { SeriesPoint } from '../../../analytics/seriesGrouping';
import { isNearlyEqual } from '../../../analytics/tolerance';
import { i18n } from '../../../i18n/i18n';
import { roundAverage, type ValueParts } from '../../../i18n/valueFormatter';
import { getMeasurement } from '../../../models/measurement';
import type { Period } from '../../../models/metric';
import type { ChartContext, ChartText, Readout } from './chartContext';
import { addSign, formatPointLabel, formatPointValue } from './pointText';
import { appendCaption, formatQuantityParts } from './quantityText';
import { formatSummary } from './summaryText';

/** A line of a level, such as weight, leads with its latest value instead of its average. */
function isLevelChart({ metric, options }: ChartContext): boolean {
  const { kind, aggregate } = getMeasurement(metric, options.valueField);
  const plotsLevels = options.grouping === 'none' || options.aggregate === 'avg';
  return options.type === 'line' && kind === 'number' && aggregate === 'avg' && plotsLevels;
}

function formatChangeCaption({ formatter }: ChartContext, { series, plot }: TimeChartData): string {
  const { points } = series;
  const change = points[points.length - 1].value - points[0].value;
  if (isNearlyEqual(change, 0)) {
    return i18n.t('charts.headline.latest');
  }
  const amount = formatQuantityParts(formatter, Math.abs(change), plot.scales[0]).figure;
  return i18n.t(change > 0 ? 'charts.headline.up' : 'charts.headline.down', { amount });
}

function formatAverageParts({ formatter }: ChartContext, average: number, quantity: Quantity) {
  // An average of true and false values is a share.
  const averageQuantity: Quantity = quantity.type === 'boolean' ? { type: 'yesShare' } : quantity;
  return formatQuantityParts(formatter, roundAverage(average, quantity.unit), averageQuantity);
}

function formatRateCaption(period: Period, omitsPartialPeriods: boolean): string {
  return omitsPartialPeriods
    ? i18n.t('charts.headline.wholePeriodAverage', {
        period: i18n.t(`charts.groupUnit.${period}_one`),
      })
    : i18n.t('charts.headline.periodAverage', { period: i18n.t(`common.perPeriod.${period}`) });
}

function formatAverage(context: ChartContext, { series, period, plot }: TimeChartData): ValueParts {
  const { aggregate } = context.options;
  const { average, omitsPartialPeriods } = computeHeadlineAverage(series, aggregate);
  const parts = formatAverageParts(context, average, plot.scales[0]);
  const caption =
    period && aggregate === 'sum'
      ? formatRateCaption(period, omitsPartialPeriods)
      : i18n.t('charts.headline.average');
  return appendCaption(addSign(context, average, parts), caption);
}

function formatHeadline(context: ChartContext, data: TimeChartData): ValueParts {
  const { points } = data.series;
  const lastValue = formatPointValue(context, points[points.length - 1], data.plot.scales[0]);
  const { accumulate, difference } = context.options;
  if (accumulate) {
    const caption = i18n.t(difference ? 'charts.headline.overallChange' : 'charts.headline.total');
    return appendCaption(lastValue, caption);
  }
  return isLevelChart(context) && !difference
    ? appendCaption(lastValue, formatChangeCaption(context, data))
    : formatAverage(context, data);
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
  const amount = formatAverageParts(context, averagePoint.value, plot.scales[0]).figure;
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
    summary: formatSummary(context, listTrackedPoints(data.series), formatReadout),
    formatReadout,
  };
}
