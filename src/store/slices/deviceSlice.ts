import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceLocale } from '../../device/DeviceServices';

export interface DeviceState {
  /** Milliseconds since the epoch, updated each minute and on resume. */
  now: number;
  locale: DeviceLocale;
  isOnline: boolean;
}

// createStore replaces now and locale before it returns.
const initialState: DeviceState = {
  now: 0,
  locale: {
    languageTag: 'en-US',
    timeZone: 'UTC',
    uses24HourClock: false,
    decimalSeparator: '.',
    groupingSeparator: ',',
  },
  isOnline: true,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    clockUpdated(device, action: PayloadAction<number>) {
      device.now = action.payload;
    },
    localeUpdated(device, action: PayloadAction<DeviceLocale>) {
      // Assigning by field keeps the identity of an unchanged locale.
      Object.assign(device.locale, action.payload);
    },
    networkStatusUpdated(device, action: PayloadAction<boolean>) {
      device.isOnline = action.payload;
    },
  },
  selectors: {
    selectNow: device => device.now,
    selectLocale: device => device.locale,
    selectIsOnline: device => device.isOnline,
  },
});

export const { clockUpdated, localeUpdated, networkStatusUpdated } = deviceSlice.actions;
export const { selectNow, selectLocale, selectIsOnline } = deviceSlice.selectors;
