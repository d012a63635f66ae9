import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceLocale } from '../../device/DeviceServices';

interface DeviceState {
  /** Milliseconds since the epoch, updated each minute and on resume. */
  now: number;
  locale: DeviceLocale;
  isOnline: boolean;
  defaultServerUrl: string;
}

// createStore dispatches deviceInitialized before it returns.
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
  defaultServerUrl: '',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceInitialized(device, action: PayloadAction<Omit<DeviceState, 'isOnline'>>) {
      Object.assign(device, action.payload);
    },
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
    selectDefaultServerUrl: device => device.defaultServerUrl,
  },
});

export const { deviceInitialized, clockUpdated, localeUpdated, networkStatusUpdated } =
  deviceSlice.actions;
export const { selectNow, selectLocale, selectIsOnline, selectDefaultServerUrl } =
  deviceSlice.selectors;
