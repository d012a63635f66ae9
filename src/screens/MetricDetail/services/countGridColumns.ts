import clamp from 'lodash/clamp';
import type { StatisticItem } from './statisticItems';

const MAX_COLUMN_COUNT = 3;
const MIN_COLUMN_WIDTH = 98;
/** Average character widths in points at a font scale of 1. */
const FIGURE_CHARACTER_WIDTH = 11;
const UNIT_CHARACTER_WIDTH = 8;

function estimateWidth({ value }: StatisticItem): number {
  const { figure = '', unit = '' } = value ?? {};
  return figure.length * FIGURE_CHARACTER_WIDTH + unit.length * UNIT_CHARACTER_WIDTH;
}

/** Returns how many equal columns fit gridWidth with each value on one line. */
export function countGridColumns(items: StatisticItem[], gridWidth: number): number {
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, ...items.map(estimateWidth));
  return clamp(Math.floor(gridWidth / columnWidth), 1, MAX_COLUMN_COUNT);
}
