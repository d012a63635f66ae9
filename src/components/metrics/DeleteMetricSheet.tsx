import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { Sheet } from '../../hooks/useSheet';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { Metric } from '../../models/metric';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectEntries } from '../../store/selectors/entrySelectors';
import { deleteMetric } from '../../store/thunks/metricThunks';
import { ConfirmSheet } from '../ConfirmSheet';

interface DeleteMetricSheetProps {
  sheet: Sheet<Metric>;
  onDeleted?(): void;
}

export function DeleteMetricSheet({ sheet, onDeleted }: DeleteMetricSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatEntryCount } = useFormatter();
  const { showSnackbar } = useSnackbar();
  const metric = sheet.value;
  const entryCount = useAppSelector(state => (metric ? selectEntries(state, metric.id).length : 0));
  if (!metric) {
    return null;
  }

  const confirmDeletion = () => {
    dispatch(deleteMetric(metric.id));
    showSnackbar({ text: t('metrics.deleted', { name: metric.name }) });
    onDeleted?.();
  };

  return (
    <ConfirmSheet
      sheet={sheet}
      title={t('metrics.deleteTitle', { name: metric.name })}
      message={
        entryCount === 0
          ? t('metrics.deleteEmptyMessage')
          : t('metrics.deleteMessage', { entryCount: formatEntryCount(entryCount) })
      }
      confirmLabel={t('metrics.deleteConfirm')}
      onConfirm={confirmDeletion}
    />
  );
}
