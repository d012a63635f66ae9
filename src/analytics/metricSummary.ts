import type { Period } from '../models/metric';
import { computeGoalProgress, type GoalProgress } from './goals';
import { getEntryOverview, type EntryOverview, type MetricHistory } from './history';
import { getRecentRange } from './ranges';
import { computeCurrentStreak, getStreakPeriod } from './streaks';
import { computeDailyValues, type DailyValues } from './totals';

const SPARKLINE_DAY_COUNT = 14;

/** The data of a home screen card. */
export interface MetricSummary extends EntryOverview {
  currentStreak: number;
  streakPeriod: Period;
  /** One value for each day, ending today; undefined for a day without entries. */
  sparklineValues: DailyValues;
  goalProgress?: GoalProgress;
}

export function computeMetricSummary(history: MetricHistory): MetricSummary {
  const sparklineRange = getRecentRange(history.calendar, SPARKLINE_DAY_COUNT);
  return {
    ...getEntryOverview(history),
    currentStreak: computeCurrentStreak(history),
    streakPeriod: getStreakPeriod(history.metric),
    sparklineValues: computeDailyValues(history, sparklineRange),
    goalProgress: computeGoalProgress(history),
  };
}
