import last from 'lodash/last';
import type { ChartConfig, ChartOptions } from '../../models/chartConfig';
import type { AppThunk } from '../appThunk';
import { selectChart, selectCombinedCharts, selectMetricCharts } from '../selectors/chartSelectors';
import { recordsEdited } from '../slices/recordsSlice';
import {
  createFirstVersion,
  createNextVersion,
  createTombstone,
  reorderRecords,
} from './recordVersions';

/** Returns a chart that follows siblingCharts, which are in display order. */
export function buildLastChart(options: ChartOptions, siblingCharts: ChartConfig[]): ChartConfig {
  return createFirstVersion({ ...options, order: (last(siblingCharts)?.order ?? -1) + 1 });
}

export function createChart(options: ChartOptions): AppThunk<ChartConfig> {
  return (dispatch, getState) => {
    const siblingCharts = options.metricId
      ? selectMetricCharts(getState(), options.metricId)
      : selectCombinedCharts(getState());
    const chart = buildLastChart(options, siblingCharts);
    dispatch(recordsEdited({ chartConfigs: [chart] }));
    return chart;
  };
}

/** Merges `changes` into the chart. An option set to undefined is cleared. */
export function updateChart(chartId: string, changes: Partial<ChartOptions>): AppThunk {
  return (dispatch, getState) => {
    const previous = selectChart(getState(), chartId);
    if (previous) {
      const chart = createNextVersion(previous, { ...previous, ...changes, order: previous.order });
      dispatch(recordsEdited({ chartConfigs: [chart] }));
    }
  };
}

export function reorderCharts(orderedChartIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const charts = orderedChartIds.flatMap(chartId => selectChart(getState(), chartId) ?? []);
    dispatch(recordsEdited({ chartConfigs: reorderRecords(charts, chart => chart.order) }));
  };
}

export function deleteChart(chartId: string): AppThunk {
  return (dispatch, getState) => {
    const chart = selectChart(getState(), chartId);
    if (chart) {
      dispatch(recordsEdited({ chartConfigs: [createTombstone(chart)] }));
    }
  };
}
