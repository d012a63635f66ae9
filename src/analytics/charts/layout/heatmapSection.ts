import { groups } from 'd3-array';
import range from 'lodash/range';
import { DAYS_PER_WEEK } from '../../../utils/time';
import type { DayIndex, DayRange } from '../../day';
import { OUTLINE_SHADE, SHADE_COUNT, type HeatmapData } from '../heatmap';
import { getMonthStart } from './dateTicks';
import { getWeekMonthIndex, type HeatmapLayout, type HeatmapSection } from './heatmapLayout';
import { buildRectanglePath } from './paths';
import {
  estimateTextWidth,
  type AxisDayFormat,
  type Label,
  type Position,
  type Viewport,
} from './viewport';

const CELL_RADIUS = 4;
/** An outline is inset further, because half of its stroke lies outside its path. */
const CELL_INSETS = { filled: 1.5, outline: 2.25 };

export interface SectionShapes {
  /** The days without entries. */
  emptyPath: string;
  /** Indexed by shade. */
  shadePaths: string[];
  columnLabels: Label[];
}

/** Returns the days of dayRange that lie in section. */
export function getSectionRange(section: HeatmapSection, dayRange: DayRange): DayRange {
  return {
    firstDay: Math.max(section.firstDay, dayRange.firstDay),
    lastDay: Math.min(section.firstDay + section.weekCount * DAYS_PER_WEEK - 1, dayRange.lastDay),
  };
}

export function buildCellPath(
  layout: HeatmapLayout,
  section: HeatmapSection,
  day: DayIndex,
  inset = CELL_INSETS.filled,
): string {
  const { weekDirection, columnWidth, rowHeight, headerHeight } = layout;
  const weekIndex = Math.floor((day - section.firstDay) / DAYS_PER_WEEK);
  const weekdayIndex = (day - section.firstDay) % DAYS_PER_WEEK;
  const x = (weekDirection === 'column' ? weekIndex : weekdayIndex) * columnWidth;
  const y = headerHeight + (weekDirection === 'column' ? weekdayIndex : weekIndex) * rowHeight;
  const bounds = {
    left: x + inset,
    right: x + columnWidth - inset,
    top: y + inset,
    bottom: y + rowHeight - inset,
  };
  return buildRectanglePath(bounds, Math.min(CELL_RADIUS, rowHeight / 4));
}

/** position is relative to the section. Returns undefined outside its cells. */
export function findDayAt(
  layout: HeatmapLayout,
  section: HeatmapSection,
  dayRange: DayRange,
  { x, y }: Position,
): DayIndex | undefined {
  const columnIndex = Math.floor(x / layout.columnWidth);
  const rowIndex = Math.floor((y - layout.headerHeight) / layout.rowHeight);
  const [weekIndex, weekdayIndex] =
    layout.weekDirection === 'column' ? [columnIndex, rowIndex] : [rowIndex, columnIndex];
  const day = section.firstDay + weekIndex * DAYS_PER_WEEK + weekdayIndex;
  const { firstDay, lastDay } = getSectionRange(section, dayRange);
  const isCell =
    weekdayIndex >= 0 && weekdayIndex < DAYS_PER_WEEK && day >= firstDay && day <= lastDay;
  return isCell ? day : undefined;
}

function listWeekdayLabels(
  { columnWidth }: HeatmapLayout,
  { firstDay }: HeatmapSection,
  { formatter, fontSize }: Viewport,
): Label[] {
  return range(DAYS_PER_WEEK).map(offset => ({
    text: formatter.formatDay(firstDay + offset, 'narrowWeekday'),
    x: (offset + 0.5) * columnWidth,
    y: fontSize * 0.75,
    anchor: 'middle',
  }));
}

/** Each month gets the longest label that fits its columns; a scrolling heatmap names the year. */
function listMonthLabels(
  { columnWidth, isScrollable }: HeatmapLayout,
  section: HeatmapSection,
  dayRange: DayRange,
  { formatter, fontSize }: Viewport,
): Label[] {
  const formats: AxisDayFormat[] = isScrollable ? ['monthYear', 'month'] : ['month'];
  const columnsByMonth = groups(range(section.weekCount), columnIndex =>
    getWeekMonthIndex(section.firstDay + columnIndex * DAYS_PER_WEEK, dayRange),
  );
  return columnsByMonth.flatMap(([monthIndex, columnIndexes]) => {
    const maxWidth = columnIndexes.length * columnWidth - CELL_INSETS.filled;
    const text = formats
      .map(format => formatter.formatDay(getMonthStart(monthIndex), format))
      .find(candidate => estimateTextWidth(candidate, fontSize) <= maxWidth);
    const x = columnIndexes[0] * columnWidth + CELL_INSETS.filled;
    return text === undefined ? [] : { text, x, y: fontSize * 0.75, anchor: 'start' };
  });
}

export function computeSectionShapes(
  data: HeatmapData,
  layout: HeatmapLayout,
  section: HeatmapSection,
  viewport: Viewport,
): SectionShapes {
  let emptyPath = '';
  const shadePaths = new Array<string>(SHADE_COUNT + 1).fill('');
  const { firstDay, lastDay } = getSectionRange(section, data.range);
  for (let day = firstDay; day <= lastDay; day++) {
    const shade = data.cells.get(day)?.shade;
    if (shade === undefined) {
      emptyPath += buildCellPath(layout, section, day);
    } else {
      const inset = shade === OUTLINE_SHADE ? CELL_INSETS.outline : CELL_INSETS.filled;
      shadePaths[shade] += buildCellPath(layout, section, day, inset);
    }
  }
  const columnLabels =
    layout.weekDirection === 'row'
      ? listWeekdayLabels(layout, section, viewport)
      : listMonthLabels(layout, section, data.range, viewport);
  return { emptyPath, shadePaths, columnLabels };
}
