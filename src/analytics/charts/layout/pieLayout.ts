import { arc, pie } from 'd3-shape';
import type { PieSlice } from '../pie';
import type { Position } from './viewport';

export const INNER_RADIUS_RATIO = 0.68;
const GAP_ANGLE = 0.03;
const CORNER_RADIUS = 2;
const FULL_ANGLE = 2 * Math.PI;

export interface PieSector {
  slice: PieSlice;
  /** Centred on (0, 0). */
  path: string;
  /** Clockwise from 12 o'clock, in radians. */
  endAngle: number;
}

export function computePieLayout(slices: PieSlice[], radius: number): PieSector[] {
  const computeAngles = pie<PieSlice>()
    .sort(null)
    .value(slice => slice.value);
  const buildArc = arc().cornerRadius(CORNER_RADIUS);
  const ring = { innerRadius: radius * INNER_RADIUS_RATIO, outerRadius: radius };
  return computeAngles(slices).map(({ data, startAngle, endAngle }) => {
    // A full gap would hide a thin slice.
    const padAngle = Math.min(GAP_ANGLE, (endAngle - startAngle) / 4);
    const path = buildArc({ ...ring, startAngle, endAngle, padAngle }) ?? '';
    return { slice: data, path, endAngle };
  });
}

/** position is relative to the centre. */
export function findSliceAt(sectors: PieSector[], { x, y }: Position): PieSlice | undefined {
  const angle = (Math.atan2(x, -y) + FULL_ANGLE) % FULL_ANGLE;
  return sectors.find(sector => angle <= sector.endAngle)?.slice;
}
