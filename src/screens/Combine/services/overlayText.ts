import meanBy from 'lodash/meanBy';
import type { SeriesPlotModel } from '../../../analytics/charts/plotModel';
import type { SeriesPoint } from '../../../analytics/seriesGrouping';
import type { ChartContext, ChartText } from '../../../components/charts/text/chartContext';
import { formatPointLabel, formatPointValue } from '../../../components/charts/text/pointText';
import { appendCaption, formatQuantityParts } from '../../../components/charts/text/quantityText';
import { formatSummary } from '../../../components/charts/text/summaryText';
import { i18n } from '../../../i18n/i18n';
import { roundAverage, type ValueParts } from '../../../i18n/valueFormatter';
import type { Metric } from '../../../models/metric';

interface OverlayText extends ChartText<SeriesPoint> {
  /** Returns the layer's value in the period of selectedPoint, or without one its average. */
  formatLayerValue(layerIndex: number, selectedPoint?: SeriesPoint): ValueParts;
}

export function buildOverlayText(
  context: ChartContext,
  { layers, scales }: SeriesPlotModel<SeriesPoint>,
  metrics: Metric[],
): OverlayText {
  const { formatter, options } = context;
  const noValue = { figure: i18n.t('common.noValue') };
  const averages = layers.map(({ points, scaleIndex }) =>
    points.length > 0
      ? formatQuantityParts(formatter, roundAverage(meanBy(points, 'value')), scales[scaleIndex])
      : noValue,
  );

  function formatLayerValue(layerIndex: number, selectedPoint?: SeriesPoint): ValueParts {
    if (!selectedPoint) {
      return averages[layerIndex];
    }
    const { points, scaleIndex } = layers[layerIndex];
    const point = points.find(({ key }) => key === selectedPoint.key);
    return point ? formatPointValue(context, point, scales[scaleIndex]) : noValue;
  }

  function formatPeriod(point: SeriesPoint): string {
    const label = formatPointLabel(context, point, options.grouping);
    return point.isPartial ? `${label} ${i18n.t('charts.readout.partial')}` : label;
  }

  function formatLayerSummary({ name }: Metric, layerIndex: number): string {
    const { points } = layers[layerIndex];
    const summary =
      points.length > 0
        ? formatSummary(context, points, point => ({
            title: formatPeriod(point),
            headline: formatLayerValue(layerIndex, point),
          }))
        : i18n.t('charts.empty.noEntries.message');
    return i18n.t('combine.overlay.layerSummary', { name, summary });
  }

  const headlineIndex = layers.findIndex(layer => layer.points.length > 0);
  const { name } = metrics[headlineIndex];
  const seriesName = i18n.t(`charts.series.${options.grouping}`, {
    measure: i18n.t('charts.measure.avg'),
  });
  return {
    headline: appendCaption(
      averages[headlineIndex],
      i18n.t('combine.overlay.average', { name, seriesName }),
    ),
    summary: metrics.map(formatLayerSummary).join(' '),
    formatReadout: point => ({
      title: formatPeriod(point),
      headline: appendCaption(formatLayerValue(headlineIndex, point), name),
    }),
    formatLayerValue,
  };
}
