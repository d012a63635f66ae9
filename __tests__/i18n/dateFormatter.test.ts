import { parseDateKey } from '../../src/analytics/day';
import { createDateFormatter } from '../../src/i18n/dateFormatter';
import { AMERICAN_LOCALE, BRITISH_LOCALE } from '../../test/locales';

const british = createDateFormatter(BRITISH_LOCALE);

describe('formatTime', () => {
  it('uses the 12-hour clock when the device does', () => {
    expect(createDateFormatter(AMERICAN_LOCALE).formatTime('2026-06-30T18:05:00.000Z')).toMatch(
      /^6:05\sPM$/,
    );
  });

  it('follows a time zone change after its creation', () => {
    setTimeZone('Asia/Kolkata');

    expect(british.formatTime('2026-06-30T18:05:00.000Z')).toBe('23:35');
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2026-06-30', /^Today$/],
    ['2026-06-29', /^Yesterday$/],
    ['2026-06-28', /^Sun,? 28 Jun$/],
    ['2025-12-31', /^Wed,? 31 Dec 2025$/],
  ])('formats %s on 2026-06-30 as %s', (date, expected) => {
    setTimeZone('America/Los_Angeles');

    expect(british.formatRelativeDay(parseDateKey(date), parseDateKey('2026-06-30'))).toMatch(
      expected,
    );
  });
});

describe('formatDay', () => {
  it.each([
    ['en-US', 'Oct 5, 2026'],
    ['de-DE', '5 Oct 2026'],
    ['th-TH', 'Oct 5, 2026'],
  ])('formats a Gregorian date in English for %s as %s', (languageTag, expected) => {
    const { formatDay } = createDateFormatter({ ...BRITISH_LOCALE, languageTag });

    expect(formatDay(parseDateKey('2026-10-05'), 'dayMonthYear')).toBe(expected);
  });
});

describe('formatRange', () => {
  it('names the year once when both dates share it', () => {
    expect(british.formatRange({ from: '2026-06-01', to: '2026-06-04' })).toBe(
      '1 Jun – 4 Jun 2026',
    );
  });
});
