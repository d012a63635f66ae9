import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import type { ChartConfig } from '../../models/chartConfig';
import { filterCombinedMetrics } from '../../models/chartRules';
import { isLive } from '../../models/localRecords';
import type { RootState } from '../rootReducer';
import { selectMetricsById } from './metricSelectors';

const selectCharts = createSelector([(state: RootState) => state.records.chartConfigs], charts =>
  sortBy(charts.filter(isLive), ['order', 'id']),
);

export function selectChart(state: RootState, chartId: string): ChartConfig | undefined {
  return selectCharts(state).find(chart => chart.id === chartId);
}

/** The metric's visible and hidden charts in display order. */
export const selectMetricCharts = createSelector(
  [selectCharts, (_state: RootState, metricId: string) => metricId],
  (charts, metricId) => charts.filter(chart => chart.metricId === metricId),
);

/** A synced chart can name a metric that another device deleted; that metric is left out. */
export const selectCombinedCharts = createSelector(
  [selectCharts, selectMetricsById],
  (charts, metricsById) =>
    charts.flatMap(chart => filterCombinedMetrics(chart, id => id in metricsById) ?? []),
);
