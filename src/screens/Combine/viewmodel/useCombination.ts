import xor from 'lodash/xor';
import { useMemo, useState } from 'react';
import { useFocusedHistories } from '../../../hooks/useFocusedHistories';
import { MIN_COMBINED_METRIC_COUNT } from '../../../models/limits';
import type { Metric } from '../../../models/metric';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/slices/settingsSlice';
import { resolveCombination, type Combination } from '../services/combination';

const DEFAULT_OPTIONS = { operation: 'overlay', type: 'line', grouping: 'day' } as const;

/** Holds the chart being edited. It starts as an overlay of the first two active metrics. */
export function useCombination(activeMetrics: Metric[]) {
  const { defaultRange } = useAppSelector(selectSettings);
  const [choices, setChoices] = useState<Partial<Combination>>({});
  const defaultMetrics = activeMetrics.slice(0, MIN_COMBINED_METRIC_COUNT);
  const histories = useFocusedHistories(choices.metricIds ?? defaultMetrics.map(({ id }) => id));
  const selectedMetrics = useMemo(() => histories.map(history => history.metric), [histories]);
  const combination = useMemo(
    () =>
      resolveCombination({ ...DEFAULT_OPTIONS, range: defaultRange, ...choices }, selectedMetrics),
    [defaultRange, choices, selectedMetrics],
  );

  function updateCombination(changes: Partial<Combination>) {
    setChoices(previous => ({ ...previous, ...changes }));
  }

  return {
    combination,
    histories,
    selectedMetrics,
    updateCombination,
    toggleMetric: (metric: Metric) =>
      updateCombination({ metricIds: xor(combination.metricIds, [metric.id]) }),
  };
}
