import { createSelector } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { isLive } from '../../models/localRecords';
import { getMetricOrder, type Metric } from '../../models/metric';
import type { RootState } from '../rootReducer';

/** Active and archived metrics in display order. */
export const selectMetrics = createSelector(
  [(state: RootState) => state.records.metrics],
  metrics => sortBy(metrics.filter(isLive), [getMetricOrder, 'createdAt']),
);

export const selectActiveMetrics = createSelector([selectMetrics], metrics =>
  metrics.filter(metric => !metric.archived),
);

export const selectArchivedMetrics = createSelector([selectMetrics], metrics =>
  metrics.filter(metric => metric.archived),
);

export const selectMetricsById = createSelector(
  [selectMetrics],
  (metrics): Partial<Record<string, Metric>> => keyBy(metrics, 'id'),
);

/** Returns undefined for a deleted metric. */
export function selectMetric(state: RootState, metricId: string): Metric | undefined {
  return selectMetricsById(state)[metricId];
}
