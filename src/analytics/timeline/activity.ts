import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import type { Metric } from '../../models/metric';
import { countDays, type DayIndex, type DayRange } from '../day';
import { forEachDaySlice, type MetricHistory } from '../history';

export interface MetricActivity {
  metric: Metric;
  entryCount: number;
  /** The days on which the metric has an entry. */
  days: Set<DayIndex>;
}

export interface DayActivity {
  day: DayIndex;
  /** The metrics that have an entry on day. The rarest come first, since they distinguish it. */
  metrics: Metric[];
}

export interface Activity {
  /** Only the metrics that have an entry in the range, in the order of the histories. */
  byMetric: MetricActivity[];
  /** Every day of the range, oldest first. */
  byDay: DayActivity[];
}

function computeMetricActivity(history: MetricHistory, range: DayRange): MetricActivity {
  const activity = { metric: history.metric, entryCount: 0, days: new Set<DayIndex>() };
  forEachDaySlice(history, range, (day, startIndex, endIndex) => {
    activity.entryCount += endIndex - startIndex;
    activity.days.add(day);
  });
  return activity;
}

export function computeActivity(histories: MetricHistory[], range: DayRange): Activity {
  const byMetric = histories
    .map(history => computeMetricActivity(history, range))
    .filter(({ entryCount }) => entryCount > 0);
  const rarestFirst = sortBy(byMetric, ({ days }) => days.size);
  const byDay = times(countDays(range), offset => {
    const day = range.firstDay + offset;
    return {
      day,
      metrics: rarestFirst.filter(({ days }) => days.has(day)).map(({ metric }) => metric),
    };
  });
  return { byMetric, byDay };
}
