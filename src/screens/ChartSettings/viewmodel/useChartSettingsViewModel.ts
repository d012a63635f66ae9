import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useEditorExit } from '../../../hooks/useEditorExit';
import { useSheet } from '../../../hooks/useSheet';
import { buildTrendChart } from '../../../models/chartRules';
import type { Metric } from '../../../models/metric';
import { useAppNavigation, useAppRoute } from '../../../navigation/hooks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectMetricHistory } from '../../../store/selectors/analyticsSelectors';
import { selectChart } from '../../../store/selectors/chartSelectors';
import { selectSettings } from '../../../store/slices/settingsSlice';
import { createChart, deleteChart, updateChart } from '../../../store/thunks/chartThunks';
import { useChartForm } from './useChartForm';
import { useFilterScroll } from './useFilterScroll';
import { useThrottledValue } from './useThrottledValue';

const PREVIEW_INTERVAL_MS = 150;

/** Returns undefined when the route's metric has been deleted. */
export function useRouteHistory() {
  const { metricId } = useAppRoute<'ChartSettings'>().params;
  return useAppSelector(state => selectMetricHistory(state, metricId));
}

export function useChartSettingsViewModel(metric: Metric) {
  const { chartId } = useAppRoute<'ChartSettings'>().params;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useDeviceServices();
  const { defaultRange } = useAppSelector(selectSettings);
  const isNew = chartId === undefined;
  const savedChart = useAppSelector(state => (isNew ? undefined : selectChart(state, chartId)));
  const form = useChartForm(metric, savedChart ?? buildTrendChart(metric, 1, defaultRange));
  const previewOptions = useThrottledValue(form.options, PREVIEW_INTERVAL_MS);
  const { guard, hasExited, exitEditor } = useEditorExit(form.hasChanges);
  const filterScroll = useFilterScroll();
  const deleteSheet = useSheet();

  function saveChart() {
    if (hasExited()) {
      return;
    }
    const [invalidField] = Object.keys(form.errors);
    haptics.playFeedback(invalidField ? 'error' : 'success');
    if (invalidField) {
      filterScroll.scrollToRow(invalidField === 'weekdays' ? 'weekdays' : 'bounds');
      return;
    }
    if (isNew) {
      dispatch(createChart(form.options));
    } else if (form.hasChanges) {
      dispatch(updateChart(chartId, form.options));
    }
    exitEditor(navigation.goBack);
  }

  function confirmDelete() {
    if (!isNew) {
      dispatch(deleteChart(chartId));
    }
    exitEditor(navigation.goBack);
  }

  return {
    form,
    previewOptions,
    filterScroll,
    isNew,
    guard,
    deleteSheet,
    saveChart,
    confirmDelete,
  };
}
