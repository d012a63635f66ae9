import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Correlation } from '../../../analytics/correlations/correlation';
import { useSheet } from '../../../hooks/useSheet';
import { MIN_COMBINED_METRIC_COUNT } from '../../../models/limits';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppSelector } from '../../../store/hooks';
import { selectActiveMetrics } from '../../../store/selectors/metricSelectors';
import { useCombination } from './useCombination';
import { useCorrelationReport } from './useCorrelationReport';
import { useSavedCharts, type SavedChart } from './useSavedCharts';

export function useCombineViewModel() {
  const navigation = useAppNavigation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const activeMetrics = useAppSelector(selectActiveMetrics);
  const editor = useCombination(activeMetrics);

  function openSavedChart({ combination }: SavedChart) {
    editor.updateCombination(combination);
    scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return {
    ...editor,
    ...useSavedCharts(editor.combination),
    activeMetrics,
    hasEnoughMetrics: activeMetrics.length >= MIN_COMBINED_METRIC_COUNT,
    hasChart: editor.selectedMetrics.length >= MIN_COMBINED_METRIC_COUNT,
    correlationReport: useCorrelationReport(activeMetrics),
    scrollViewRef,
    metricSheet: useSheet(),
    correlationSheet: useSheet<Correlation>(),
    openSavedChart,
    createMetric: () => navigation.navigate('MetricEditor', {}),
    browsePresets: () => navigation.navigate('PresetGallery'),
  };
}
