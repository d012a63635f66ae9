import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../models/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsUpdated(settings, action: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, action.payload);
    },
  },
  selectors: {
    selectSettings: settings => settings,
  },
});

export const { settingsUpdated } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
