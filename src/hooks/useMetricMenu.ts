import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../components/MenuSheet';
import type { Metric } from '../models/metric';
import { useAppNavigation } from '../navigation/hooks';
import { useAppDispatch } from '../store/hooks';
import { setMetricArchived } from '../store/thunks/metricThunks';
import { useSheet } from './useSheet';
import { useSnackbar } from './useSnackbar';

/** Builds the menu items for a metric. Pass deleteSheet to a DeleteMetricSheet. */
export function useMetricMenu() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const deleteSheet = useSheet<Metric>();

  function toggleArchived({ id, name, archived }: Metric) {
    dispatch(setMetricArchived(id, !archived));
    showSnackbar({
      text: t(archived ? 'metrics.restored' : 'metrics.archived', { name }),
      onUndo: () => dispatch(setMetricArchived(id, archived)),
    });
  }

  return {
    deleteSheet,
    toggleArchived,
    createEditItem: (metric: Metric): MenuItem => ({
      icon: 'pencil-outline',
      title: t('metrics.edit'),
      onPress: () => navigation.navigate('MetricEditor', { metricId: metric.id }),
    }),
    createArchiveItem: (metric: Metric): MenuItem => ({
      icon: metric.archived ? 'archive-arrow-up-outline' : 'archive-outline',
      title: t(metric.archived ? 'metrics.restore' : 'metrics.archive'),
      subtitle: t(metric.archived ? 'metrics.restoreHint' : 'metrics.archiveHint'),
      onPress: () => toggleArchived(metric),
    }),
    createDeleteItem: (metric: Metric): MenuItem => ({
      icon: 'trash-can-outline',
      title: t('common.delete'),
      isDestructive: true,
      onPress: () => deleteSheet.open(metric),
    }),
  };
}
