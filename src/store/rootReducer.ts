import { combineSlices } from '@reduxjs/toolkit';
import { deviceSlice } from './slices/deviceSlice';
import { recordsReducer } from './slices/recordsSlice';
import { settingsSlice } from './slices/settingsSlice';
import { storageSlice } from './slices/storageSlice';
import { timersSlice } from './slices/timersSlice';

export const rootReducer = combineSlices(
  { records: recordsReducer },
  settingsSlice,
  timersSlice,
  deviceSlice,
  storageSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
