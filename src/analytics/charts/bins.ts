import round from 'lodash/round';
import times from 'lodash/times';
import { isNearlyEqual } from '../tolerance';
import { computeExtent, type Extent } from './plotModel';

/** Counts the values in [min, max), or the one value min when min equals max. */
export interface Bin extends Extent {
  count: number;
  /** Defined when the bin is not empty and all of its values are equal. */
  onlyValue?: number;
}

/** Keeps a value on a boundary in the upper bin: (0.3 - 0.1) / 0.1 is 1.9999999999999998. */
const BIN_INDEX_TOLERANCE = 1e-9;

/** The last bin includes its max. Equal values give one bin. */
export function computeEqualWidthBins(values: number[], binCount: number): Bin[] {
  const { min, max } = computeExtent(values);
  if (isNearlyEqual(min, max)) {
    // The value is the bin's label, and an average can have 16 digits.
    const value = Math.abs(min) < 1 ? Number(min.toPrecision(3)) : round(min, 2);
    return [{ min: value, max: value, count: values.length }];
  }
  const binWidth = (max - min) / binCount;
  const getEdge = (index: number) => (index === binCount ? max : min + index * binWidth);
  const bins: Bin[] = times(binCount, index => ({
    min: getEdge(index),
    max: getEdge(index + 1),
    count: 0,
  }));
  values.forEach(value => {
    const index = Math.floor((value - min) / binWidth + BIN_INDEX_TOLERANCE);
    const bin = bins[Math.min(index, binCount - 1)];
    bin.onlyValue = bin.count === 0 || bin.onlyValue === value ? value : undefined;
    bin.count++;
  });
  return bins;
}

/** Returns one bin for each of binValues, in their order. */
export function computeValueBins(values: number[], binValues: number[]): Bin[] {
  return binValues.map(binValue => ({
    min: binValue,
    max: binValue,
    count: values.filter(value => value === binValue).length,
  }));
}
