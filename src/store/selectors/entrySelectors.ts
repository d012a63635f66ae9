import { createSelector } from '@reduxjs/toolkit';
import findLast from 'lodash/findLast';
import sumBy from 'lodash/sumBy';
import type { Entry } from '../../models/entry';
import type { RootState } from '../rootReducer';
import { selectMetrics } from './metricSelectors';

const NO_ENTRIES: Entry[] = [];

/** Has a list for each active and archived metric, and none for a deleted metric. */
export const selectEntriesByMetricId = createSelector(
  [selectMetrics, (state: RootState) => state.records.entriesByMetricId],
  (metrics, entriesByMetricId): Record<string, Entry[]> =>
    Object.fromEntries(metrics.map(({ id }) => [id, entriesByMetricId[id] ?? NO_ENTRIES])),
);

/** Returns the metric's live entries, sorted by timestamp. */
export function selectEntries(state: RootState, metricId: string): Entry[] {
  return selectEntriesByMetricId(state)[metricId] ?? NO_ENTRIES;
}

export const selectEntry = createSelector(
  [selectEntries, (_state: RootState, _metricId: string, entryId: string) => entryId],
  (entries, entryId) => findLast(entries, entry => entry.id === entryId),
);

export function selectEntryCount(state: RootState): number {
  return sumBy(Object.values(selectEntriesByMetricId(state)), entries => entries.length);
}
