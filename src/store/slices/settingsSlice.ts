import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../models/settings';
import { recordsSynchronized } from './recordsSlice';
import { signedIn, signedOut } from './sessionSlice';
import { serverDataDeleted } from './syncSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsUpdated(settings, action: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, action.payload);
    },
    serverSaveTimeReceived(settings, action: PayloadAction<string | null>) {
      settings.lastServerSaveAt = action.payload ?? undefined;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(recordsSynchronized, (settings, action) => {
        settings.lastServerSaveAt = action.payload.savedAt ?? undefined;
      })
      .addMatcher(isAnyOf(signedIn, signedOut, serverDataDeleted), settings => {
        delete settings.lastServerSaveAt;
      }),
  selectors: {
    selectSettings: settings => settings,
  },
});

export const { settingsUpdated, serverSaveTimeReceived } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
