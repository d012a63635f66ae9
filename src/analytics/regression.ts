import meanBy from 'lodash/meanBy';
import { isNearlyEqual } from './tolerance';

export const MIN_TREND_POINT_COUNT = 10;

export interface ScatterPoint {
  x: number;
  y: number;
}

/** The least-squares line y = intercept + slope * x. */
export interface Trend {
  slope: number;
  intercept: number;
  /** Pearson's r, -1 to 1. */
  correlation: number;
}

function isConstant(points: readonly ScatterPoint[], axis: keyof ScatterPoint): boolean {
  return points.every(point => isNearlyEqual(point[axis], points[0][axis]));
}

/** Returns undefined below MIN_TREND_POINT_COUNT points, and when x or y is constant. */
export function computeTrend(points: readonly ScatterPoint[]): Trend | undefined {
  if (points.length < MIN_TREND_POINT_COUNT || isConstant(points, 'x') || isConstant(points, 'y')) {
    return undefined;
  }
  const meanX = meanBy(points, point => point.x);
  const meanY = meanBy(points, point => point.y);
  let sumXX = 0;
  let sumYY = 0;
  let sumXY = 0;
  points.forEach(({ x, y }) => {
    sumXX += (x - meanX) * (x - meanX);
    sumYY += (y - meanY) * (y - meanY);
    sumXY += (x - meanX) * (y - meanY);
  });
  const slope = sumXY / sumXX;
  const correlation = sumXY / (Math.sqrt(sumXX) * Math.sqrt(sumYY));
  // The sums of squares overflow for values above 1e154.
  const hasOverflow = !Number.isFinite(sumXX + sumYY);
  return hasOverflow ? undefined : { slope, intercept: meanY - slope * meanX, correlation };
}
