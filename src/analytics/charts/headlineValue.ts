import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import type { Aggregate } from '../../models/metric';
import type { SeriesPoint } from '../seriesGrouping';
import type { Quantity } from './quantity';

export interface HeadlineValue {
  type: 'average' | 'wholePeriodAverage' | 'total';
  value: number;
}

/**
 * Returns the average of points, which is not empty. An average of sums omits partial periods. It
 * is replaced by the total when no whole period has entries, or at one occurrence or fewer.
 */
export function computeHeadlineValue(
  points: SeriesPoint[],
  aggregate: Aggregate,
  quantity: Quantity,
): HeadlineValue {
  const averagedPoints = aggregate === 'sum' ? points.filter(point => !point.isPartial) : points;
  const average = meanBy(averagedPoints, point => point.value);
  const omitsPoints = averagedPoints.length < points.length;
  const omitsAllEntries = omitsPoints && averagedPoints.every(point => point.entryCount === 0);
  const isLowCount = quantity.type === 'occurrences' && Math.abs(average) <= 1;
  if (omitsAllEntries || isLowCount) {
    return { type: 'total', value: sumBy(points, point => point.value) };
  }
  return { type: omitsPoints ? 'wholePeriodAverage' : 'average', value: average };
}
