import clamp from 'lodash/clamp';
import partition from 'lodash/partition';
import { getPointCenter, type PlotPoint } from '../plotModel';
import { buildDotsPath, buildLinePath, buildRectanglePath } from './paths';
import type { Bounds, Position, Scale } from './viewport';

/** A drawn point. For a bar, y is the end away from the baseline. */
export interface Mark<Point> extends Position {
  point: Point;
  /** The outline of a bar. */
  barPath?: string;
}

export interface BarShapes {
  type: 'bar';
  barsPath: string;
  partialBarsPath: string;
}

export interface LineShapes {
  type: 'line';
  linePath: string;
  areaPath: string;
  dotsPath: string;
  partialDotsPath: string;
  /** True when the points are too close for the regular stroke width. */
  isDense: boolean;
}

/** A layer has a constant number of paths, whatever its number of points. */
export interface LayerLayout<Point> {
  marks: Mark<Point>[];
  shapes: BarShapes | LineShapes;
}

export interface LayerScales {
  area: Bounds;
  scaleX: Scale;
  scaleY: Scale;
}

export interface BarSlot {
  /** The layer's position among the layers whose bars are side by side. */
  index: number;
  count: number;
  /** The fraction of a point's interval that its bars cover together. */
  fillRatio: number;
  /** A decimated bar is wider, so that the omitted bars leave no gaps. */
  isDecimated: boolean;
  isMirrored: boolean;
}

const BAR_WIDTH = { min: 1, minDecimated: 2.5, max: 44, maxForEntry: 8 };
/** Distinguishes a small value or a logged 0 from a period without entries. */
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 4;
const MIN_ROUNDED_BAR_WIDTH = 3;
const DOT_RADIUS = 4.25;
const MIN_DOT_SPACING = 14;
const MIN_REGULAR_LINE_SPACING = 2.5;

function buildBarPath(
  x: number,
  width: number,
  baseY: number,
  y: number,
  isMirrored: boolean,
): string {
  const height = Math.max(Math.abs(y - baseY), MIN_BAR_HEIGHT);
  const radius = width < MIN_ROUNDED_BAR_WIDTH ? 0 : Math.min(MAX_BAR_RADIUS, width / 2, height);
  const left = x - width / 2;
  const right = x + width / 2;
  const isUpward = y === baseY ? !isMirrored : y < baseY;
  return isUpward
    ? buildRectanglePath({ left, right, top: baseY - height, bottom: baseY }, radius, 0)
    : buildRectanglePath({ left, right, top: baseY, bottom: baseY + height }, 0, radius);
}

export function computeBarLayout<Point extends PlotPoint>(
  points: Point[],
  { area, scaleX, scaleY }: LayerScales,
  slot: BarSlot,
): LayerLayout<Point> {
  const baseY = scaleY(0);
  // An entry has no interval, so its bar takes half of the average spacing.
  const entryWidth = Math.min((area.right - area.left) / points.length / 2, BAR_WIDTH.maxForEntry);
  const minWidth = slot.isDecimated ? BAR_WIDTH.minDecimated : BAR_WIDTH.min;
  const marks = points.map(point => {
    const intervalWidth =
      point.end > point.start ? scaleX(point.end) - scaleX(point.start) : entryWidth;
    const slotWidth = (intervalWidth * slot.fillRatio) / slot.count;
    const width = clamp(slotWidth, minWidth, BAR_WIDTH.max);
    const offset = (slot.index - (slot.count - 1) / 2) * Math.min(slotWidth, width);
    const x = scaleX(getPointCenter(point)) + offset;
    const y = scaleY(point.value);
    const isEmpty = point.value === 0 && !point.entryCount;
    return {
      point,
      x,
      y,
      barPath: isEmpty ? '' : buildBarPath(x, width, baseY, y, slot.isMirrored),
    };
  });
  const [partialBarsPath, barsPath] = partition(marks, mark => mark.point.isPartial).map(group =>
    group.map(mark => mark.barPath).join(''),
  );
  return { marks, shapes: { type: 'bar', barsPath, partialBarsPath } };
}

/** Every point has a dot when they are far enough apart; otherwise the last and the partial ones. */
export function computeLineLayout<Point extends PlotPoint>(
  points: Point[],
  { scaleX, scaleY }: LayerScales,
  { hasDots, hasArea }: { hasDots: boolean; hasArea: boolean },
): LayerLayout<Point> {
  const marks = points.map(point => ({
    point,
    x: scaleX(getPointCenter(point)),
    y: scaleY(point.value),
  }));
  const lastMark = marks[marks.length - 1];
  const spacing = marks.length > 1 ? (lastMark.x - marks[0].x) / (marks.length - 1) : Infinity;
  const dots = marks.filter(
    mark => hasDots && (spacing >= MIN_DOT_SPACING || mark === lastMark || mark.point.isPartial),
  );
  const [partialDots, wholeDots] = partition(dots, mark => mark.point.isPartial);
  // scaleY clamps, so the area ends at the edge of an axis that does not include 0.
  const baseY = scaleY(0);
  const areaOutline =
    hasArea && marks.length > 1
      ? [{ x: marks[0].x, y: baseY }, ...marks, { x: lastMark.x, y: baseY }]
      : [];
  return {
    marks,
    shapes: {
      type: 'line',
      linePath: buildLinePath(marks),
      areaPath: buildLinePath(areaOutline),
      dotsPath: buildDotsPath(wholeDots, DOT_RADIUS),
      partialDotsPath: buildDotsPath(partialDots, DOT_RADIUS),
      isDense: spacing < MIN_REGULAR_LINE_SPACING,
    },
  };
}
