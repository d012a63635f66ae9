import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import type { Series } from '../series';
import type { SeriesPoint } from '../seriesGrouping';
import { computeEqualWidthBins, computeValueBins, type Bin } from './bins';
import { ENTRY_COUNT, type Quantity } from './quantity';

const MAX_NAMED_SLICE_COUNT = 7;
const MAX_DISTINCT_VALUE_COUNT = 8;
const VALUE_BIN_COUNT = 5;

export type PieSlice = { value: number } & (
  | { type: 'group'; point: SeriesPoint }
  | { type: 'bin'; bin: Bin }
  | { type: 'other' }
);

export interface PieData {
  type: 'pie';
  /** Every value is positive. */
  slices: PieSlice[];
  total: number;
  /** The quantity of total and of each slice's value. */
  sliceQuantity: Quantity;
  /** The quantity of each bin's min and max. */
  binQuantity: Quantity;
}

/** Highest value first. */
function listBinSlices(points: SeriesPoint[]): PieSlice[] {
  const values = points.map(point => point.value);
  const distinctValues = uniq(values);
  const bins =
    distinctValues.length > MAX_DISTINCT_VALUE_COUNT
      ? computeEqualWidthBins(values, VALUE_BIN_COUNT)
      : computeValueBins(values, sortBy(distinctValues));
  return bins.reverse().map(bin => ({ type: 'bin', bin, value: bin.count }));
}

function listGroupSlices(points: SeriesPoint[]): PieSlice[] {
  return points.map(point => ({ type: 'group', point, value: point.value }));
}

/** Keeps the largest slices in their order and merges the rest into one. */
function mergeSmallSlices(slices: PieSlice[]): PieSlice[] {
  if (slices.length <= MAX_NAMED_SLICE_COUNT) {
    return slices;
  }
  const descendingSlices = [...slices].sort((first, second) => second.value - first.value);
  const largestSlices = descendingSlices.slice(0, MAX_NAMED_SLICE_COUNT);
  const value = sumBy(descendingSlices.slice(MAX_NAMED_SLICE_COUNT), slice => slice.value);
  return [...slices.filter(slice => largestSlices.includes(slice)), { type: 'other', value }];
}

/** A grouped series must have no negative value. */
export function computePie({ grouping, points }: Series, quantity: Quantity): PieData {
  const isGrouped = grouping !== 'none';
  const allSlices = isGrouped ? listGroupSlices(points) : listBinSlices(points);
  const slices = mergeSmallSlices(allSlices.filter(slice => slice.value > 0));
  return {
    type: 'pie',
    slices,
    total: sumBy(slices, slice => slice.value),
    sliceQuantity: isGrouped ? quantity : ENTRY_COUNT,
    binQuantity: quantity,
  };
}
