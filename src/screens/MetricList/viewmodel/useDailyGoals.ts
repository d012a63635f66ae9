import isEqual from 'lodash/isEqual';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import { selectMetricSummary } from '../../../store/selectors/analyticsSelectors';
import { selectActiveMetrics } from '../../../store/selectors/metricSelectors';

function selectDailyGoals(state: RootState) {
  const goals = selectActiveMetrics(state).flatMap(({ id, name }) => {
    const progress = selectMetricSummary(state, id)?.goalProgress;
    return progress?.goal.period === 'day' ? [{ name, progress }] : [];
  });
  return {
    goalCount: goals.length,
    metCount: goals.filter(({ progress }) => progress.isSatisfied).length,
    pendingNames: goals
      .filter(({ progress }) => progress.status === 'pending')
      .map(({ name }) => name),
  };
}

export function useDailyGoals() {
  return useAppSelector(selectDailyGoals, isEqual);
}
