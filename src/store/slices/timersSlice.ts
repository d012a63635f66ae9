import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { recordsEdited } from './recordsSlice';

/** The start timestamp of each running timer, by metric id. */
type TimersState = Partial<Record<string, string>>;

const initialState: TimersState = {};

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
    builder.addCase(recordsEdited, (timers, action) => {
      for (const metric of action.payload.metrics ?? []) {
        if (metric.deleted || metric.kind !== 'duration') {
          delete timers[metric.id];
        }
      }
    }),
  selectors: {
    selectTimerStart: (timers, metricId: string) => timers[metricId],
  },
});

export const { timerStarted, timerStopped } = timersSlice.actions;
export const { selectTimerStart } = timersSlice.selectors;
