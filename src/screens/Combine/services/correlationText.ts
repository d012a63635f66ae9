import type { Correlation } from '../../../analytics/correlations/correlation';
import type { Variable } from '../../../analytics/correlations/variables';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import { roundAverage } from '../../../i18n/valueFormatter';
import { getMeasurement } from '../../../models/measurement';

function getWording({ type, metric }: Variable) {
  return type === 'occurrence' ? type : getMeasurement(metric).aggregate;
}

/** Returns text such as "Mood is higher on Running days" or "More Coffee goes with less Sleep". */
export function formatCorrelationTitle({
  predictor,
  outcome,
  lagDays,
  trend,
}: Correlation): string {
  const direction = trend.slope > 0 ? 'up' : 'down';
  const timing = lagDays === 0 ? 'sameDay' : 'nextDay';
  const predictorWording = getWording(predictor);
  const outcomeWording = getWording(outcome);
  const name = outcome.metric.name;

  if (predictorWording === 'occurrence') {
    return i18n.t(`combine.patterns.occurrenceTitle.${timing}`, {
      predictor: predictor.metric.name,
      outcome: i18n.t(`combine.patterns.outcomeClause.${outcomeWording}.${direction}`, { name }),
    });
  }
  return i18n.t(`combine.patterns.amountTitle.${timing}`, {
    predictor: i18n.t(`combine.patterns.predictorPhrase.${predictorWording}`, {
      name: predictor.metric.name,
    }),
    outcome: i18n.t(`combine.patterns.outcomePhrase.${outcomeWording}.${direction}`, { name }),
  });
}

/** Formats an occurrence's share of days as a percentage, and a rating without its scale. */
export function formatVariableValue(
  value: number,
  { type, metric }: Variable,
  formatter: Formatter,
): string {
  if (type === 'occurrence') {
    return formatter.formatPercent(value * 100);
  }
  return metric.kind === 'rating'
    ? formatter.formatNumber(value, 1)
    : formatter.formatAmount(roundAverage(value, metric.unit), metric);
}

/** Returns text such as "4.2 against 3.5, over 90 days". */
export function formatCorrelationFigures(correlation: Correlation, formatter: Formatter): string {
  const { predictor, outcome, threshold, highGroup, lowGroup, pairs } = correlation;
  return i18n.t(`combine.patterns.figures.${predictor.type}`, {
    high: formatVariableValue(highGroup.outcomeAverage, outcome, formatter),
    low: formatVariableValue(lowGroup.outcomeAverage, outcome, formatter),
    predictor: predictor.metric.name,
    threshold: formatVariableValue(threshold, predictor, formatter),
    dayCount: formatter.formatPeriodCount(pairs.length, 'day'),
  });
}
