import clamp from 'lodash/clamp';
import { getMeasurement } from '../models/measurement';
import { getGoal, type Goal } from '../models/metric';
import type { DayRange } from './day';
import type { MetricHistory } from './history';
import { getPeriodRange } from './periods';
import { isNearlyEqual } from './tolerance';
import { aggregateTotal, groupByPeriod } from './totals';

/**
 * An atLeast goal is 'pending' or 'met'. An atMost goal is 'onTrack' or 'exceeded', or 'pending'
 * while an averaged metric has no entry in the period.
 */
export type GoalStatus = 'pending' | 'met' | 'onTrack' | 'exceeded';

export interface GoalProgress {
  goal: Goal;
  /** The whole period that contains today. */
  periodRange: DayRange;
  /** Undefined while an averaged metric has no entry in the period. */
  value?: number;
  status: GoalStatus;
  /** True for 'met' and 'onTrack'. */
  isSatisfied: boolean;
  /** The filled share of a progress bar, 0 to 1. */
  fraction: number;
  /** value - goal.value when status is 'exceeded', otherwise 0. */
  overrun: number;
}

export function satisfiesGoal(value: number | undefined, goal: Goal): boolean {
  if (value === undefined) {
    return false;
  }
  const isWithinGoal = goal.direction === 'atLeast' ? value >= goal.value : value <= goal.value;
  return isWithinGoal || isNearlyEqual(value, goal.value);
}

function getGoalStatus(value: number | undefined, goal: Goal): GoalStatus {
  if (satisfiesGoal(value, goal)) {
    return goal.direction === 'atLeast' ? 'met' : 'onTrack';
  }
  return goal.direction === 'atLeast' || value === undefined ? 'pending' : 'exceeded';
}

function computeFraction(value: number, goal: Goal, status: GoalStatus): number {
  if (status === 'met' || status === 'exceeded') {
    return 1;
  }
  return goal.value > 0 ? clamp(value / goal.value, 0, 1) : 0;
}

/** Returns undefined when the metric has no goal. */
export function computeGoalProgress(history: MetricHistory): GoalProgress | undefined {
  const { metric, calendar } = history;
  const goal = getGoal(metric);
  if (!goal) {
    return undefined;
  }
  const periodRange = getPeriodRange(calendar, goal.period, calendar.today);
  const range = { firstDay: periodRange.firstDay, lastDay: calendar.today };
  const [total] = groupByPeriod(history, goal.period, { range });
  const value = aggregateTotal(total, getMeasurement(metric).aggregate);
  const status = getGoalStatus(value, goal);
  return {
    goal,
    periodRange,
    value,
    status,
    isSatisfied: satisfiesGoal(value, goal),
    fraction: computeFraction(value ?? 0, goal, status),
    overrun: status === 'exceeded' ? (value ?? 0) - goal.value : 0,
  };
}
