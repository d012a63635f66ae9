import { getEntryDay } from '../../../analytics/calendar';
import type { DayIndex } from '../../../analytics/day';
import { satisfiesGoal } from '../../../analytics/goals';
import { getEntryOverview, type MetricHistory } from '../../../analytics/history';
import { getPeriodRange } from '../../../analytics/periods';
import { aggregateTotal, groupByPeriod, type Total } from '../../../analytics/totals';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import { joinValueParts, roundAverage } from '../../../i18n/valueFormatter';
import type { Entry } from '../../../models/entry';
import { getMeasurement, isCountKind, type Measurement } from '../../../models/measurement';
import { getGoal, type Goal, type Metric } from '../../../models/metric';

export interface ValueHint {
  text: string;
  isGoalMet?: boolean;
  /** The period's total divided by the goal. Undefined for an average. */
  goalFraction?: number;
}

function getHintType(
  goal: Goal,
  { kind, aggregate }: Measurement,
  previousTotal: Total,
  periodValue: number,
) {
  const isSatisfied = satisfiesGoal(periodValue, goal);
  const isOnlyEntry = previousTotal.entryCount === 0;
  if (aggregate === 'avg' && !isOnlyEntry) {
    return 'average';
  }
  if (aggregate === 'avg') {
    return isSatisfied ? 'met' : (`missed.${goal.direction}` as const);
  }
  if (periodValue === previousTotal.sum) {
    return 'unchanged';
  }
  if (goal.direction === 'atMost') {
    return isSatisfied ? 'total' : 'exceeded';
  }
  if (isSatisfied && isCountKind(kind)) {
    return satisfiesGoal(previousTotal.sum, goal) ? 'countAlreadyMet' : 'countMet';
  }
  return isSatisfied && isOnlyEntry ? 'met' : 'total';
}

/**
 * Describes the goal period that contains day after value is added. history must not contain the
 * edited entry. Returns undefined without a goal, for a total whose goal is 0, and for an average
 * without value.
 */
export function buildGoalHint(
  history: MetricHistory,
  day: DayIndex,
  value: number | undefined,
  { formatAmount, formatAmountParts }: Formatter,
): ValueHint | undefined {
  const { metric, calendar } = history;
  const goal = getGoal(metric);
  const measurement = getMeasurement(metric);
  const isSum = measurement.aggregate === 'sum';
  if (!goal || (isSum ? goal.value === 0 : value === undefined)) {
    return undefined;
  }

  const range = getPeriodRange(calendar, goal.period, day);
  const [previousTotal] = groupByPeriod(history, goal.period, { range });
  const total = { sum: previousTotal.sum + (value ?? 0), entryCount: previousTotal.entryCount + 1 };
  const periodValue = aggregateTotal(total, measurement.aggregate) ?? 0;

  const isCurrentPeriod = range.firstDay <= calendar.today && calendar.today <= range.lastDay;
  const shownValue = isSum ? periodValue : roundAverage(periodValue, measurement.unit);
  const amount = formatAmount(goal.value, measurement);
  const textOptions = {
    amount,
    overrun: formatAmount(periodValue - goal.value, measurement),
    figure: formatAmountParts(shownValue, measurement).figure,
    target: i18n.t(`entryEditor.goal.target.${goal.direction}`, { amount }),
    period: isCurrentPeriod
      ? i18n.t(`common.currentPeriod.${goal.period}`)
      : i18n.t(`entryEditor.goal.otherPeriod.${goal.period}`),
  };
  const hintType = getHintType(goal, measurement, previousTotal, periodValue);
  return {
    text: i18n.t(`entryEditor.goal.hint.${hintType}`, textOptions),
    // A total below an atMost goal is only on track, because later entries can exceed the goal.
    isGoalMet: satisfiesGoal(periodValue, goal) && !(isSum && goal.direction === 'atMost'),
    goalFraction: isSum && goal.value > 0 ? periodValue / goal.value : undefined,
  };
}

export function buildSavedValueHint(entry: Entry, metric: Metric, formatter: Formatter): ValueHint {
  const value = joinValueParts(formatter.formatEntryParts(entry, metric));
  return { text: metric.kind === 'event' ? value : i18n.t('entryEditor.savedValue', { value }) };
}

export function buildLastEntryHint(history: MetricHistory, formatter: Formatter): ValueHint {
  const { metric, calendar } = history;
  const { lastEntry } = getEntryOverview(history);
  if (!lastEntry) {
    return { text: i18n.t('entryEditor.noEntries') };
  }
  const day = getEntryDay(calendar, lastEntry, metric.dayAttribution);
  return {
    text: i18n.t(metric.kind === 'event' ? 'entryEditor.lastEvent' : 'entryEditor.lastEntry', {
      day: formatter.formatRelativeDay(day, calendar.today),
      time: formatter.formatTime(lastEntry.timestamp),
      value: joinValueParts(formatter.formatEntryParts(lastEntry, metric)),
    }),
  };
}
