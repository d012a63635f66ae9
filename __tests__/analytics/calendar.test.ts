import { getDayStart, getEntryDay, getTimestampDay } from '../../src/analytics/calendar';
import { formatDateKey, parseDateKey } from '../../src/analytics/day';
import { buildEntry } from '../../test/builders';
import { buildCalendar } from '../../test/history';

describe('createCalendar', () => {
  it('sets today to the local date', () => {
    const { today } = buildCalendar({ now: '2026-06-30T22:01:00.000Z', timeZone: 'Europe/Berlin' });

    expect(formatDateKey(today)).toBe('2026-07-01');
  });

  it('keeps the previous date as today before dayStartHour', () => {
    const { today } = buildCalendar({
      now: '2026-07-01T02:59:00.000Z',
      settings: { dayStartHour: 3 },
    });

    expect(formatDateKey(today)).toBe('2026-06-30');
  });
});

describe('getDayStart', () => {
  it.each([
    ['a 45-minute offset', 'Asia/Kathmandu', '2026-06-02', 0, '2026-06-01T18:15'],
    ['a skipped midnight', 'America/Santiago', '2026-09-06', 0, '2026-09-06T04:00'],
    ['a repeated midnight', 'America/Havana', '2026-11-01', 0, '2026-11-01T04:00'],
    ['a repeated hour before midnight', 'America/Santiago', '2026-04-05', 0, '2026-04-05T04:00'],
    ['a gap that starts at the hour', 'Europe/Berlin', '2026-03-29', 2, '2026-03-29T01:00'],
    ['a gap around the hour', 'Pacific/Chatham', '2026-09-27', 3, '2026-09-26T14:00'],
    ['a 30-minute gap', 'Australia/Lord_Howe', '2026-10-04', 2, '2026-10-03T15:30'],
    ['a 2-hour gap', 'Antarctica/Troll', '2026-03-29', 2, '2026-03-29T01:00'],
    ['a repeated dayStartHour', 'Europe/Berlin', '2026-10-25', 2, '2026-10-25T00:00'],
    ['a date before 1970', 'Asia/Tokyo', '1969-07-21', 0, '1969-07-20T15:00'],
  ])('resolves %s in %s', (_, timeZone, date, dayStartHour, expectedStart) => {
    const calendar = buildCalendar({ timeZone, settings: { dayStartHour } });

    expect(getDayStart(calendar, parseDateKey(date))).toBe(`${expectedStart}:00.000Z`);
  });
});

describe('getTimestampDay', () => {
  it('assigns no instant to a date that the time zone skipped', () => {
    const calendar = buildCalendar({ timeZone: 'Pacific/Apia' });
    const timestamps = ['2011-12-30T09:59:59.999Z', '2011-12-30T10:00:00.000Z'];

    const days = timestamps.map(timestamp => getTimestampDay(calendar, timestamp));

    expect(days.map(formatDateKey)).toEqual(['2011-12-29', '2011-12-31']);
  });

  it('stays on the new day when the clock falls back across dayStartHour', () => {
    const calendar = buildCalendar({ timeZone: 'Pacific/Chatham', settings: { dayStartHour: 3 } });

    expect(formatDateKey(getTimestampDay(calendar, '2026-04-04T14:05:00.000Z'))).toBe('2026-04-05');
  });
});

describe('getEntryDay', () => {
  it.each([
    [undefined, '2026-06-02'],
    ['end', '2026-06-02'],
    ['start', '2026-06-01'],
  ])('with dayAttribution %s counts an overnight entry on %s', (dayAttribution, expectedDate) => {
    const entry = buildEntry({
      timestamp: '2026-06-01T23:00:00.000Z',
      endTimestamp: '2026-06-02T07:00:00.000Z',
    });

    expect(formatDateKey(getEntryDay(buildCalendar(), entry, dayAttribution))).toBe(expectedDate);
  });
});
