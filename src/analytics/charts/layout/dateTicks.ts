import range from 'lodash/range';
import type { Period } from '../../../models/metric';
import { DAYS_PER_WEEK, MS_PER_DAY } from '../../../utils/time';
import { countDays, toUtcDate, type DayIndex, type DayRange } from '../../day';
import { getPeriodRange } from '../../periods';
import type { TimeAxis } from '../plotModel';
import type { AxisDayFormat, Scale, Viewport } from './viewport';
import { findFittingTicks, fitTicks, LABEL_GAPS, MAX_X_TICK_COUNT, type XTick } from './xTicks';

interface TickInterval {
  unit: Period;
  unitCount: number;
  format: AxisDayFormat;
}

const MONTHS_PER_YEAR = 12;
const MAX_DAY_COUNTS: Record<Period, number> = { day: 1, week: DAYS_PER_WEEK, month: 31 };
const MAX_ZOOM_FACTOR = 4;
const MIN_PERIOD_COUNT = 7;
const YEAR_STEPS = [1, 2, 5, 10, 20, 50, 100, 500];

function listIntervals(unit: Period, unitCounts: number[], format: AxisDayFormat): TickInterval[] {
  return unitCounts.map(unitCount => ({ unit, unitCount, format }));
}

/** In order of preference. */
const TICK_INTERVALS = [
  ...listIntervals('day', [1], 'shortWeekday'),
  ...listIntervals('day', [2, 3, 4], 'dayMonth'),
  ...listIntervals('week', [1, 2, 3], 'dayMonth'),
  ...listIntervals('month', [1, 2, 3, 4], 'month'),
  ...listIntervals('month', [4, 6], 'monthYear'),
  ...listIntervals(
    'month',
    YEAR_STEPS.map(yearCount => yearCount * MONTHS_PER_YEAR),
    'year',
  ),
];

/** Returns the number of months from January of year 0 to the month of day. */
export function getMonthIndex(day: DayIndex): number {
  const date = toUtcDate(day);
  return date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth();
}

export function getMonthStart(monthIndex: number): DayIndex {
  return new Date(0).setUTCFullYear(0, monthIndex) / MS_PER_DAY;
}

/** Zooms in on the tracked days, so that they are not crowded at the end. Covers whole periods. */
export function getAxisRange(axis: TimeAxis): DayRange {
  const { firstDay, lastDay } = axis.range;
  const { calendar, period = 'day', trackingStartDay = firstDay } = axis;
  const minDayCount = Math.max(
    Math.floor(countDays(axis.range) / MAX_ZOOM_FACTOR),
    MIN_PERIOD_COUNT * MAX_DAY_COUNTS[period],
  );
  const zoomedFirstDay = Math.min(trackingStartDay, lastDay - minDayCount + 1);
  return {
    firstDay: getPeriodRange(calendar, period, Math.max(firstDay, zoomedFirstDay)).firstDay,
    lastDay: getPeriodRange(calendar, period, lastDay).lastDay,
  };
}

/** Months are counted from January; days and weeks are counted back from the last one. */
function listTickDays(axis: TimeAxis, { unit, unitCount }: TickInterval): DayIndex[] {
  const { firstDay, lastDay } = getAxisRange(axis);
  if (unit === 'month') {
    return range(getMonthIndex(firstDay), getMonthIndex(lastDay) + 1)
      .filter(monthIndex => monthIndex % unitCount === 0)
      .map(getMonthStart)
      .filter(day => day >= firstDay);
  }
  const lastTickDay = getPeriodRange(axis.calendar, unit, lastDay).firstDay;
  return range(lastTickDay, firstDay - 1, -unitCount * MAX_DAY_COUNTS[unit]).reverse();
}

/** A tick is centred on its day, or on its period when the axis plots periods of the tick's unit. */
export function computeDateTicks(axis: TimeAxis, scaleX: Scale, viewport: Viewport): XTick[] {
  const { calendar, period = 'day' } = axis;

  function buildTick(day: DayIndex, { unit, format }: TickInterval): XTick {
    const { lastDay } = getPeriodRange(calendar, unit === period ? period : 'day', day);
    const namesYear = format === 'month' && getMonthIndex(day) % MONTHS_PER_YEAR === 0;
    return {
      x: scaleX((day + lastDay + 1) / 2),
      text: viewport.formatter.formatDay(day, namesYear ? 'year' : format),
    };
  }

  const dayCount = countDays(getAxisRange(axis));
  const intervals = TICK_INTERVALS.filter(
    ({ unit, unitCount }) =>
      MAX_DAY_COUNTS[unit] >= MAX_DAY_COUNTS[period] &&
      dayCount <= MAX_X_TICK_COUNT * unitCount * MAX_DAY_COUNTS[unit],
  );
  return findFittingTicks(intervals, interval => {
    const ticks = listTickDays(axis, interval).map(day => buildTick(day, interval));
    const minGap = interval.format === 'shortWeekday' ? LABEL_GAPS.dense : LABEL_GAPS.regular;
    return fitTicks(ticks, viewport, minGap);
  });
}
