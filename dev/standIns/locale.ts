import type { LocaleService } from '../../src/device/DeviceServices';

export const browserLocale: LocaleService = {
  getLocale() {
    const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
      hour: 'numeric',
    }).resolvedOptions();
    const numberParts = new Intl.NumberFormat(locale).formatToParts(12345.6);
    const findPart = (type: string) => numberParts.find(part => part.type === type)?.value ?? '';
    return {
      languageTag: locale,
      timeZone,
      uses24HourClock: !hour12,
      decimalSeparator: findPart('decimal'),
      groupingSeparator: findPart('group'),
    };
  },
};
