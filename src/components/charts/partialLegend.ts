import type { SeriesPlotModel } from '../../analytics/charts/plotModel';
import { i18n } from '../../i18n/i18n';
import { applyOpacity } from '../../theme';
import type { LegendItem } from './ChartLegend';
import { PARTIAL_BAR_OPACITY } from './palette';

/** Returns the item that explains the mark of a partial period, or none when plot has no such mark. */
export function listPartialLegendItems(
  { xAxis, layers }: SeriesPlotModel,
  color: string,
): LegendItem[] {
  const period = xAxis.type === 'time' ? xAxis.period : undefined;
  if (!period || !layers.some(layer => layer.points.some(point => point.isPartial))) {
    return [];
  }
  const label = i18n.t('charts.legend.partial', {
    period: i18n.t(`charts.groupUnit.${period}_one`),
  });
  return layers[0].mark === 'bar'
    ? [{ label, color: applyOpacity(color, PARTIAL_BAR_OPACITY) }]
    : [{ label, color, symbol: 'outline' }];
}
