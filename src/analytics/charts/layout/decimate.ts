import type { ScatterPoint } from '../../regression';
import type { Extent, PlotPoint } from '../plotModel';

/** Keeps the lowest and highest point of each of columnCount columns, and both end points. */
export function decimateSeries<Point extends PlotPoint>(
  points: Point[],
  domain: Extent,
  columnCount: number,
): Point[] {
  if (points.length <= 2 * columnCount) {
    return points;
  }
  const columnWidth = (domain.max - domain.min) / columnCount;
  const keptIndexes = new Set([0]);
  let index = 0;
  while (index < points.length) {
    const columnIndex = Math.floor((points[index].start - domain.min) / columnWidth);
    const columnEnd = domain.min + (columnIndex + 1) * columnWidth;
    let minIndex = index;
    let maxIndex = index;
    for (index++; index < points.length && points[index].start < columnEnd; index++) {
      const { value } = points[index];
      minIndex = value < points[minIndex].value ? index : minIndex;
      maxIndex = value > points[maxIndex].value ? index : maxIndex;
    }
    keptIndexes.add(Math.min(minIndex, maxIndex)).add(Math.max(minIndex, maxIndex));
  }
  keptIndexes.add(points.length - 1);
  return Array.from(keptIndexes, keptIndex => points[keptIndex]);
}

export interface ScatterGrid {
  xDomain: Extent;
  yDomain: Extent;
  columnCount: number;
  rowCount: number;
}

/** Keeps the last point of each grid cell, so that every outlier remains. */
export function decimateScatter<Point extends ScatterPoint>(
  points: Point[],
  { xDomain, yDomain, columnCount, rowCount }: ScatterGrid,
): Point[] {
  const columnWidth = (xDomain.max - xDomain.min) / columnCount;
  const rowHeight = (yDomain.max - yDomain.min) / rowCount;
  const pointsByCell = new Map<number, Point>();
  points.forEach(point => {
    const columnIndex = Math.floor((point.x - xDomain.min) / columnWidth);
    const rowIndex = Math.floor((point.y - yDomain.min) / rowHeight);
    pointsByCell.set(rowIndex * (columnCount + 1) + columnIndex, point);
  });
  return Array.from(pointsByCell.values());
}
