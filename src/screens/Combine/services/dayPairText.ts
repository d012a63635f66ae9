import { computeExtent, type ScatterPlotModel } from '../../../analytics/charts/plotModel';
import type { DayPair } from '../../../analytics/combined/dayPairs';
import type { ChartContext, ChartText } from '../../../components/charts/text/chartContext';
import {
  appendCaption,
  formatIntervalParts,
  formatQuantity,
  formatQuantityParts,
} from '../../../components/charts/text/quantityText';
import { formatCorrelation } from '../../../components/charts/text/scatterText';
import { i18n } from '../../../i18n/i18n';
import { joinValueParts } from '../../../i18n/valueFormatter';

export function buildDayPairText(
  { formatter, calendar }: Pick<ChartContext, 'formatter' | 'calendar'>,
  plot: ScatterPlotModel<DayPair>,
  axisNames: { x: string; y: string },
): ChartText<DayPair> {
  const { points, trend, xQuantity, yQuantity } = plot;
  const dayCount = formatter.formatPeriodCount(points.length, 'day');
  const xExtent = computeExtent(points.map(point => point.x));
  const yExtent = computeExtent(points.map(point => point.y));
  return {
    headline: trend
      ? {
          figure: formatCorrelation(formatter, trend.correlation),
          unit: i18n.t('combine.dayPairs.correlation', { dayCount }),
        }
      : {
          figure: formatter.formatNumber(points.length),
          unit: i18n.t('combine.dayPairs.count', { count: points.length }),
        },
    summary: i18n.t('combine.dayPairs.summary', {
      ...axisNames,
      dayCount,
      xRange: joinValueParts(formatIntervalParts(formatter, xExtent, xQuantity)),
      yRange: joinValueParts(formatIntervalParts(formatter, yExtent, yQuantity)),
    }),
    formatReadout: ({ day, x, y }) => ({
      title: formatter.formatRelativeDay(day, calendar.today),
      headline: appendCaption(
        formatQuantityParts(formatter, y, yQuantity),
        i18n.t('charts.readout.otherMeasurement', {
          amount: formatQuantity(formatter, x, xQuantity),
          name: axisNames.x,
        }),
      ),
    }),
  };
}
