import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { MAX_RATING, MIN_RATING } from '../../../models/limits';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../../../utils/time';
import { isNearlyEqual } from '../../tolerance';
import { MAX_MAGNITUDE, type Extent } from '../plotModel';
import type { Quantity } from '../quantity';

/** An axis extent with its ticks in ascending order. */
export interface ValueTicks extends Extent {
  values: number[];
}

const MAX_TICK_COUNT = 4;
const PREFERRED_MIN_TICK_COUNT = 3;
const STEP_MULTIPLIERS = [1, 2, 5];
/** Steps of 3 and 4 give round ticks only when they are counted from a tick at 0. */
const ZERO_BASED_STEP_MULTIPLIERS = [1, 2, 3, 4, 5];
const SEXAGESIMAL_STEPS = [1, 2, 5, 10, 15, 20, 30];
const RATING_TICKS = [MIN_RATING, (MIN_RATING + MAX_RATING) / 2, MAX_RATING];

/** An extent narrower than this fraction of its magnitude is drawn as one value. */
const MIN_RELATIVE_SPAN = 1e-8;
const SINGLE_VALUE_PADDING = 0.02;
/** Absorbs the float error of value / step. */
const STEP_TOLERANCE = 1e-6;
const TICK_PRECISION = 14;

/** Returns 0.3 for 3 * 0.1. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(TICK_PRECISION));
}

/** Returns a finite extent with min < max. */
export function normalizeExtent(extent: Extent, { type }: Quantity): Extent {
  const min = clamp(extent.min, -MAX_MAGNITUDE, MAX_MAGNITUDE);
  const max = clamp(extent.max, -MAX_MAGNITUDE, MAX_MAGNITUDE);
  const magnitude = Math.max(Math.abs(min), Math.abs(max));
  if (isNearlyEqual(magnitude, 0)) {
    return { min: 0, max: type === 'duration' ? SECONDS_PER_MINUTE : 1 };
  }
  if (max - min >= magnitude * MIN_RELATIVE_SPAN) {
    return { min, max };
  }
  const relativePadding = magnitude * SINGLE_VALUE_PADDING;
  const padding = Number.isInteger(max) ? Math.ceil(relativePadding) : relativePadding;
  return { min: min - padding, max: max + padding };
}

/** Returns ascending steps from at most a tenth of span to more than span. */
function listDecimalSteps(span: number, multipliers: number[]): number[] {
  const exponent = Math.floor(Math.log10(span));
  return [exponent - 1, exponent, exponent + 1].flatMap(power =>
    multipliers.map(multiplier => Number(`${multiplier}e${power}`)),
  );
}

function listWholeSteps(span: number, multipliers: number[]): number[] {
  return listDecimalSteps(Math.max(span, 1), multipliers).filter(step => step >= 1);
}

function listDurationSteps({ min, max }: Extent, multipliers: number[]): number[] {
  // Labels from one hour omit seconds.
  const showsSeconds = Math.max(Math.abs(min), Math.abs(max)) < SECONDS_PER_HOUR;
  const hourSteps = listWholeSteps((max - min) / SECONDS_PER_HOUR, multipliers);
  return [
    ...(showsSeconds ? SEXAGESIMAL_STEPS : []),
    ...SEXAGESIMAL_STEPS.map(minutes => minutes * SECONDS_PER_MINUTE),
    ...hourSteps.map(hours => hours * SECONDS_PER_HOUR),
  ];
}

/** Returns the round tick steps that suit a normalized extent, in ascending order. */
export function listTickSteps(
  extent: Extent,
  { type }: Quantity,
  multipliers = STEP_MULTIPLIERS,
): number[] {
  if (type === 'duration') {
    return listDurationSteps(extent, multipliers);
  }
  const { min, max } = extent;
  const hasWholeBounds = Number.isInteger(min) && Number.isInteger(max);
  const allowsFractions = type === 'yesShare' || (type === 'number' && !hasWholeBounds);
  return allowsFractions
    ? listDecimalSteps(max - min, multipliers)
    : listWholeSteps(max - min, multipliers);
}

function listMultiples(step: number, firstIndex: number, lastIndex: number): number[] {
  return range(firstIndex, lastIndex + 1, 1).map(index => removeFloatError(index * step));
}

/** Returns the multiples of step that lie within the extent. */
export function listInnerTicks({ min, max }: Extent, step: number): number[] {
  const firstIndex = Math.ceil(min / step - STEP_TOLERANCE);
  return listMultiples(step, firstIndex, Math.floor(max / step + STEP_TOLERANCE));
}

/** Returns the narrowest axis of two to maxTickCount round ticks that contains dataExtent. */
export function computeValueTicks(
  dataExtent: Extent,
  quantity: Quantity,
  maxTickCount = MAX_TICK_COUNT,
): ValueTicks {
  if (quantity.type === 'boolean') {
    return { min: 0, max: 1, values: [0, 1] };
  }
  if (quantity.type === 'yesShare' && dataExtent.min >= 0 && dataExtent.max <= 1) {
    return { min: 0, max: 1, values: [0, 0.5, 1] };
  }
  if (quantity.type === 'rating' && dataExtent.min >= 0 && dataExtent.max <= MAX_RATING) {
    return { min: Math.min(dataExtent.min, MIN_RATING), max: MAX_RATING, values: RATING_TICKS };
  }

  const extent = normalizeExtent(dataExtent, quantity);
  const includesZero = extent.min <= 0 && extent.max >= 0;
  const multipliers = includesZero ? ZERO_BASED_STEP_MULTIPLIERS : STEP_MULTIPLIERS;
  const candidates = listTickSteps(extent, quantity, multipliers)
    .map(step => {
      const firstIndex = Math.floor(extent.min / step + STEP_TOLERANCE);
      const lastIndex = Math.max(firstIndex + 1, Math.ceil(extent.max / step - STEP_TOLERANCE));
      return { step, firstIndex, lastIndex, tickCount: lastIndex - firstIndex + 1 };
    })
    .filter(({ tickCount }) => tickCount <= maxTickCount);
  const [best] = sortBy(candidates, [
    ({ tickCount }) => tickCount < PREFERRED_MIN_TICK_COUNT,
    ({ tickCount, step }) => removeFloatError((tickCount - 1) * step),
  ]);
  const values = listMultiples(best.step, best.firstIndex, best.lastIndex);
  return { min: values[0], max: values[values.length - 1], values };
}
