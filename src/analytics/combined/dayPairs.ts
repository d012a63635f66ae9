import type { DateRange } from '../../models/dateRange';
import type { DayIndex } from '../day';
import type { MetricHistory } from '../history';
import type { ScatterPoint } from '../regression';
import { computeDailyValues, type DailyValues } from '../totals';
import { resolveCombinedRange } from './combinedOptions';

export interface DayPair extends ScatterPoint {
  /** The day of x. */
  day: DayIndex;
}

/** Pairs each x with the y that follows it by lagDays. Both lists start on firstDay. */
export function pairDailyValues(
  xValues: DailyValues,
  yValues: DailyValues,
  firstDay: DayIndex,
  lagDays = 0,
): DayPair[] {
  return xValues.flatMap((x, index) => {
    const y = yValues[index + lagDays];
    return x === undefined || y === undefined ? [] : { day: firstDay + index, x, y };
  });
}

/** Returns the days on which both metrics have entries. */
export function computeDayPairs(
  xHistory: MetricHistory,
  yHistory: MetricHistory,
  dateRange: DateRange,
): DayPair[] {
  const range = resolveCombinedRange([xHistory, yHistory], dateRange);
  const xValues = computeDailyValues(xHistory, range);
  const yValues = computeDailyValues(yHistory, range);
  return pairDailyValues(xValues, yValues, range.firstDay);
}
