import uniq from 'lodash/uniq';
import type { Bounds, Position } from './viewport';

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}

function formatPosition(x: number, y: number): string {
  return `${roundCoordinate(x)},${roundCoordinate(y)}`;
}

export function buildLinePath(positions: Position[]): string {
  const segments = positions.map(({ x, y }) => formatPosition(x, y));
  return segments.length > 1 ? `M${segments.join('L')}` : '';
}

export function buildHorizontalLinesPath(ys: number[], { left, right }: Bounds): string {
  return uniq(ys)
    .map(y => `M${formatPosition(left, y)}H${roundCoordinate(right)}`)
    .join('');
}

export function buildDotsPath(positions: Position[], radius: number): string {
  const arc = `a${radius},${radius} 0 1 0 `;
  const circle = `${arc}${2 * radius},0${arc}${-2 * radius},0Z`;
  return positions.map(({ x, y }) => `M${formatPosition(x - radius, y)}${circle}`).join('');
}

/** Returns a clockwise quarter circle; xSign and ySign give the direction of its end point. */
function buildCorner(radius: number, xSign: number, ySign: number): string {
  return radius > 0
    ? `a${formatPosition(radius, radius)} 0 0 1 ${formatPosition(xSign * radius, ySign * radius)}`
    : '';
}

export function buildRectanglePath(
  { left, right, top, bottom }: Bounds,
  topRadius: number,
  bottomRadius = topRadius,
): string {
  return (
    `M${formatPosition(left, top + topRadius)}${buildCorner(topRadius, 1, -1)}` +
    `H${roundCoordinate(right - topRadius)}${buildCorner(topRadius, 1, 1)}` +
    `V${roundCoordinate(bottom - bottomRadius)}${buildCorner(bottomRadius, -1, 1)}` +
    `H${roundCoordinate(left + bottomRadius)}${buildCorner(bottomRadius, -1, -1)}Z`
  );
}
