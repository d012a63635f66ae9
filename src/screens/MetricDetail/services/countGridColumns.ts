import clamp from 'lodash/clamp';
import { estimateTextWidth } from '../../../analytics/charts/layout/viewport';
import { textVariants } from '../../../theme';
import type { StatisticItem } from './statisticItems';

const MAX_COLUMN_COUNT = 3;
/** Widths in points at a font scale of 1. */
const MIN_COLUMN_WIDTH = 98;
const COLUMN_GAP = 8;
const STREAK_ICON_WIDTH = 20;

function estimateWidth({ value, isActiveStreak }: StatisticItem): number {
  const { figure = '', unit = '' } = value ?? {};
  return (
    (isActiveStreak ? STREAK_ICON_WIDTH : 0) +
    estimateTextWidth(figure, textVariants.subheading.fontSize) +
    estimateTextWidth(` ${unit}`, textVariants.inlineUnit.fontSize) +
    COLUMN_GAP
  );
}

/** Returns the fewest equal columns that need the fewest rows, with each value on one line. */
export function countGridColumns(items: StatisticItem[], gridWidth: number): number {
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, ...items.map(estimateWidth));
  const maxColumnCount = clamp(Math.floor(gridWidth / columnWidth), 1, MAX_COLUMN_COUNT);
  const rowCount = Math.ceil(items.length / maxColumnCount);
  return Math.ceil(items.length / rowCount);
}
