import type { ChartConfig } from '../../models/chartConfig';
import {
  buildDefaultCharts,
  buildTrendChart,
  filterCombinedMetrics,
} from '../../models/chartRules';
import { MAX_METRIC_COUNT } from '../../models/limits';
import type { Tombstone } from '../../models/localRecords';
import { getMeasurement } from '../../models/measurement';
import { getMetricOrder, type Metric } from '../../models/metric';
import type { AppThunk } from '../appThunk';
import { selectCombinedCharts, selectMetricCharts } from '../selectors/chartSelectors';
import { selectMetric, selectMetrics } from '../selectors/metricSelectors';
import { recordsEdited } from '../slices/recordsSlice';
import { selectSettings } from '../slices/settingsSlice';
import { buildLastChart } from './chartThunks';
import type { EditResult } from './editResult';
import {
  createFirstVersion,
  createNextVersion,
  createTombstone,
  reorderRecords,
} from './recordVersions';

export type MetricFields = Omit<
  Metric,
  'id' | 'order' | 'archived' | 'createdAt' | 'updatedAt' | 'deleted'
>;

/** Also creates the metric's default charts. */
export function createMetric(fields: MetricFields): AppThunk<EditResult<Metric>> {
  return (dispatch, getState) => {
    if (selectMetrics(getState()).length >= MAX_METRIC_COUNT) {
      return { refusal: 'metricLimit' };
    }
    const createdAt = new Date().toISOString();
    const metric = createFirstVersion({ ...fields, archived: false, createdAt, deleted: false });
    const { defaultRange } = selectSettings(getState());
    const chartConfigs = buildDefaultCharts(metric, defaultRange).map((options, order) =>
      createFirstVersion({ ...options, order }),
    );
    dispatch(recordsEdited({ metrics: [metric], chartConfigs }));
    return { record: metric };
  };
}

/** Returns the change that a chart needs after its metric was edited, if any. */
function adaptChart(
  chart: ChartConfig,
  previousMetric: Metric,
  metric: Metric,
): ChartConfig | Tombstone | undefined {
  const needsValue2 = chart.valueField === 2 || chart.type === 'paramValue';
  if (needsValue2 && !metric.value2Kind) {
    return createTombstone(chart);
  }
  const previousAggregate = getMeasurement(previousMetric, chart.valueField).aggregate;
  const { aggregate } = getMeasurement(metric, chart.valueField);
  if (chart.aggregate === previousAggregate && aggregate !== previousAggregate) {
    return createNextVersion(chart, { ...chart, aggregate });
  }
  return undefined;
}

/** Replaces every field: an optional field that is absent from `fields` is cleared. */
export function updateMetric(metricId: string, fields: MetricFields): AppThunk<EditResult<Metric>> {
  return (dispatch, getState) => {
    const previous = selectMetric(getState(), metricId);
    if (!previous) {
      return { refusal: 'notFound' };
    }
    const { order, archived, createdAt, deleted } = previous;
    const metric = createNextVersion(previous, { ...fields, order, archived, createdAt, deleted });

    const charts = selectMetricCharts(getState(), metricId);
    const chartConfigs = charts.flatMap(chart => adaptChart(chart, previous, metric) ?? []);
    if (metric.value2Kind && !previous.value2Kind) {
      const { defaultRange } = selectSettings(getState());
      chartConfigs.push(buildLastChart(buildTrendChart(metric, 2, defaultRange), charts));
    }
    dispatch(recordsEdited({ metrics: [metric], chartConfigs }));
    return { record: metric };
  };
}

export function setMetricArchived(metricId: string, archived: boolean): AppThunk {
  return (dispatch, getState) => {
    const metric = selectMetric(getState(), metricId);
    if (metric) {
      dispatch(recordsEdited({ metrics: [createNextVersion(metric, { ...metric, archived })] }));
    }
  };
}

export function reorderMetrics(orderedMetricIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const metrics = orderedMetricIds.flatMap(metricId => selectMetric(getState(), metricId) ?? []);
    dispatch(recordsEdited({ metrics: reorderRecords(metrics, getMetricOrder) }));
  };
}

/**
 * The metric's own entries and charts get no tombstones: selectors hide them, and they return if a
 * newer edit on another device revives the metric.
 */
export function deleteMetric(metricId: string): AppThunk {
  return (dispatch, getState) => {
    const metric = selectMetric(getState(), metricId);
    if (!metric) {
      return;
    }
    const chartConfigs = selectCombinedCharts(getState())
      .filter(chart => chart.combinedMetricIds?.includes(metricId))
      .map(chart => {
        const remainingChart = filterCombinedMetrics(chart, id => id !== metricId);
        return remainingChart ? createNextVersion(chart, remainingChart) : createTombstone(chart);
      });
    dispatch(recordsEdited({ metrics: [createTombstone(metric)], chartConfigs }));
  };
}
