import { bisectRight, least, sort } from 'd3-array';
import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';
import { pairDailyValues, type DayPair } from '../combined/dayPairs';
import type { DayIndex } from '../day';
import { computeTrend, type Trend } from '../regression';
import type { Variable } from './variables';

/** The hypothesis that predictor goes with the outcome that follows it by lagDays. */
export interface Hypothesis {
  predictor: Variable;
  outcome: Variable;
  lagDays: 0 | 1;
}

export interface DayGroup {
  dayCount: number;
  /** For an occurrence outcome, the share of days from 0 to 1. */
  outcomeAverage: number;
}

/** Every figure is computed from the logged values, not from residuals. */
export interface Correlation extends Hypothesis {
  pairs: DayPair[];
  trend: Trend;
  /** highGroup holds the days whose predictor is above threshold; lowGroup holds the others. */
  threshold: number;
  highGroup: DayGroup;
  lowGroup: DayGroup;
}

/** Returns the x that splits pairs most evenly, which the median does not when many x are equal. */
function findThreshold(pairs: DayPair[]): number {
  const xValues = sort(pairs.map(pair => pair.x));
  return least(xValues, x => Math.abs(bisectRight(xValues, x) - xValues.length / 2)) ?? 0;
}

function summarizeGroup(pairs: DayPair[]): DayGroup {
  return { dayCount: pairs.length, outcomeAverage: meanBy(pairs, pair => pair.y) };
}

/** Returns undefined when the logged values contradict the sign of the residuals' coefficient. */
export function buildCorrelation(
  hypothesis: Hypothesis,
  coefficient: number,
  firstDay: DayIndex,
): Correlation | undefined {
  const { predictor, outcome, lagDays } = hypothesis;
  const pairs = pairDailyValues(predictor.values, outcome.values, firstDay, lagDays);
  const trend = computeTrend(pairs);
  if (!trend) {
    return undefined;
  }
  const threshold = findThreshold(pairs);
  const [highGroup, lowGroup] = partition(pairs, pair => pair.x > threshold).map(summarizeGroup);
  const groupDifference = highGroup.outcomeAverage - lowGroup.outcomeAverage;
  const hasConsistentSign = trend.slope * coefficient > 0 && groupDifference * coefficient > 0;
  return hasConsistentSign
    ? { ...hypothesis, pairs, trend, threshold, highGroup, lowGroup }
    : undefined;
}
