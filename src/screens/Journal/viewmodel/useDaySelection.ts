import moment from 'moment';
import { useState } from 'react';
import { toUtcDate, type DayIndex } from '../../../analytics/day';
import { getPeriodRange } from '../../../analytics/periods';
import { useCalendar } from '../../../hooks/useCalendar';
import { DAYS_PER_WEEK, MS_PER_DAY } from '../../../utils/time';

/** Tracks the day that the calendars highlight: the one last selected or scrolled to. */
export function useDaySelection() {
  const calendar = useCalendar();
  const { today } = calendar;
  const [anchorDay, setAnchorDay] = useState<DayIndex>();
  const [visibleDay, setVisibleDay] = useState<DayIndex>();
  const [selectionCount, setSelectionCount] = useState(0);
  const selectedDay = Math.min(visibleDay ?? anchorDay ?? today, today);

  function selectDay(day: DayIndex) {
    setAnchorDay(day < today ? day : undefined);
    setVisibleDay(undefined);
    setSelectionCount(count => count + 1);
  }

  return {
    selectedDay,
    /** The past day on which the list starts. Undefined while the list follows today. */
    anchorDay,
    /** Changes whenever the list has to restart from its first row. */
    anchorKey: `${anchorDay ?? today}:${selectionCount}`,
    selectDay,
    setVisibleDay,
    selectToday: () => selectDay(today),
    shiftWeek: (weekCount: number) => selectDay(selectedDay + weekCount * DAYS_PER_WEEK),
    /** Selects the month's last day, so that the list starts with the whole month. */
    shiftMonth(monthCount: number) {
      const date = moment.utc(toUtcDate(selectedDay)).add(monthCount, 'months');
      selectDay(getPeriodRange(calendar, 'month', date.valueOf() / MS_PER_DAY).lastDay);
    },
  };
}
