import { getMeasurement } from '../models/measurement';
import type { Aggregate, Period } from '../models/metric';
import type { DayRange } from './day';
import type { MetricHistory } from './history';
import { getPeriodRange } from './periods';
import { forEachSample, type SampleQuery } from './samples';

export interface Total {
  sum: number;
  entryCount: number;
}

/** firstDay and lastDay span the whole period; sum and entryCount cover its days in range. */
export interface PeriodTotal extends Total, DayRange {}

/** An empty total is 0 for 'sum' and undefined for 'avg'. */
export function aggregateTotal(total: Total, aggregate: Aggregate): number | undefined {
  if (aggregate === 'sum') {
    return total.sum;
  }
  return total.entryCount > 0 ? total.sum / total.entryCount : undefined;
}

/** Returns one total for each period that overlaps query.range, empty ones too, oldest first. */
export function groupByPeriod(
  history: MetricHistory,
  period: Period,
  query: SampleQuery,
): PeriodTotal[] {
  const { range } = query;
  const totals: PeriodTotal[] = [];
  const totalsByDayOffset: PeriodTotal[] = [];

  let lastTotal: PeriodTotal | undefined;
  for (let day = range.firstDay; day <= range.lastDay; day++) {
    if (!lastTotal || day > lastTotal.lastDay) {
      const { firstDay, lastDay } = getPeriodRange(history.calendar, period, day);
      lastTotal = { firstDay, lastDay, sum: 0, entryCount: 0 };
      totals.push(lastTotal);
    }
    totalsByDayOffset.push(lastTotal);
  }

  forEachSample(history, query, (value, day) => {
    const total = totalsByDayOffset[day - range.firstDay];
    total.sum += value;
    total.entryCount++;
  });
  return totals;
}

/** Returns value 1 of each day of range by the metric's aggregate; undefined for an empty day. */
export function computeDailyValues(
  history: MetricHistory,
  range: DayRange,
): (number | undefined)[] {
  const { aggregate } = getMeasurement(history.metric);
  return groupByPeriod(history, 'day', { range }).map(total =>
    total.entryCount > 0 ? aggregateTotal(total, aggregate) : undefined,
  );
}
