import uniq from 'lodash/uniq';
import type { MetricKind } from '../../models/metric';
import type { DayIndex, DayRange } from '../day';
import type { Series } from '../series';
import type { SeriesPoint } from '../seriesGrouping';
import { isNearlyEqual } from '../tolerance';
import { computeExtent, type Extent } from './plotModel';
import type { Quantity } from './quantity';

export const SHADE_COUNT = 5;

/** The shade of a day whose entries are all "No". It is drawn as an outline. */
export const OUTLINE_SHADE = 0;

export interface HeatmapCell {
  point: SeriesPoint;
  /** 1 to SHADE_COUNT, or OUTLINE_SHADE. */
  shade: number;
}

export interface HeatmapData {
  type: 'heatmap';
  range: DayRange;
  quantity: Quantity;
  /** The days with entries, oldest first. */
  cells: Map<DayIndex, HeatmapCell>;
  /** The shades in use, lightest first. Fewer than SHADE_COUNT distinct values leave some unused. */
  shades: number[];
  /** The extent of the shaded values. Undefined when every cell is an outline. */
  shadedExtent?: Extent;
}

/** Shades by quantile of the distinct values. Values that differ by float error are not distinct. */
function assignShades(ascendingValues: number[]): Map<number, number> {
  let distinctCount = 0;
  const ranks = ascendingValues.map((value, index) => {
    if (index === 0 || !isNearlyEqual(value, ascendingValues[index - 1])) {
      distinctCount++;
    }
    return distinctCount;
  });
  return new Map(
    ascendingValues.map((value, index) => [
      value,
      Math.ceil((ranks[index] * SHADE_COUNT) / distinctCount),
    ]),
  );
}

export function computeHeatmap(series: Series, quantity: Quantity, kind: MetricKind): HeatmapData {
  const points = series.points.filter(point => point.entryCount > 0);
  const shadedValues = uniq(points.map(point => point.value))
    .filter(value => kind !== 'boolean' || value > 0)
    .sort((first, second) => first - second);
  const shadesByValue = assignShades(shadedValues);
  const cells = new Map<DayIndex, HeatmapCell>();
  points.forEach(point => {
    cells.set(point.key, { point, shade: shadesByValue.get(point.value) ?? OUTLINE_SHADE });
  });
  const shadedExtent = shadedValues.length > 0 ? computeExtent(shadedValues) : undefined;
  const shades = uniq(Array.from(shadesByValue.values()));
  return { type: 'heatmap', range: series.range, quantity, cells, shades, shadedExtent };
}
