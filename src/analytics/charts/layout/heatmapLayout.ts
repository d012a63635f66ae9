import { groups } from 'd3-array';
import range from 'lodash/range';
import { DAYS_PER_WEEK } from '../../../utils/time';
import type { Calendar } from '../../calendar';
import type { DayIndex, DayRange } from '../../day';
import { getPeriodRange } from '../../periods';
import { getMonthIndex } from './dateTicks';
import { estimateMaxTextWidth, type Label, type Viewport } from './viewport';

/** Up to this many weeks are laid out like a month calendar. */
const MAX_WEEK_ROW_COUNT = 6;
const MONTHS_PER_SECTION = 3;
const MIN_COLUMN_WIDTH = 15;
const SCROLLING_COLUMN_WIDTH = 20;
const MAX_ROW_HEIGHT = 44;
const LABEL_GAP = 8;

/** Consecutive weeks that are drawn together; a scrolling list draws only the visible sections. */
export interface HeatmapSection {
  /** The first day of the first week. It can precede the range. */
  firstDay: DayIndex;
  weekCount: number;
  width: number;
}

export interface HeatmapLayout {
  /** Whether each week is a row or a column. */
  weekDirection: 'row' | 'column';
  isScrollable: boolean;
  columnWidth: number;
  rowHeight: number;
  /** Height of the column labels. */
  headerHeight: number;
  /** Width of the row labels. */
  gutterWidth: number;
  height: number;
  rowLabels: Label[];
  /** Newest first. */
  sections: HeatmapSection[];
}

/** A week belongs to the month of its last day, so a month starts in the column of its 1st. */
export function getWeekMonthIndex(weekFirstDay: DayIndex, { lastDay }: DayRange): number {
  return getMonthIndex(Math.min(weekFirstDay + DAYS_PER_WEEK - 1, lastDay));
}

/** Sections start with a month, so no month label crosses a section's edge. */
function groupWeeksByQuarter(weeks: DayIndex[], dayRange: DayRange): DayIndex[][] {
  const getQuarterIndex = (week: DayIndex) =>
    Math.floor(getWeekMonthIndex(week, dayRange) / MONTHS_PER_SECTION);
  return groups(weeks, getQuarterIndex).map(([, quarterWeeks]) => quarterWeeks);
}

export function computeHeatmapLayout(
  dayRange: DayRange,
  calendar: Calendar,
  { width, height, fontSize, formatter }: Viewport,
): HeatmapLayout {
  const { firstDay } = getPeriodRange(calendar, 'week', dayRange.firstDay);
  const weeks = range(firstDay, dayRange.lastDay + 1, DAYS_PER_WEEK);
  const hasWeekRows = weeks.length <= MAX_WEEK_ROW_COUNT;
  const rowTexts = hasWeekRows
    ? weeks.map(week => formatter.formatDay(week, 'dayMonth'))
    : range(DAYS_PER_WEEK).map(offset => formatter.formatDay(firstDay + offset, 'narrowWeekday'));

  const headerHeight = Math.ceil(fontSize) + LABEL_GAP;
  const rowHeight = Math.min(Math.floor((height - headerHeight) / rowTexts.length), MAX_ROW_HEIGHT);
  const gutterWidth = Math.ceil(estimateMaxTextWidth(rowTexts, fontSize)) + LABEL_GAP;
  const fittedWidth = (width - gutterWidth) / (hasWeekRows ? DAYS_PER_WEEK : weeks.length);
  const isScrollable = !hasWeekRows && fittedWidth < MIN_COLUMN_WIDTH;
  const columnWidth = isScrollable ? SCROLLING_COLUMN_WIDTH : fittedWidth;
  const weekGroups = isScrollable ? groupWeeksByQuarter(weeks, dayRange).reverse() : [weeks];

  return {
    weekDirection: hasWeekRows ? 'row' : 'column',
    isScrollable,
    columnWidth,
    rowHeight,
    headerHeight,
    gutterWidth,
    height: headerHeight + rowTexts.length * rowHeight,
    rowLabels: rowTexts.map((text, rowIndex) => ({
      text,
      x: 0,
      y: headerHeight + (rowIndex + 0.5) * rowHeight,
      anchor: 'start',
    })),
    sections: weekGroups.map(sectionWeeks => ({
      firstDay: sectionWeeks[0],
      weekCount: sectionWeeks.length,
      width: columnWidth * (hasWeekRows ? DAYS_PER_WEEK : sectionWeeks.length),
    })),
  };
}
