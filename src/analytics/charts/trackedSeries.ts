import { getWeekday, type DayIndex, type DayRange } from '../day';
import { findTrackingStartDay, type MetricHistory } from '../history';
import { resolveRange, toCustomRange } from '../ranges';
import { computeSeries, type Series, type SeriesOptions } from '../series';
import type { SeriesPoint } from '../seriesGrouping';

/** Returns the days of range from trackingStartDay. */
export function getTrackedRange(range: DayRange, trackingStartDay: DayIndex): DayRange {
  return { ...range, firstDay: Math.max(range.firstDay, trackingStartDay) };
}

function omitFilteredDays(points: SeriesPoint[], options: SeriesOptions): SeriesPoint[] {
  const weekdays = options.filters?.weekdays ?? [];
  // A difference of sums refers to the preceding day, so every day is kept.
  return options.grouping === 'day' && weekdays.length > 0 && !options.difference
    ? points.filter(point => weekdays.includes(getWeekday(point.key)))
    : points;
}

/**
 * Like computeSeries, but without a 0 for a period before tracking started or for a day that
 * filters.weekdays excludes. The week or month that the tracking start cuts is partial.
 */
export function computeTrackedSeries(history: MetricHistory, options: SeriesOptions): Series {
  const range = resolveRange(history, options.range);
  const trackedRange = getTrackedRange(range, findTrackingStartDay(history));
  const series = computeSeries(history, { ...options, range: toCustomRange(trackedRange) });
  return { ...series, range, points: omitFilteredDays(series.points, options) };
}
