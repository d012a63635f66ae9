import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppStore } from '../../../store/hooks';
import { selectEntryCount } from '../../../store/selectors/entrySelectors';
import { selectMetrics } from '../../../store/selectors/metricSelectors';

/** Formats counts as "9 metrics · 2,418 entries". */
export function useRecordCountFormat() {
  const { t } = useTranslation();
  const { formatMetricCount, formatEntryCount } = useFormatter();
  const store = useAppStore();

  function formatCounts(counts: { metricCount: number; entryCount: number }): string {
    return t('account.comparison.counts', {
      metrics: formatMetricCount(counts.metricCount),
      entries: formatEntryCount(counts.entryCount),
    });
  }

  function formatPhoneCounts(): string {
    const state = store.getState();
    return formatCounts({
      metricCount: selectMetrics(state).length,
      entryCount: selectEntryCount(state),
    });
  }

  return { formatCounts, formatPhoneCounts };
}
