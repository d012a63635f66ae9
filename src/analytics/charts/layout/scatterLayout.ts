import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import type { ScatterPoint, Trend } from '../../regression';
import { computeExtent, type Extent, type ScatterPlotModel, type ValueAxis } from '../plotModel';
import type { Quantity } from '../quantity';
import { decimateScatter } from './decimate';
import { computeFrame, type Frame } from './frame';
import type { Mark } from './marks';
import { buildDotsPath, buildLinePath } from './paths';
import { computeValueTicks, normalizeExtent } from './valueTicks';
import type { Position, Viewport } from './viewport';
import { buildYAxis } from './yAxes';

const X_PADDING_RATIO = 0.08;
/** Above this count, dots are smaller and decimated. */
const MAX_SPARSE_POINT_COUNT = 400;
const DOT_RADII = { sparse: 4, dense: 2.5 };
const GRID_CELL_SIZE = 5;
const MAX_PATH_COUNT = 8;

export interface ScatterLayout<Point> {
  frame: Frame;
  marks: Mark<Point>[];
  /** Several translucent paths, because dots darken only where separate paths overlap. */
  dotPaths: string[];
  trendPath: string;
}

function buildXAxis(dataExtent: Extent, quantity: Quantity): ValueAxis {
  const hasFixedExtent = quantity.type === 'rating' || quantity.type === 'boolean';
  const { min, max } = hasFixedExtent
    ? computeValueTicks(dataExtent, quantity)
    : normalizeExtent(dataExtent, quantity);
  const padding = (max - min) * X_PADDING_RATIO;
  return { type: 'value', quantity, min: min - padding, max: max + padding };
}

/** Returns the ends of the trend line over xExtent, moved along the line into yDomain. */
function clipTrend({ slope, intercept }: Trend, xExtent: Extent, yDomain: Extent): ScatterPoint[] {
  return [xExtent.min, xExtent.max].map(x => {
    const y = intercept + slope * x;
    const clippedY = clamp(y, yDomain.min, yDomain.max);
    return { x: clippedY === y ? x : (clippedY - intercept) / slope, y: clippedY };
  });
}

export function computeScatterLayout<Point extends ScatterPoint>(
  { points, trend, xQuantity, yQuantity }: ScatterPlotModel<Point>,
  viewport: Viewport,
): ScatterLayout<Point> {
  const xExtent = computeExtent(points.map(point => point.x));
  const yExtent = computeExtent(points.map(point => point.y));
  const xAxis = buildXAxis(xExtent, xQuantity);
  const yAxis = buildYAxis(yExtent, yQuantity, viewport.formatter);
  const frame = computeFrame(xAxis, [yAxis], viewport);
  const [scaleY] = frame.yScales;

  const isDense = points.length > MAX_SPARSE_POINT_COUNT;
  const grid = {
    xDomain: xAxis,
    yDomain: yAxis,
    columnCount: Math.ceil(viewport.width / GRID_CELL_SIZE),
    rowCount: Math.ceil(viewport.height / GRID_CELL_SIZE),
  };
  const drawnPoints = isDense ? decimateScatter(points, grid) : points;
  const marks = drawnPoints.map(point => ({ point, x: frame.scaleX(point.x), y: scaleY(point.y) }));
  const trendEnds = trend ? clipTrend(trend, xExtent, yAxis) : [];
  return {
    frame,
    marks,
    dotPaths: chunk(marks, Math.ceil(marks.length / MAX_PATH_COUNT)).map(pathMarks =>
      buildDotsPath(pathMarks, isDense ? DOT_RADII.dense : DOT_RADII.sparse),
    ),
    trendPath: buildLinePath(trendEnds.map(({ x, y }) => ({ x: frame.scaleX(x), y: scaleY(y) }))),
  };
}

export function findNearestScatterPoint<Point>(
  layout: ScatterLayout<Point>,
  { x, y }: Position,
): Point | undefined {
  return minBy(layout.marks, mark => Math.hypot(mark.x - x, mark.y - y))?.point;
}
