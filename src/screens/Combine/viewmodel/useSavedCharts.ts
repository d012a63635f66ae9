import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../hooks/useSnackbar';
import type { Metric } from '../../../models/metric';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCombinedCharts } from '../../../store/selectors/chartSelectors';
import { selectMetricsById } from '../../../store/selectors/metricSelectors';
import { createChart, deleteChart } from '../../../store/thunks/chartThunks';
import {
  isSameCombination,
  resolveCombination,
  toChartOptions,
  toCombination,
  type Combination,
} from '../services/combination';

export interface SavedChart {
  id: string;
  combination: Combination;
  metrics: Metric[];
  /** True when the screen shows this chart. */
  isOpen: boolean;
}

export function useSavedCharts(openCombination: Combination) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const metricsById = useAppSelector(selectMetricsById);
  const savedCharts = useAppSelector(selectCombinedCharts).map((chart): SavedChart => {
    const storedCombination = toCombination(chart);
    const metrics = storedCombination.metricIds.flatMap(metricId => metricsById[metricId] ?? []);
    const combination = resolveCombination(storedCombination, metrics);
    return {
      id: chart.id,
      combination,
      metrics,
      isOpen: isSameCombination(combination, openCombination),
    };
  });

  function saveOpenChart() {
    dispatch(createChart(toChartOptions(openCombination)));
    showSnackbar({ text: t('combine.saved.created') });
  }

  function deleteSavedChart({ id, combination }: SavedChart) {
    dispatch(deleteChart(id));
    showSnackbar({
      text: t('combine.saved.deleted'),
      onUndo: () => dispatch(createChart(toChartOptions(combination))),
    });
  }

  const openSavedChart = savedCharts.find(chart => chart.isOpen);
  return {
    savedCharts,
    deleteSavedChart,
    isSaved: openSavedChart !== undefined,
    toggleSaved: () => (openSavedChart ? deleteSavedChart(openSavedChart) : saveOpenChart()),
  };
}
