import { max, min } from 'd3-array';
import { getMeasurement } from '../models/measurement';
import { getGoal, type Metric, type Period } from '../models/metric';
import type { DayIndex, DayRange } from './day';
import { findTrackingStartDay, type MetricHistory } from './history';
import { satisfiesGoal } from './goals';
import { getPeriodRange } from './periods';
import { aggregateTotal, groupByPeriod } from './totals';

/** Consecutive completed periods. lastDay is never after today. */
export interface StreakRun extends DayRange {
  periodCount: number;
}

export interface Streaks {
  /** The unit of every streak length. */
  period: Period;
  currentStreak: number;
  longestStreak?: number;
  shortestStreak?: number;
  /** Oldest first. The last run is the current one when currentStreak is above 0. */
  runs: StreakRun[];
}

const INITIAL_WINDOW_DAYS = 32;

export function getStreakPeriod(metric: Metric): Period {
  return getGoal(metric)?.period ?? 'day';
}

/** A period is completed when it satisfies the goal or, without a goal, has an entry. */
function listRuns(history: MetricHistory, range: DayRange): StreakRun[] {
  const goal = getGoal(history.metric);
  const { aggregate } = getMeasurement(history.metric);
  const runs: StreakRun[] = [];
  let openRun: StreakRun | undefined;

  groupByPeriod(history, getStreakPeriod(history.metric), { range }).forEach(total => {
    const isCompleted = goal
      ? satisfiesGoal(aggregateTotal(total, aggregate), goal)
      : total.entryCount > 0;
    if (!isCompleted) {
      openRun = undefined;
      return;
    }
    if (!openRun) {
      openRun = { firstDay: total.firstDay, lastDay: total.firstDay, periodCount: 0 };
      runs.push(openRun);
    }
    openRun.lastDay = Math.min(total.lastDay, range.lastDay);
    openRun.periodCount++;
  });
  return runs;
}

/** Reads backwards in doubling windows, so that the cost follows the run and not the history. */
function measureRunEndingOn(history: MetricHistory, endDay: DayIndex): number {
  const period = getStreakPeriod(history.metric);
  const trackingStartDay = findTrackingStartDay(history);
  let periodCount = 0;
  let lastDay = endDay;

  for (let windowDays = INITIAL_WINDOW_DAYS; lastDay >= trackingStartDay; windowDays *= 2) {
    const earliestDay = Math.max(trackingStartDay, lastDay - windowDays);
    const { firstDay } = getPeriodRange(history.calendar, period, earliestDay);
    const run = listRuns(history, { firstDay, lastDay }).pop();
    if (run?.lastDay !== lastDay) {
      break;
    }
    periodCount += run.periodCount;
    if (run.firstDay > firstDay) {
      break;
    }
    lastDay = firstDay - 1;
  }
  return periodCount;
}

/** The streak ends in the open period once that is completed, otherwise in the period before. */
export function computeCurrentStreak(history: MetricHistory): number {
  const { metric, calendar } = history;
  const { firstDay } = getPeriodRange(calendar, getStreakPeriod(metric), calendar.today);
  const isOpenPeriodCompleted = listRuns(history, { firstDay, lastDay: calendar.today }).length > 0;
  return measureRunEndingOn(history, firstDay - 1) + (isOpenPeriodCompleted ? 1 : 0);
}

export function computeStreaks(history: MetricHistory): Streaks {
  const firstDay = findTrackingStartDay(history);
  const runs = listRuns(history, { firstDay, lastDay: history.calendar.today });
  return {
    period: getStreakPeriod(history.metric),
    currentStreak: computeCurrentStreak(history),
    longestStreak: max(runs, run => run.periodCount),
    shortestStreak: min(runs, run => run.periodCount),
    runs,
  };
}
