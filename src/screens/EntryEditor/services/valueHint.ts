import { getEntryDay } from '../../../analytics/calendar';
import type { DayIndex } from '../../../analytics/day';
import { satisfiesGoal } from '../../../analytics/goals';
import { getEntryOverview, type MetricHistory } from '../../../analytics/history';
import { getPeriodRange } from '../../../analytics/periods';
import { aggregateTotal, groupByPeriod } from '../../../analytics/totals';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import { joinValueParts, roundAverage } from '../../../i18n/valueFormatter';
import { getMeasurement } from '../../../models/measurement';
import { getGoal } from '../../../models/metric';

export interface ValueHint {
  text: string;
  isGoalMet?: boolean;
  /** The period's total divided by the goal. Undefined for an average. */
  goalFraction?: number;
}

/**
 * Describes the goal period that contains day after value is added. history must not contain the
 * edited entry. Returns undefined without a goal, and for an average without value.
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
  if (!goal || (!isSum && value === undefined)) {
    return undefined;
  }

  const range = getPeriodRange(calendar, goal.period, day);
  const [{ sum, entryCount }] = groupByPeriod(history, goal.period, { range });
  const total = { sum: sum + (value ?? 0), entryCount: entryCount + 1 };
  const periodValue = aggregateTotal(total, measurement.aggregate) ?? 0;
  const goalFraction = isSum && goal.value > 0 ? periodValue / goal.value : undefined;

  const isCurrentPeriod = range.firstDay <= calendar.today && calendar.today <= range.lastDay;
  const shownValue = isSum || entryCount === 0 ? periodValue : roundAverage(periodValue);
  const amount = formatAmount(goal.value, measurement);
  const textOptions = {
    amount,
    figure: formatAmountParts(shownValue, measurement).figure,
    target: i18n.t(`entryEditor.goal.target.${goal.direction}`, { amount }),
    period: isCurrentPeriod
      ? i18n.t(`common.currentPeriod.${goal.period}`)
      : i18n.t(`entryEditor.goal.otherPeriod.${goal.period}`),
  };
  if (isSum && !value) {
    return { text: i18n.t('entryEditor.goal.current', textOptions), goalFraction };
  }

  // A total below an atMost goal is only on track, because later entries can exceed the goal.
  const isGoalMet = satisfiesGoal(periodValue, goal) && !(isSum && goal.direction === 'atMost');
  const isCount = metric.kind === 'boolean' || metric.kind === 'event';
  const text =
    isGoalMet && entryCount === 0
      ? i18n.t(isCount ? 'entryEditor.goal.countMet' : 'entryEditor.goal.met', textOptions)
      : i18n.t(`entryEditor.goal.projected.${measurement.aggregate}`, textOptions);
  return { text, isGoalMet, goalFraction };
}

export function buildLastEntryHint(history: MetricHistory, formatter: Formatter): ValueHint {
  const { metric, calendar } = history;
  const { lastEntry } = getEntryOverview(history);
  if (!lastEntry) {
    return { text: i18n.t('entryEditor.firstEntry') };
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
