import {
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { LocaleService } from '../DeviceServices';

export const locale: LocaleService = {
  getLocale() {
    const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();
    return {
      languageTag: getLocales()[0].languageTag,
      timeZone: getTimeZone(),
      uses24HourClock: uses24HourClock(),
      decimalSeparator,
      groupingSeparator,
    };
  },
};
