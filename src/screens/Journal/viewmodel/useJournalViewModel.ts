import { useCallback, useState } from 'react';
import type { DayIndex } from '../../../analytics/day';
import { useEntryNavigation } from '../../../hooks/useEntryNavigation';
import { useFocusedHistories } from '../../../hooks/useFocusedHistories';
import { useSheet } from '../../../hooks/useSheet';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppSelector } from '../../../store/hooks';
import { selectMetrics } from '../../../store/selectors/metricSelectors';
import { useDaySelection } from './useDaySelection';
import { useJournalSearch } from './useJournalSearch';

export function useJournalViewModel() {
  const navigation = useAppNavigation();
  const { addEntry } = useEntryNavigation();
  const metrics = useAppSelector(selectMetrics);
  const selection = useDaySelection();
  const addSheet = useSheet<DayIndex>();
  const [isMonthView, setIsMonthView] = useState(false);
  const [filterMetricId, setFilterMetricId] = useState<string>();

  // The filter ends when its metric is deleted.
  const filterMetric = metrics.find(({ id }) => id === filterMetricId);
  const visibleMetrics = filterMetric ? [filterMetric] : metrics;
  const loggableMetrics = visibleMetrics.filter(({ archived }) => !archived);
  const histories = useFocusedHistories(visibleMetrics.map(({ id }) => id));

  const onlyMetricId = loggableMetrics.length === 1 ? loggableMetrics[0].id : undefined;
  const openAddSheet = addSheet.open;
  const addEntryToDay = useCallback(
    (day: DayIndex) => (onlyMetricId ? addEntry(onlyMetricId, day) : openAddSheet(day)),
    [onlyMetricId, addEntry, openAddSheet],
  );

  return {
    metrics,
    loggableMetrics,
    histories,
    hasEntries: histories.some(({ entries }) => entries.length > 0),
    selection,
    search: useJournalSearch(histories),
    filterMetric,
    setFilterMetricId,
    clearFilter: () => setFilterMetricId(undefined),
    isMonthView,
    toggleMonthView() {
      selection.selectDay(selection.selectedDay);
      setIsMonthView(!isMonthView);
    },
    filterSheet: useSheet(),
    daySheet: useSheet<DayIndex>(),
    addSheet,
    addEntry,
    /** Asks for the metric when there are several. Undefined when all are archived. */
    addEntryToDay: loggableMetrics.length > 0 ? addEntryToDay : undefined,
    openMetricEditor: () => navigation.navigate('MetricEditor', {}),
    openPresetGallery: () => navigation.navigate('PresetGallery'),
  };
}

export interface JournalProps {
  viewModel: ReturnType<typeof useJournalViewModel>;
}
