import type { HistogramData, HistogramPoint } from '../../../analytics/charts/histogram';
import { i18n } from '../../../i18n/i18n';
import { joinValueParts } from '../../../i18n/valueFormatter';
import type { ChartContext, ChartText, Readout } from './chartContext';
import { formatSeriesName } from './chartTitle';
import { appendCaption, formatIntervalParts } from './quantityText';
import { findPeak, formatSummary } from './summaryText';

/** Returns text such as "Number of days by daily total". */
export function formatHistogramLabel(context: ChartContext): string {
  return i18n.t('charts.legend.histogram', {
    unit: i18n.t(`charts.groupUnit.${context.options.grouping}_other`),
    series: formatSeriesName(context),
  });
}

export function buildHistogramText(
  context: ChartContext,
  { plot, quantity }: HistogramData,
): ChartText<HistogramPoint> {
  const { formatter, options } = context;
  const { points } = plot.layers[0];

  function formatReadout({ bin }: HistogramPoint): Readout {
    return {
      title: joinValueParts(formatIntervalParts(formatter, bin, quantity)),
      headline: {
        figure: formatter.formatNumber(bin.count),
        unit: i18n.t(`charts.groupUnit.${options.grouping}`, { count: bin.count }),
      },
    };
  }

  const peak = findPeak(points, i18n.t('charts.headline.mostOften'));
  return {
    headline: appendCaption(formatIntervalParts(formatter, peak.item.bin, quantity), peak.caption),
    summary: formatSummary(context, points, formatReadout),
    formatReadout,
  };
}
