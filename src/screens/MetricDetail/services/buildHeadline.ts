import compact from 'lodash/compact';
import { getAttributedTimestamp, getTimestampDay } from '../../../analytics/calendar';
import type { GoalProgress } from '../../../analytics/goals';
import { getEntryOverview, type MetricHistory } from '../../../analytics/history';
import { appendCaption } from '../../../components/charts/text/quantityText';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import { joinValueParts, roundAverage, type ValueParts } from '../../../i18n/valueFormatter';
import { getMeasurement, type Measurement } from '../../../models/measurement';

export interface Headline extends ValueParts {
  caption?: string;
}

/** Returns undefined while an averaged metric has no entry in the goal's period. */
function formatProgress(
  { goal, value }: GoalProgress,
  measurement: Measurement,
  formatter: Formatter,
): ValueParts | undefined {
  if (value === undefined) {
    return undefined;
  }
  const period = i18n.t(`common.currentPeriod.${goal.period}`);
  if (measurement.aggregate === 'avg') {
    const average = formatter.formatAmountParts(roundAverage(value, measurement.unit), measurement);
    return appendCaption(average, i18n.t('metricDetail.summary.average', { period }));
  }
  if (goal.value <= 0) {
    return appendCaption(formatter.formatAmountParts(value, measurement), period);
  }
  if (measurement.kind === 'boolean' && goal.direction === 'atLeast' && goal.value === 1) {
    return {
      figure: i18n.t(value > 0 ? 'common.yes' : 'metricDetail.summary.notYet'),
      unit: period,
    };
  }
  return formatter.formatProgressParts(value, goal, measurement);
}

function joinCaption(...texts: (string | undefined)[]): string {
  return compact(texts).join(' · ');
}

/** Leads with the progress toward the goal or, without any, with the last entry. */
export function buildHeadline(
  history: MetricHistory,
  goalProgress: GoalProgress | undefined,
  formatter: Formatter,
): Headline {
  const { metric, calendar } = history;
  const progress = goalProgress && formatProgress(goalProgress, getMeasurement(metric), formatter);
  const { lastEntry } = getEntryOverview(history);
  if (!lastEntry) {
    return progress ?? { figure: formatter.formatEntryCount(0) };
  }

  const { secondaryText, ...lastValue } = formatter.formatEntryParts(lastEntry, metric);
  const timestamp = getAttributedTimestamp(lastEntry, metric.dayAttribution);
  const day = getTimestampDay(calendar, timestamp);
  const dayText = formatter.formatRelativeDay(day, calendar.today);
  const timeText = formatter.formatTime(timestamp);
  const timestampText = day === calendar.today ? timeText : dayText;
  const label = i18n.t('metricDetail.summary.lastEntry');

  if (metric.kind === 'event') {
    return progress
      ? { ...progress, caption: joinCaption(label, secondaryText, timestampText) }
      : { figure: dayText, unit: timeText, caption: joinCaption(label, secondaryText) };
  }
  const labelWithValue = i18n.t('metricDetail.summary.lastValue', {
    value: joinValueParts(lastValue),
  });
  return progress
    ? { ...progress, caption: joinCaption(labelWithValue, secondaryText, timestampText) }
    : { ...lastValue, caption: joinCaption(label, secondaryText, timestampText) };
}
