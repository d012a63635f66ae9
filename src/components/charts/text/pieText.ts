import type { PieData, PieSlice } from '../../../analytics/charts/pie';
import { i18n } from '../../../i18n/i18n';
import { joinValueParts, type ValueParts } from '../../../i18n/valueFormatter';
import type { ChartContext, ChartText, Readout } from './chartContext';
import { formatPointLabel } from './pointText';
import { appendCaption, formatIntervalParts, formatQuantityParts } from './quantityText';
import { findPeak, formatSummary } from './summaryText';

const MIN_PERCENT = 0.1;

export interface PieText extends ChartText<PieSlice> {
  total: ValueParts;
  /** Omits the unit, which the headline shows. */
  formatLabel(slice: PieSlice): string;
  formatShare(slice: PieSlice): string;
}

export function buildPieText(context: ChartContext, data: PieData): PieText {
  const { formatter, options } = context;

  function formatLabelParts(slice: PieSlice): ValueParts {
    switch (slice.type) {
      case 'group':
        return { figure: formatPointLabel(context, slice.point, options.grouping) };
      case 'bin':
        return formatIntervalParts(formatter, slice.bin, data.binQuantity);
      case 'other':
        return { figure: i18n.t('charts.legend.other') };
    }
  }

  function formatShare(slice: PieSlice): string {
    const percent = (slice.value / data.total) * 100;
    return percent < MIN_PERCENT
      ? `<${formatter.formatPercent(MIN_PERCENT)}`
      : formatter.formatPercent(percent);
  }

  function formatReadout(slice: PieSlice): Readout {
    const value = formatQuantityParts(formatter, slice.value, data.sliceQuantity);
    return {
      title: joinValueParts(formatLabelParts(slice)),
      headline: appendCaption(value, `· ${formatShare(slice)}`),
    };
  }

  const peak = findPeak(
    data.slices.filter(slice => slice.type !== 'other'),
    i18n.t(`charts.headline.${options.grouping === 'none' ? 'mostOften' : 'largestShare'}`),
  );
  return {
    headline: appendCaption(formatLabelParts(peak.item), peak.caption),
    summary: formatSummary(context, data.slices, formatReadout),
    total: formatQuantityParts(formatter, data.total, data.sliceQuantity),
    formatReadout,
    formatLabel: slice => formatLabelParts(slice).figure,
    formatShare,
  };
}
