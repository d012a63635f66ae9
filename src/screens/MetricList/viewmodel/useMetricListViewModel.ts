import uniq from 'lodash/uniq';
import { useMemo, useState } from 'react';
import { useBackPress } from '../../../hooks/useBackPress';
import { useCalendar } from '../../../hooks/useCalendar';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSheet } from '../../../hooks/useSheet';
import type { Metric } from '../../../models/metric';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectActiveMetrics,
  selectArchivedMetrics,
} from '../../../store/selectors/metricSelectors';
import { selectIsSyncOverdue } from '../../../store/selectors/syncSelectors';
import { reorderMetrics } from '../../../store/thunks/metricThunks';
import { matchesSearch } from '../../../utils/searchText';

export function useMetricListViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { today } = useCalendar();
  const { formatDay } = useFormatter();
  const metrics = useAppSelector(selectActiveMetrics);
  const hasArchivedMetrics = useAppSelector(selectArchivedMetrics).length > 0;
  const [isSearching, setIsSearching] = useState(false);
  const [query, setQuery] = useState('');
  const [selectedCategory, selectCategory] = useState<string>();

  const categories = uniq(metrics.map(metric => metric.category));
  // The selected category disappears with its last metric.
  const category = categories.find(name => name === selectedCategory);
  const visibleMetrics = useMemo(
    () =>
      isSearching
        ? metrics.filter(metric => matchesSearch(`${metric.name} ${metric.category}`, query))
        : metrics.filter(metric => category === undefined || metric.category === category),
    [metrics, isSearching, query, category],
  );

  useBackPress(isSearching ? () => setIsSearching(false) : undefined);

  /** A filter could hide the metric that the user is about to create. */
  function clearFilters() {
    setIsSearching(false);
    selectCategory(undefined);
  }

  return {
    todayLabel: formatDay(today, 'longWeekdayDayMonth'),
    metrics,
    visibleMetrics,
    hasArchivedMetrics,
    canReorder: metrics.length > 1,
    isSyncOverdue: useAppSelector(selectIsSyncOverdue),
    categories,
    category,
    selectCategory,
    isSearching,
    query,
    setQuery,
    toggleSearch() {
      setIsSearching(!isSearching);
      setQuery('');
    },
    newMetricSheet: useSheet(),
    menuSheet: useSheet<Metric>(),
    reorderSheet: useSheet(),
    reorderMetrics: (orderedIds: string[]) => dispatch(reorderMetrics(orderedIds)),
    openMetricEditor(name?: string) {
      clearFilters();
      navigation.navigate('MetricEditor', { name });
    },
    openPresetGallery() {
      clearFilters();
      navigation.navigate('PresetGallery');
    },
    openArchivedMetrics: () => navigation.navigate('ArchivedMetrics'),
    openAccount: () => navigation.navigate('Account'),
  };
}

export interface MetricListProps {
  viewModel: ReturnType<typeof useMetricListViewModel>;
}
