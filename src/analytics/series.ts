import { pairs } from 'd3-array';
import type { ChartOptions, Grouping } from '../models/chartConfig';
import type { DayIndex, DayRange } from './day';
import { findTrackingStartDay, type MetricHistory } from './history';
import { resolveRange } from './ranges';
import { groupSamples, type SeriesPoint } from './seriesGrouping';

export type SeriesOptions = Pick<ChartOptions, 'range' | 'grouping' | 'aggregate'> &
  Partial<Pick<ChartOptions, 'valueField' | 'filters' | 'difference' | 'accumulate'>>;

export interface Series {
  grouping: Grouping;
  range: DayRange;
  trackingStartDay: DayIndex;
  /** Sorted by start. Empty when no entry matches. */
  points: SeriesPoint[];
}

export function hasTimeAxis(grouping: Grouping): boolean {
  return grouping !== 'hourOfDay' && grouping !== 'weekday';
}

// Object spread is too slow on Hermes for a series with one point for each entry.
function replaceValue(point: SeriesPoint, value: number, isPartial = point.isPartial): SeriesPoint {
  const { key, start, end, entryCount, entry } = point;
  return { key, start, end, value, entryCount, isPartial, entry };
}

function computeDifferences(points: SeriesPoint[]): SeriesPoint[] {
  return pairs(points, (previous, point) =>
    replaceValue(point, point.value - previous.value, previous.isPartial || point.isPartial),
  );
}

function accumulateValues(points: SeriesPoint[]): SeriesPoint[] {
  let runningTotal = 0;
  return points.map(point => {
    runningTotal += point.value;
    return replaceValue(point, runningTotal);
  });
}

/** Applies range, value field, filters, grouping, difference and accumulate, in that order. */
export function computeSeries(history: MetricHistory, options: SeriesOptions): Series {
  const { grouping, aggregate, valueField, filters } = options;
  const range = resolveRange(history, options.range);
  const groupedPoints = groupSamples(history, grouping, { range, valueField, filters, aggregate });

  let points = groupedPoints.some(point => point.entryCount > 0) ? groupedPoints : [];
  if (options.difference) {
    points = computeDifferences(points);
  }
  if (options.accumulate) {
    points = accumulateValues(points);
  }
  return { grouping, range, trackingStartDay: findTrackingStartDay(history), points };
}
