import { group } from 'd3-array';
import { getMeasurement } from '../../models/measurement';
import { findTrackingStartDay, type MetricHistory } from '../history';
import type { Series } from '../series';
import { groupSamples, type SeriesPoint } from '../seriesGrouping';
import { resolveCombinedRange, type CombinedChartOptions } from './combinedOptions';

function addPoint(point: SeriesPoint, operand: SeriesPoint, sign: number): SeriesPoint {
  const { key, start, end, isPartial } = point;
  const value = point.value + sign * operand.value;
  return { key, start, end, value, entryCount: point.entryCount + operand.entryCount, isPartial };
}

/**
 * Adds the other metrics to the first, or subtracts them from it. Omits each period in which an
 * averaged metric has no entry.
 */
export function computeArithmeticSeries(
  histories: MetricHistory[],
  { operation, grouping, range: dateRange }: CombinedChartOptions,
): Series {
  const range = resolveCombinedRange(histories, dateRange);
  const operandPoints = histories.flatMap(history => {
    const { aggregate } = getMeasurement(history.metric);
    return groupSamples(history, grouping, { range, aggregate });
  });
  const sign = operation === 'sum' ? 1 : -1;
  const points = Array.from(group(operandPoints, point => point.key).values())
    .filter(operands => operands.length === histories.length)
    .map(operands => operands.reduce((result, operand) => addPoint(result, operand, sign)));
  return {
    grouping,
    range,
    trackingStartDay: Math.min(...histories.map(findTrackingStartDay)),
    points: points.some(point => point.entryCount > 0) ? points : [],
  };
}
