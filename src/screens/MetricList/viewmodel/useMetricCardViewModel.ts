import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { joinValueParts } from '../../../i18n/valueFormatter';
import type { Metric } from '../../../models/metric';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectMetricSummary } from '../../../store/selectors/analyticsSelectors';
import { selectTimerStart } from '../../../store/slices/timersSlice';
import { createEntry, deleteEntry } from '../../../store/thunks/entryThunks';
import { buildQuickEntry } from '../services/buildQuickEntry';

export function useMetricCardViewModel(metric: Metric) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useDeviceServices();
  const { formatEntryParts, formatRefusal } = useFormatter();
  const { showSnackbar } = useSnackbar();
  const summary = useAppSelector(state => selectMetricSummary(state, metric.id));
  const timerStart = useAppSelector(state => selectTimerStart(state, metric.id));

  function openEntryEditor() {
    navigation.navigate('EntryEditor', { metricId: metric.id });
  }

  function logQuickEntry() {
    const fields = buildQuickEntry(metric.kind, summary?.lastEntry, Date.now());
    if (!fields || timerStart) {
      openEntryEditor();
      return;
    }
    const { record: entry, refusal } = dispatch(createEntry(metric.id, fields));
    haptics.playFeedback(refusal ? 'error' : 'success');
    if (refusal) {
      showSnackbar({ text: formatRefusal(refusal) });
      return;
    }
    showSnackbar({
      text: t(metric.kind === 'event' ? 'metricList.quickLoggedEvent' : 'metricList.quickLogged', {
        name: metric.name,
        value: joinValueParts(formatEntryParts(entry, metric)),
      }),
      onUndo: () => dispatch(deleteEntry(entry)),
    });
  }

  return {
    summary,
    timerStart,
    openEntryEditor,
    logQuickEntry,
    openDetail: () => navigation.navigate('MetricDetail', { metricId: metric.id }),
  };
}
