import type { DeviceLocale } from '../src/device/DeviceServices';

export const BRITISH_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  timeZone: 'UTC',
  uses24HourClock: true,
  decimalSeparator: '.',
  groupingSeparator: ',',
};

export const AMERICAN_LOCALE: DeviceLocale = {
  ...BRITISH_LOCALE,
  languageTag: 'en-US',
  uses24HourClock: false,
};

export const GERMAN_LOCALE: DeviceLocale = {
  ...BRITISH_LOCALE,
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
};
