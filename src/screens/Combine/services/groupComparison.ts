import type { PlotPoint, SeriesPlotModel } from '../../../analytics/charts/plotModel';
import { getDailyQuantity } from '../../../analytics/combined/combinedChart';
import type { Correlation } from '../../../analytics/correlations/correlation';
import type { ChartText } from '../../../components/charts/text/chartContext';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import { formatVariableValue } from './correlationText';

interface GroupComparison {
  model: SeriesPlotModel;
  text: ChartText<PlotPoint>;
  groupSummaries: string[];
}

/** Builds a chart with one bar for the correlation's highGroup and one for its lowGroup. */
export function buildGroupComparison(
  correlation: Correlation,
  formatter: Formatter,
): GroupComparison {
  const { predictor, outcome, threshold, highGroup, lowGroup, pairs } = correlation;
  const labels = [
    i18n.t(`combine.patterns.highGroup.${predictor.type}`, {
      name: predictor.metric.name,
      threshold: formatVariableValue(threshold, predictor, formatter),
    }),
    i18n.t('combine.patterns.lowGroup'),
  ];
  const groups = [highGroup, lowGroup];
  const groupTexts = groups.map((group, index) => ({
    label: labels[index],
    value: formatVariableValue(group.outcomeAverage, outcome, formatter),
    dayCount: formatter.formatPeriodCount(group.dayCount, 'day'),
  }));
  const groupSummaries = groupTexts.map(texts => i18n.t('combine.patterns.groupSummary', texts));
  const points = groups.map((group, index) => ({
    start: index,
    end: index + 1,
    value: group.outcomeAverage,
  }));

  return {
    model: {
      xAxis: { type: 'category', labels },
      scales: [
        outcome.type === 'occurrence' ? { type: 'yesShare' } : getDailyQuantity(outcome.metric),
      ],
      layers: [{ points, mark: 'bar', scaleIndex: 0 }],
    },
    text: {
      headline: {
        figure: groupTexts[0].value,
        unit: i18n.t('combine.patterns.comparison', {
          low: groupTexts[1].value,
          dayCount: formatter.formatPeriodCount(pairs.length, 'day'),
        }),
      },
      summary: groupSummaries.join('. '),
      formatReadout({ start }) {
        const { label, value, dayCount } = groupTexts[start];
        return {
          title: label,
          headline: { figure: value, unit: i18n.t('combine.patterns.groupSize', { dayCount }) },
        };
      },
    },
    groupSummaries,
  };
}
