import findLastIndex from 'lodash/findLastIndex';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { getMeasurement } from '../../models/measurement';
import type { Metric } from '../../models/metric';
import { mapInSteps, type Steps } from '../../utils/steps';
import { countDays, type DayRange } from '../day';
import { findTrackingStartDay, type MetricHistory } from '../history';
import { computeDailyValues, type DailyValues } from '../totals';

/** A metric as one number a day: its amount, or 1 on the days when it occurred and otherwise 0. */
export interface Variable {
  metric: Metric;
  type: 'amount' | 'occurrence';
  values: DailyValues;
}

interface DailyLog {
  metric: Metric;
  values: DailyValues;
  /** The indices of the tracking start and of the last entry. */
  firstIndex: number;
  lastIndex: number;
  loggedDayCount: number;
  hasVaryingAmount: boolean;
}

/** With entries on this share of the active days, an empty day is unlogged rather than zero. */
const MIN_AMOUNT_COVERAGE = 2 / 3;
const MAX_INACTIVE_DAY_PROBABILITY = 0.25;

function readDailyLog(history: MetricHistory, range: DayRange): DailyLog {
  const { metric } = history;
  const values = computeDailyValues(history, range);
  const loggedValues = values.filter(value => value !== undefined);
  return {
    metric,
    values,
    firstIndex: Math.max(0, findTrackingStartDay(history) - range.firstDay),
    lastIndex: findLastIndex(values, value => value !== undefined),
    loggedDayCount: loggedValues.length,
    hasVaryingAmount: metric.kind !== 'boolean' && new Set(loggedValues).size > 1,
  };
}

function isAmount(log: DailyLog, isActiveByDay: boolean[]): boolean {
  const activeDayCount = isActiveByDay
    .slice(log.firstIndex, log.lastIndex + 1)
    .filter(Boolean).length;
  const isLoggedDaily = log.loggedDayCount >= activeDayCount * MIN_AMOUNT_COVERAGE;
  return getMeasurement(log.metric).aggregate === 'avg' || (isLoggedDaily && log.hasVaryingAmount);
}

/**
 * Returns the probability that a day is inactive although the user logged all that occurred. The
 * two most frequent occurrences are left out: dropping the days on which only those two are absent
 * would create a negative correlation between them.
 */
function estimateInactiveDayProbability(
  amountLogs: DailyLog[],
  occurrenceLogs: DailyLog[],
): number {
  const firstIndex = Math.min(...[...amountLogs, ...occurrenceLogs].map(log => log.firstIndex));
  return [...amountLogs, ...sortBy(occurrenceLogs, 'loggedDayCount').slice(0, -2)].reduce(
    (probability, { values, loggedDayCount }) =>
      probability * (1 - loggedDayCount / (values.length - firstIndex)),
    1,
  );
}

/** A day is active when any metric has an entry on it. */
export function* buildVariables(histories: MetricHistory[], range: DayRange): Steps<Variable[]> {
  const logs = yield* mapInSteps(histories, history => readDailyLog(history, range));
  const isActiveByDay = times(countDays(range), index =>
    logs.some(log => log.values[index] !== undefined),
  );
  const [amountLogs, occurrenceLogs] = partition(logs, log => isAmount(log, isActiveByDay));
  const keepsInactiveDays =
    estimateInactiveDayProbability(amountLogs, occurrenceLogs) > MAX_INACTIVE_DAY_PROBABILITY;

  function buildOccurrence({ metric, values, firstIndex, lastIndex }: DailyLog): Variable {
    const occurrences = values.map((value, index) => {
      const isTracked = index >= firstIndex && index <= lastIndex;
      const isKnown = isTracked && (keepsInactiveDays || isActiveByDay[index]);
      return isKnown ? Number(Boolean(value)) : undefined;
    });
    return { metric, type: 'occurrence', values: occurrences };
  }

  const occurrences = yield* mapInSteps(occurrenceLogs, buildOccurrence);
  const amounts = amountLogs.map(
    ({ metric, values }): Variable => ({ metric, type: 'amount', values }),
  );
  return [...occurrences, ...amounts];
}
