import { computeExtent } from '../../../analytics/charts/plotModel';
import { ENTRY_COUNT } from '../../../analytics/charts/quantity';
import type { EntryPair, ScatterData } from '../../../analytics/charts/scatter';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import { formatValue2Name, joinValueParts, type ValueParts } from '../../../i18n/valueFormatter';
import type { ChartContext, ChartText } from './chartContext';
import { formatEntryLabel } from './pointText';
import { appendCaption, formatIntervalParts, formatQuantityParts } from './quantityText';

const CORRELATION_FRACTION_DIGITS = 2;

export function formatCorrelation({ formatNumber }: Formatter, correlation: number): string {
  return formatNumber(correlation, CORRELATION_FRACTION_DIGITS, CORRELATION_FRACTION_DIGITS);
}

function formatHeadline({ formatter }: ChartContext, { plot }: ScatterData): ValueParts {
  const { trend, points } = plot;
  if (!trend) {
    return formatQuantityParts(formatter, points.length, ENTRY_COUNT);
  }
  return {
    figure: formatCorrelation(formatter, trend.correlation),
    unit: i18n.t('charts.headline.correlation', {
      entryCount: formatter.formatEntryCount(points.length),
    }),
  };
}

export function buildScatterText(context: ChartContext, data: ScatterData): ChartText<EntryPair> {
  const { metric, formatter } = context;
  const { plot } = data;

  function formatExtent(axis: 'x' | 'y'): string {
    const extent = computeExtent(plot.points.map(point => point[axis]));
    return joinValueParts(formatIntervalParts(formatter, extent, plot[`${axis}Quantity`]));
  }

  return {
    headline: formatHeadline(context, data),
    summary: i18n.t('charts.summary.scatter', {
      type: i18n.t('charts.type.paramValue'),
      entryCount: formatter.formatEntryCount(plot.points.length),
      x: metric.name,
      y: formatValue2Name(metric),
      xRange: formatExtent('x'),
      yRange: formatExtent('y'),
    }),
    formatReadout({ entry }) {
      const { secondaryText, ...value } = formatter.formatEntryParts(entry, metric);
      return {
        title: formatEntryLabel(context, entry),
        headline: appendCaption(value, secondaryText && `· ${secondaryText}`),
      };
    },
  };
}
