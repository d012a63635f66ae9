import { getMeasurement } from '../../models/measurement';
import { getTrackedRange } from '../charts/trackedSeries';
import type { MetricHistory } from '../history';
import type { Series } from '../series';
import { groupSamples, type SeriesPoint } from '../seriesGrouping';
import {
  findEarliestTrackingStartDay,
  resolveCombinedRange,
  type CombinedChartOptions,
} from './combinedOptions';

/** Adds sign * operand to each point. Both lists are sorted by key; a key must be in both. */
function addPoints(points: SeriesPoint[], operands: SeriesPoint[], sign: number): SeriesPoint[] {
  const results: SeriesPoint[] = [];
  let operandIndex = 0;
  points.forEach(point => {
    const { key, start, end, isPartial } = point;
    while (operandIndex < operands.length && operands[operandIndex].key < key) {
      operandIndex++;
    }
    const operand = operands[operandIndex];
    if (operand?.key === key) {
      const value = point.value + sign * operand.value;
      const entryCount = point.entryCount + operand.entryCount;
      results.push({ key, start, end, value, entryCount, isPartial });
    }
  });
  return results;
}

/**
 * Adds the other metrics to the first, or subtracts them from it, from the earliest tracking start.
 * Omits each period in which an averaged metric has no entry.
 */
export function computeArithmeticSeries(
  histories: MetricHistory[],
  { operation, grouping, range: dateRange }: CombinedChartOptions,
): Series {
  const range = resolveCombinedRange(histories, dateRange);
  const trackingStartDay = findEarliestTrackingStartDay(histories);
  const trackedRange = getTrackedRange(range, trackingStartDay);
  const sign = operation === 'difference' ? -1 : 1;
  const points = histories
    .map(history => {
      const { aggregate } = getMeasurement(history.metric);
      return groupSamples(history, grouping, { range: trackedRange, aggregate });
    })
    .reduce((results, operands) => addPoints(results, operands, sign));
  return {
    grouping,
    range,
    trackingStartDay,
    points: points.some(point => point.entryCount > 0) ? points : [],
  };
}
