import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import type { Tombstone } from '../../models/localRecords';
import type { Metric } from '../../models/metric';
import { recordsEdited, recordsSynchronized } from './recordsSlice';

/** The start timestamp of each running timer, by metric id. */
type TimersState = Partial<Record<string, string>>;

const initialState: TimersState = {};

function supportsTimer(metric: Metric | Tombstone): boolean {
  return !metric.deleted && metric.kind === 'duration';
}

export const timersSlice = createSlice({
  name: 'timers',
  initialState,
  reducers: {
    timerStarted: {
      prepare: (metricId: string) => ({
        payload: { metricId, startedAt: new Date().toISOString() },
      }),
      reducer(timers, action: PayloadAction<{ metricId: string; startedAt: string }>) {
        timers[action.payload.metricId] ??= action.payload.startedAt;
      },
    },
    timerStopped(timers, action: PayloadAction<string>) {
      delete timers[action.payload];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(recordsEdited, (timers, action) => {
        for (const metric of action.payload.metrics ?? []) {
          if (!supportsTimer(metric)) {
            delete timers[metric.id];
          }
        }
      })
      .addCase(recordsSynchronized, (timers, action) => {
        const metrics = action.payload.records.metrics.filter(supportsTimer);
        const metricIds = metrics.map(metric => metric.id);
        return pick(timers, metricIds);
      }),
  selectors: {
    selectTimerStart: (timers, metricId: string) => timers[metricId],
  },
});

export const { timerStarted, timerStopped } = timersSlice.actions;
export const { selectTimerStart } = timersSlice.selectors;
