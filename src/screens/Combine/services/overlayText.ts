import { computeHeadlineValue } from '../../../analytics/charts/headlineValue';
import type { SeriesPlotModel } from '../../../analytics/charts/plotModel';
import type { SeriesPoint } from '../../../analytics/seriesGrouping';
import type { ChartContext } from '../../../components/charts/text/chartContext';
import { formatPointLabel, formatPointValue } from '../../../components/charts/text/pointText';
import { appendCaption, formatHeadlineParts } from '../../../components/charts/text/quantityText';
import { formatSummary } from '../../../components/charts/text/summaryText';
import { i18n } from '../../../i18n/i18n';
import type { ValueParts } from '../../../i18n/valueFormatter';
import { getMeasurement } from '../../../models/measurement';
import type { Metric } from '../../../models/metric';

interface OverlayText {
  /** Spoken by screen readers in place of the plot. */
  summary: string;
  formatPeriod(point: SeriesPoint): string;
  /** Returns the layer's value in the period of selectedPoint, or without one its headline value. */
  formatLayerValue(layerIndex: number, selectedPoint?: SeriesPoint): ValueParts;
}

export function buildOverlayText(
  context: ChartContext,
  { layers, scales }: SeriesPlotModel<SeriesPoint>,
  metrics: Metric[],
): OverlayText {
  const { formatter, options } = context;
  const noValue = { figure: i18n.t('common.noValue') };
  const headlines = layers.map(({ points, scaleIndex }, layerIndex) => {
    if (points.length === 0) {
      return noValue;
    }
    const { aggregate } = getMeasurement(metrics[layerIndex]);
    const headline = computeHeadlineValue(points, aggregate, scales[scaleIndex]);
    const parts = formatHeadlineParts(formatter, headline, scales[scaleIndex]);
    return headline.type === 'total'
      ? appendCaption(parts, i18n.t('charts.headline.total'))
      : parts;
  });

  function formatLayerValue(layerIndex: number, selectedPoint?: SeriesPoint): ValueParts {
    if (!selectedPoint) {
      return headlines[layerIndex];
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

  return {
    summary: metrics.map(formatLayerSummary).join(' '),
    formatPeriod,
    formatLayerValue,
  };
}
