import { useMemo } from 'react';
import type { DayIndex } from '../../../analytics/day';
import type { MetricHistory } from '../../../analytics/history';
import { getPeriodRange } from '../../../analytics/periods';
import { computeActivity, type Activity } from '../../../analytics/timeline/activity';
import { useCalendar } from '../../../hooks/useCalendar';
import type { Period } from '../../../models/metric';

/** Returns the activity in the period that contains day. */
export function useActivity(histories: MetricHistory[], period: Period, day: DayIndex): Activity {
  const { firstDay, lastDay } = getPeriodRange(useCalendar(), period, day);
  return useMemo(
    () => computeActivity(histories, { firstDay, lastDay }),
    [histories, firstDay, lastDay],
  );
}
