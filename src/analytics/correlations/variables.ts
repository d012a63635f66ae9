import findLastIndex from 'lodash/findLastIndex';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { getMeasurement } from '../../models/measurement';
import type { Metric } from '../../models/metric';
import type { DayRange } from '../day';
import { findTrackingStartDay, type MetricHistory } from '../history';
import { computeDailyValues, type DailyValues } from '../totals';

/** A metric as one number a day: its amount, or 1 on the days when it occurred and otherwise 0. */
export interface Variable {
  metric: Metric;
  type: 'amount' | 'occurrence';
  values: DailyValues;
}

export interface LoggedVariable extends Variable {
  /** The indices of the tracking start and of the last entry. */
  firstIndex: number;
  lastIndex: number;
  loggedDayCount: number;
}

/** At or above this share of days with entries, an empty day is unlogged rather than zero. */
const MIN_AMOUNT_COVERAGE = 2 / 3;
const MAX_EMPTY_DAY_PROBABILITY = 0.25;

function chooseType(metric: Metric, loggedValues: number[], dayCount: number): Variable['type'] {
  if (getMeasurement(metric).aggregate === 'avg') {
    return 'amount';
  }
  const isLoggedDaily = loggedValues.length >= dayCount * MIN_AMOUNT_COVERAGE;
  const hasVaryingAmount = metric.kind !== 'boolean' && new Set(loggedValues).size > 1;
  return isLoggedDaily && hasVaryingAmount ? 'amount' : 'occurrence';
}

export function readLoggedVariable(history: MetricHistory, range: DayRange): LoggedVariable {
  const { metric } = history;
  const values = computeDailyValues(history, range);
  const loggedValues = values.filter(value => value !== undefined);
  const firstIndex = Math.max(0, findTrackingStartDay(history) - range.firstDay);
  const lastIndex = findLastIndex(values, value => value !== undefined);
  const type = chooseType(metric, loggedValues, lastIndex - firstIndex + 1);
  return { metric, type, values, firstIndex, lastIndex, loggedDayCount: loggedValues.length };
}

/**
 * Returns the probability that a day has no entry although the user logged all that occurred. The
 * two most frequent occurrences are left out: dropping the days on which only those two are absent
 * would create a negative correlation between them.
 */
function estimateEmptyDayProbability(variables: LoggedVariable[]): number {
  const firstIndex = Math.min(...variables.map(variable => variable.firstIndex));
  const [amounts, occurrences] = partition(variables, { type: 'amount' });
  return [...amounts, ...sortBy(occurrences, 'loggedDayCount').slice(0, -2)].reduce(
    (probability, { values, loggedDayCount }) =>
      probability * (1 - loggedDayCount / (values.length - firstIndex)),
    1,
  );
}

/** Fills in the zeros of each occurrence variable, from its tracking start to its last entry. */
export function fillOccurrences(variables: LoggedVariable[]): Variable[] {
  const omitsEmptyDays = estimateEmptyDayProbability(variables) <= MAX_EMPTY_DAY_PROBABILITY;
  const isDayOmitted = memoize(
    (index: number) =>
      omitsEmptyDays && variables.every(({ values }) => values[index] === undefined),
  );

  return variables.map(({ metric, type, values, firstIndex, lastIndex }) => {
    if (type === 'amount') {
      return { metric, type, values };
    }
    const occurrences = values.map((value, index) => {
      if (index < firstIndex || index > lastIndex || isDayOmitted(index)) {
        return undefined;
      }
      return value ? 1 : 0;
    });
    return { metric, type, values: occurrences };
  });
}
