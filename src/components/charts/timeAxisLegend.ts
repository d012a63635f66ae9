import type { SeriesPlotModel } from '../../analytics/charts/plotModel';
import { i18n } from '../../i18n/i18n';
import { applyOpacity } from '../../theme';
import type { LegendItem } from './ChartLegend';
import { PARTIAL_BAR_OPACITY } from './palette';
import type { ChartContext } from './text/chartContext';
import { formatStartDate } from './text/pointText';

/** Explains the marks of partial periods, and a tracking start within the range. */
export function listTimeAxisLegendItems(
  context: ChartContext,
  { xAxis, layers }: SeriesPlotModel,
  color: string,
): LegendItem[] {
  if (xAxis.type !== 'time') {
    return [];
  }
  const { period, range, trackingStartDay = range.firstDay } = xAxis;
  const items: LegendItem[] = [];
  if (period && layers.some(layer => layer.points.some(point => point.isPartial))) {
    const label = i18n.t('charts.legend.partial', {
      period: i18n.t(`charts.groupUnit.${period}_one`),
    });
    items.push(
      layers[0].mark === 'bar'
        ? { label, color: applyOpacity(color, PARTIAL_BAR_OPACITY) }
        : { label, color, symbol: 'outline' },
    );
  }
  if (trackingStartDay > range.firstDay) {
    const date = formatStartDate(context, trackingStartDay);
    items.push({ label: i18n.t('charts.legend.trackingStart', { date }) });
  }
  return items;
}
