import { useDeferredValue, useMemo } from 'react';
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

  return {
    /** Undefined once the metric is deleted. */
    history,
    histories,
    /** Empty in the first render, in which the timeline would take the position of the charts. */
    sections: useDeferredValue(sections, []),
    loadOlderEntries,
    menu: useMetricMenu(),
    menuSheet: useSheet(),
    daySheet: useSheet<DayIndex>(),
    addEntry: (day?: DayIndex) => addEntry(metricId, day),
    editMetric: () => navigation.navigate('MetricEditor', { metricId }),
    goBack: () => navigation.goBack(),
  };
}
