import { useMemo } from 'react';
import { getEntryDay } from '../../../analytics/calendar';
import { computeGoalProgress } from '../../../analytics/goals';
import { getEntryOverview, type MetricHistory } from '../../../analytics/history';
import { computeStreaks } from '../../../analytics/streaks';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSheet } from '../../../hooks/useSheet';
import { buildHeadline } from '../services/buildHeadline';
import type { StatisticItem } from '../services/statisticItems';
import { listStreakItems } from '../services/streakItems';

export function useSummaryViewModel(history: MetricHistory) {
  const formatter = useFormatter();
  const goalProgress = useMemo(() => computeGoalProgress(history), [history]);
  const streaks = useMemo(() => computeStreaks(history), [history]);
  const { metric, calendar } = history;
  const { lastEntry } = getEntryOverview(history);
  return {
    headline: buildHeadline(history, goalProgress, formatter),
    lastEntryDay: lastEntry && getEntryDay(calendar, lastEntry, metric.dayAttribution),
    goalProgress,
    streaks,
    streakItems: listStreakItems(streaks, goalProgress, formatter),
    streakSheet: useSheet<StatisticItem>(),
  };
}
