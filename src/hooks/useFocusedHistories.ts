import { useIsFocused } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import type { MetricHistory } from '../analytics/history';
import { useAppSelector } from '../store/hooks';
import { selectMetricHistory } from '../store/selectors/analyticsSelectors';

/**
 * Omits deleted metrics. Keeps the last result while the screen is not focused, so that saving an
 * entry elsewhere recomputes nothing here.
 */
export function useFocusedHistories(metricIds: string[]): MetricHistory[] {
  const isFocused = useIsFocused();
  return useAppSelector(
    state => metricIds.flatMap(metricId => selectMetricHistory(state, metricId) ?? []),
    (previous, next) => !isFocused || shallowEqual(previous, next),
  );
}
