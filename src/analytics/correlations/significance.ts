import { countFittedParameters, type Residuals } from './residuals';

export const MIN_PAIRED_DAY_COUNT = 30;

const MIN_COEFFICIENT = 0.3;
const MIN_DAILY_T_SCORE = 3;
/** The accepted probability that unrelated metrics yield any correlation. */
const FAMILY_ERROR_RATE = 0.05;

export interface CorrelationTest {
  /** Pearson's r of the residuals. */
  coefficient: number;
  /** The absolute Fisher z-score at the effective sample size. */
  zScore: number;
  /** The absolute t-score of the daily products x * y; low when a few days make the coefficient. */
  dailyTScore: number;
}

/**
 * nullVariance is the variance of sumXY if x and y are unrelated and their days are independent.
 * The function runs 59,700 times for 200 metrics, so it allocates nothing for a day.
 */
function sumPairedDays(
  { values: xValues, variances: xVariances }: Residuals,
  { values: yValues, variances: yVariances }: Residuals,
  lagDays: number,
) {
  let dayCount = 0;
  let firstIndex = 0;
  let lastIndex = 0;
  let sumXX = 0;
  let sumYY = 0;
  let sumXY = 0;
  let sumXXYY = 0;
  let nullVariance = 0;
  const endIndex = xValues.length - lagDays;
  for (let index = 0; index < endIndex; index++) {
    const x = xValues[index];
    const y = yValues[index + lagDays];
    if (x !== undefined && y !== undefined) {
      firstIndex = dayCount === 0 ? index : firstIndex;
      lastIndex = index;
      dayCount++;
      sumXX += x * x;
      sumYY += y * y;
      sumXY += x * y;
      sumXXYY += x * x * y * y;
      nullVariance += xVariances[index] * yVariances[index + lagDays];
    }
  }
  return {
    dayCount,
    daySpan: lastIndex - firstIndex + 1,
    sumXX,
    sumYY,
    sumXY,
    sumXXYY,
    nullVariance,
  };
}

/** Returns the factor by which shared autocorrelation raises the variance of a chance coefficient. */
function computeBartlettFactor(x: Residuals, y: Residuals): number {
  const sharedAutocorrelation = Math.max(0, x.autocorrelation * y.autocorrelation);
  return (1 + sharedAutocorrelation) / (1 - sharedAutocorrelation);
}

/** Tests x against the y that follows it by lagDays. Returns undefined with too few paired days. */
export function testCorrelation(
  x: Residuals,
  y: Residuals,
  lagDays: number,
): CorrelationTest | undefined {
  const { dayCount, daySpan, sumXX, sumYY, sumXY, sumXXYY, nullVariance } = sumPairedDays(
    x,
    y,
    lagDays,
  );
  if (dayCount < MIN_PAIRED_DAY_COUNT) {
    return undefined;
  }
  const coefficient = sumXY / Math.sqrt(sumXX * sumYY);
  // Above 1 when x and y vary most on the same days.
  const sharedVarianceFactor = Math.max(1, (dayCount * nullVariance) / (sumXX * sumYY));
  const varianceInflation = computeBartlettFactor(x, y) * sharedVarianceFactor;
  const effectiveDayCount = (dayCount - countFittedParameters(daySpan)) / varianceInflation;
  const fisherZ = Math.atanh(Math.min(1, Math.abs(coefficient)));
  return {
    coefficient,
    zScore: fisherZ * Math.sqrt(Math.max(0, effectiveDayCount - 3)),
    dailyTScore: Math.abs(sumXY) / Math.sqrt(sumXXYY - (sumXY * sumXY) / dayCount),
  };
}

export function isSubstantial({ coefficient, dailyTScore }: CorrelationTest): boolean {
  return Math.abs(coefficient) >= MIN_COEFFICIENT && dailyTScore >= MIN_DAILY_T_SCORE;
}

/** Applies the Bonferroni correction for testCount tests. */
export function isSignificant({ zScore }: CorrelationTest, testCount: number): boolean {
  // Mills' upper bound of the two-sided normal tail probability.
  const pValue = (Math.sqrt(2 / Math.PI) * Math.exp(-(zScore * zScore) / 2)) / zScore;
  return pValue * testCount <= FAMILY_ERROR_RATE;
}
