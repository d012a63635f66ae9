import type { Bin } from '../../../analytics/charts/bins';
import type { HistogramData, HistogramPoint } from '../../../analytics/charts/histogram';
import { i18n } from '../../../i18n/i18n';
import { joinValueParts, type ValueParts } from '../../../i18n/valueFormatter';
import type { ChartContext, ChartText, Readout } from './chartContext';
import { formatSeriesName } from './chartTitle';
import { appendCaption, formatIntervalParts, formatQuantityParts } from './quantityText';
import { findPeak, formatSummary } from './summaryText';

/** Returns text such as "Number of days by daily total". */
export function formatHistogramLabel(context: ChartContext): string {
  if (context.options.grouping === 'none' && !context.options.difference) {
    return i18n.t('charts.legend.entryHistogram');
  }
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

  /** A bin that holds one whole number reads "2 times", not "2.0–2.1 times". */
  function formatBinParts({ min, max, onlyValue }: Bin): ValueParts {
    const namesValue = onlyValue !== undefined && Number.isInteger(onlyValue) && max - min <= 1;
    return namesValue
      ? formatQuantityParts(formatter, onlyValue, quantity)
      : formatIntervalParts(formatter, { min, max }, quantity);
  }

  function formatReadout({ bin }: HistogramPoint): Readout {
    return {
      title: joinValueParts(formatBinParts(bin)),
      headline: {
        figure: formatter.formatNumber(bin.count),
        unit: i18n.t(`charts.groupUnit.${options.grouping}`, { count: bin.count }),
      },
    };
  }

  const peak = findPeak(points, i18n.t('charts.headline.mostOften'));
  return {
    headline: appendCaption(formatBinParts(peak.item.bin), peak.caption),
    summary: formatSummary(context, points, formatReadout),
    formatReadout,
  };
}
