import { useCallback, useMemo, useState } from 'react';
import type { DayIndex } from '../../../analytics/day';
import { useEntryNavigation } from '../../../hooks/useEntryNavigation';
import { useMetricMenu } from '../../../hooks/useMetricMenu';
import { useSheet } from '../../../hooks/useSheet';
import { useTimeline } from '../../../hooks/useTimeline';
import { useAppNavigation, useAppRoute } from '../../../navigation/hooks';
import { useAppSelector } from '../../../store/hooks';
import { selectMetricHistory } from '../../../store/selectors/analyticsSelectors';

export function useMetricDetailViewModel() {
  const navigation = useAppNavigation();
  const { metricId } = useAppRoute<'MetricDetail'>().params;
  const { addEntry } = useEntryNavigation();
  const history = useAppSelector(state => selectMetricHistory(state, metricId));
  const histories = useMemo(() => (history ? [history] : []), [history]);
  const { sections, loadOlderEntries } = useTimeline(histories);
  const [showsTimeline, setShowsTimeline] = useState(false);

  return {
    /** Undefined once the metric is deleted. */
    history,
    histories,
    sections: showsTimeline ? sections : [],
    /** Call it once the charts have rendered, so that they do not push visible rows down. */
    showTimeline: useCallback(() => setShowsTimeline(true), []),
    loadOlderEntries,
    menu: useMetricMenu(),
    menuSheet: useSheet(),
    daySheet: useSheet<DayIndex>(),
    addEntry: (day?: DayIndex) => addEntry(metricId, day),
    editMetric: () => navigation.navigate('MetricEditor', { metricId }),
    goBack: () => navigation.goBack(),
  };
}
