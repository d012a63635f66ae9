import { useFormatter } from '../../../hooks/useFormatter';
import { useMetricMenu } from '../../../hooks/useMetricMenu';
import type { Metric } from '../../../models/metric';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppSelector } from '../../../store/hooks';
import { selectEntriesByMetricId } from '../../../store/selectors/entrySelectors';
import { selectArchivedMetrics } from '../../../store/selectors/metricSelectors';

export function useArchivedMetricsViewModel() {
  const navigation = useAppNavigation();
  const { formatEntryCount } = useFormatter();
  const { toggleArchived } = useMetricMenu();
  const entriesByMetricId = useAppSelector(selectEntriesByMetricId);
  return {
    metrics: useAppSelector(selectArchivedMetrics),
    getEntryCountLabel: (metric: Metric) => formatEntryCount(entriesByMetricId[metric.id].length),
    openDetail: (metric: Metric) => navigation.navigate('MetricDetail', { metricId: metric.id }),
    restoreMetric: toggleArchived,
  };
}
