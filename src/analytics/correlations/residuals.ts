import { deviation, mean, quantileSorted, sort, sum } from 'd3-array';
import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { DAYS_PER_WEEK } from '../../utils/time';
import { pairDailyValues } from '../combined/dayPairs';
import { computeTrend } from '../regression';
import { isNearlyEqual } from '../tolerance';
import type { DailyValues } from '../totals';

const OUTLIER_FENCE_IQR_COUNT = 3;
const MOVING_MEAN_RADIUS_DAYS = 10;
const MOVING_MEAN_DAY_COUNT = 2 * MOVING_MEAN_RADIUS_DAYS + 1;

/** What remains of daily values without their weekday rhythm and trend. */
export interface Residuals {
  values: DailyValues;
  /** The correlation of each value with that of the next day. */
  autocorrelation: number;
  /** The expected variance on each day. The variance of all values is 1. */
  variances: number[];
}

function mapDefined(
  values: DailyValues,
  mapValue: (value: number, index: number) => number,
): DailyValues {
  return values.map((value, index) => (value === undefined ? undefined : mapValue(value, index)));
}

function sumProducts(first: DailyValues, second: DailyValues): number {
  return sum(first, (value = 0, index) => value * (second[index] ?? 0));
}

function clampOutliers(values: DailyValues): DailyValues {
  const sortedValues = sort(values.filter(value => value !== undefined));
  const lowerQuartile = quantileSorted(sortedValues, 0.25) ?? 0;
  const upperQuartile = quantileSorted(sortedValues, 0.75) ?? 0;
  const margin = OUTLIER_FENCE_IQR_COUNT * (upperQuartile - lowerQuartile);
  return margin === 0
    ? values
    : mapDefined(values, value => clamp(value, lowerQuartile - margin, upperQuartile + margin));
}

/** Returns, for each day, the mean of its weekday. */
function computeWeekdayMeans(values: DailyValues): number[] {
  const meansByOffset = times(
    DAYS_PER_WEEK,
    offset => mean(values.filter((_, index) => index % DAYS_PER_WEEK === offset)) ?? 0,
  );
  return values.map((_, index) => meansByOffset[index % DAYS_PER_WEEK]);
}

function computeMovingMeans(values: DailyValues): number[] {
  return values.map((_, index) => {
    const startIndex = Math.max(0, index - MOVING_MEAN_RADIUS_DAYS);
    return mean(values.slice(startIndex, index + MOVING_MEAN_RADIUS_DAYS + 1)) ?? 0;
  });
}

function subtractWeekdayMeans(values: DailyValues): DailyValues {
  const weekdayMeans = computeWeekdayMeans(values);
  return mapDefined(values, (value, index) => value - weekdayMeans[index]);
}

/** Subtracts the least-squares fit of one slope and one intercept for each weekday. */
function subtractWeekdaysAndSlope(values: DailyValues): DailyValues {
  const centeredValues = subtractWeekdayMeans(values);
  const centeredDays = subtractWeekdayMeans(mapDefined(values, (_, index) => index));
  const slope = sumProducts(centeredDays, centeredValues) / sumProducts(centeredDays, centeredDays);
  return mapDefined(centeredValues, (value, index) => value - slope * (centeredDays[index] ?? 0));
}

function subtractMovingMean(values: DailyValues): DailyValues {
  const movingMeans = computeMovingMeans(values);
  return mapDefined(values, (value, index) => value - movingMeans[index]);
}

/** Multiplies the variance of each day's weekday by that of the days around it. */
function estimateVariances(standardizedResiduals: DailyValues): number[] {
  const squares = mapDefined(standardizedResiduals, value => value * value);
  const movingVariances = computeMovingMeans(squares);
  return computeWeekdayMeans(squares).map((variance, index) => variance * movingVariances[index]);
}

function estimateAutocorrelation(residuals: DailyValues): number {
  const correlation = computeTrend(pairDailyValues(residuals, residuals, 0, 1))?.correlation ?? 0;
  // Subtracting the moving mean lowers the correlation by about 1 / MOVING_MEAN_DAY_COUNT.
  return Math.min(1, correlation + 1 / MOVING_MEAN_DAY_COUNT);
}

/** Returns the degrees of freedom that computeResiduals uses up over daySpan days. */
export function countFittedParameters(daySpan: number): number {
  return DAYS_PER_WEEK + daySpan / MOVING_MEAN_DAY_COUNT;
}

/** Returns undefined when weekday rhythm and trend explain the values completely. */
export function computeResiduals(dailyValues: DailyValues): Residuals | undefined {
  const residuals = subtractMovingMean(subtractWeekdaysAndSlope(clampOutliers(dailyValues)));
  const standardDeviation = deviation(residuals) ?? 0;
  if (isNearlyEqual(standardDeviation, 0)) {
    return undefined;
  }
  const values = mapDefined(residuals, value => value / standardDeviation);
  return {
    values,
    autocorrelation: estimateAutocorrelation(values),
    variances: estimateVariances(values),
  };
}
