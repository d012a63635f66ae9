import { getEntryValue, getMeasurement } from '../models/measurement';
import type { Aggregate, Period } from '../models/metric';
import type { DayRange } from './day';
import { forEachDaySlice, type MetricHistory } from './history';
import { getPeriodRange } from './periods';
import { createSampleFilter, type SampleQuery } from './samples';

export interface Total {
  sum: number;
  entryCount: number;
}

/** firstDay and lastDay span the whole period; sum and entryCount cover its days in range. */
export interface PeriodTotal extends Total, DayRange {}

/** One value for each day of a range; undefined for a day without one. */
export type DailyValues = (number | undefined)[];

/** An empty total is 0 for 'sum' and undefined for 'avg'. */
export function aggregateTotal(total: Total, aggregate: Aggregate): number | undefined {
  if (aggregate === 'sum') {
    return total.sum;
  }
  return total.entryCount > 0 ? total.sum / total.entryCount : undefined;
}

function groupByDay(history: MetricHistory, query: SampleQuery): PeriodTotal[] {
  const { firstDay, lastDay } = query.range;
  const totals: PeriodTotal[] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    totals.push({ firstDay: day, lastDay: day, sum: 0, entryCount: 0 });
  }

  const { metric, entries } = history;
  const measurement = getMeasurement(metric, query.valueField);
  // Reading value1 without a call saves a fifth of this function's time on Hermes.
  const readsValue1 = measurement.field === 1 && measurement.kind !== 'event';
  const matchesFilters = createSampleFilter(query.filters);
  forEachDaySlice(history, query.range, (day, startIndex, endIndex) => {
    let sum = 0;
    let entryCount = 0;
    for (let index = startIndex; index < endIndex; index++) {
      const entry = entries[index];
      const value = readsValue1 ? entry.value1 : getEntryValue(entry, measurement);
      if (value !== undefined && (!matchesFilters || matchesFilters(value, day, entry))) {
        sum += value;
        entryCount++;
      }
    }
    const total = totals[day - firstDay];
    total.sum += sum;
    total.entryCount += entryCount;
  });
  return totals;
}

/** Returns one total for each period that overlaps query.range, empty ones too, oldest first. */
export function groupByPeriod(
  history: MetricHistory,
  period: Period,
  query: SampleQuery,
): PeriodTotal[] {
  const dayTotals = groupByDay(history, query);
  if (period === 'day') {
    return dayTotals;
  }
  const totals: PeriodTotal[] = [];
  let total: PeriodTotal | undefined;
  dayTotals.forEach(({ firstDay: day, sum, entryCount }) => {
    if (!total || day > total.lastDay) {
      total = { ...getPeriodRange(history.calendar, period, day), sum: 0, entryCount: 0 };
      totals.push(total);
    }
    total.sum += sum;
    total.entryCount += entryCount;
  });
  return totals;
}

/** Returns value 1 of each day of range by the metric's aggregate; undefined for an empty day. */
export function computeDailyValues(history: MetricHistory, range: DayRange): DailyValues {
  const { aggregate } = getMeasurement(history.metric);
  return groupByPeriod(history, 'day', { range }).map(total =>
    total.entryCount > 0 ? aggregateTotal(total, aggregate) : undefined,
  );
}
