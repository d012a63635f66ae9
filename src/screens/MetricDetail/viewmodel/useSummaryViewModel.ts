import { useMemo } from 'react';
import { computeGoalProgress } from '../../../analytics/goals';
import type { MetricHistory } from '../../../analytics/history';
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
  return {
    headline: buildHeadline(history, goalProgress, formatter),
    goalProgress,
    streaks,
    streakItems: listStreakItems(streaks, goalProgress, formatter),
    streakSheet: useSheet<StatisticItem>(),
  };
}
