import times from 'lodash/times';
import type { Grouping } from '../models/chartConfig';
import type { Entry } from '../models/entry';
import type { Aggregate, Period } from '../models/metric';
import { HOURS_PER_DAY } from '../utils/time';
import { getWeekday, listWeekdays, type DayIndex } from './day';
import type { MetricHistory } from './history';
import { createLocalTimeReader } from './localTime';
import { forEachSample, type SampleQuery } from './samples';
import { aggregateTotal, groupByPeriod } from './totals';

export interface SeriesPoint {
  /** The period's first day, the hour, the weekday, or for grouping 'none' the entry's day. */
  key: number;
  /**
   * The point covers [start, end) on the x-axis. A period covers its days, an entry is a fractional
   * day with end = start, and an hour or weekday covers one unit, counted from 0 in display order.
   */
  start: number;
  end: number;
  value: number;
  entryCount: number;
  /** True for a week or month that the range cuts, and for the difference from one. */
  isPartial: boolean;
  /** Defined for grouping 'none'. */
  entry?: Entry;
}

interface GroupingQuery extends SampleQuery {
  aggregate: Aggregate;
}

function listEntryPoints(history: MetricHistory, query: GroupingQuery): SeriesPoint[] {
  const { getFractionalDay } = createLocalTimeReader(history.calendar);
  const points: SeriesPoint[] = [];
  forEachSample(history, query, (value, day, entry) => {
    // An entry that counts on its end day can start before the range.
    const start = Math.max(query.range.firstDay, getFractionalDay(entry.timestamp));
    points.push({ key: day, start, end: start, value, entryCount: 1, isPartial: false, entry });
  });
  return points;
}

function listPeriodPoints(
  history: MetricHistory,
  query: GroupingQuery,
  period: Period,
): SeriesPoint[] {
  const { range, aggregate } = query;
  const points: SeriesPoint[] = [];
  const totals = groupByPeriod(history, period, query);
  for (let index = 0; index < totals.length; index++) {
    const total = totals[index];
    const { firstDay, lastDay, entryCount } = total;
    const value = aggregateTotal(total, aggregate);
    if (value !== undefined) {
      const isPartial = firstDay < range.firstDay || lastDay > range.lastDay;
      points.push({
        key: firstDay,
        start: firstDay,
        end: lastDay + 1,
        value,
        entryCount,
        isPartial,
      });
    }
  }
  return points;
}

/** keys: the integers 0 to keys.length - 1, in display order. */
function listCyclePoints(
  history: MetricHistory,
  query: GroupingQuery,
  keys: number[],
  getKey: (day: DayIndex, entry: Entry) => number,
): SeriesPoint[] {
  const totalsByKey = keys.map(() => ({ sum: 0, entryCount: 0 }));
  forEachSample(history, query, (value, day, entry) => {
    const total = totalsByKey[getKey(day, entry)];
    total.sum += value;
    total.entryCount++;
  });
  return keys.flatMap((key, index) => {
    const { entryCount } = totalsByKey[key];
    const value = aggregateTotal(totalsByKey[key], query.aggregate);
    return value === undefined
      ? []
      : { key, start: index, end: index + 1, value, entryCount, isPartial: false };
  });
}

export function groupSamples(
  history: MetricHistory,
  grouping: Grouping,
  query: GroupingQuery,
): SeriesPoint[] {
  switch (grouping) {
    case 'none':
      return listEntryPoints(history, query);
    case 'hourOfDay': {
      const { getHour } = createLocalTimeReader(history.calendar);
      const hours = times(HOURS_PER_DAY);
      return listCyclePoints(history, query, hours, (_, entry) => getHour(entry.timestamp));
    }
    case 'weekday':
      return listCyclePoints(history, query, listWeekdays(history.calendar.weekStart), getWeekday);
    default:
      return listPeriodPoints(history, query, grouping);
  }
}
