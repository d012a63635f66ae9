import { combineSlices } from '@reduxjs/toolkit';
import { deviceSlice } from './slices/deviceSlice';
import { recordsReducer } from './slices/recordsSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { storageSlice } from './slices/storageSlice';
import { syncSlice } from './slices/syncSlice';
import { timersSlice } from './slices/timersSlice';

export const rootReducer = combineSlices(
  { records: recordsReducer },
  settingsSlice,
  timersSlice,
  sessionSlice,
  syncSlice,
  deviceSlice,
  storageSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
