import { locale } from '../../../src/device/native/locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'en-GB' }],
  getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
  getTimeZone: () => 'Europe/Berlin',
  uses24HourClock: () => true,
}));

it('returns the first preferred language with the regional formats', () => {
  expect(locale.getLocale()).toEqual({
    languageTag: 'de-DE',
    timeZone: 'Europe/Berlin',
    uses24HourClock: true,
    decimalSeparator: ',',
    groupingSeparator: '.',
  });
});
