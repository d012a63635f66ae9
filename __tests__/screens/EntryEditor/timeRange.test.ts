import { parseDateKey } from '../../../src/analytics/day';
import {
  createRange,
  createTimerRange,
  replaceRangeClock,
  replaceRangeDay,
} from '../../../src/screens/EntryEditor/services/timeRange';
import { TEST_NOW } from '../../../test/builders';
import { buildCalendar } from '../../../test/history';

/** dayAndTime: DDTHH:mm in June 2026, UTC. */
function parseTime(dayAndTime: string): number {
  return Date.parse(`2026-06-${dayAndTime}Z`);
}

function pickStartClock(start: string, end: string, clock: string) {
  const range = createRange(parseTime(start), parseTime(end));
  const clockDate = new Date(parseTime(`01T${clock}`));
  return replaceRangeClock(buildCalendar(), range, 'start', clockDate, Date.parse(TEST_NOW));
}

describe('replaceRangeClock', () => {
  it('moves a start past midnight to the date of the end', () => {
    expect(pickStartClock('29T23:50', '30T07:00', '00:10').start).toBe(parseTime('30T00:10'));
  });

  it('keeps the start date of a range longer than a day', () => {
    expect(pickStartClock('28T20:00', '30T08:00', '19:00').start).toBe(parseTime('28T19:00'));
  });

  it('moves the end to the next date when the start date is fixed', () => {
    const afternoon = createRange(parseTime('30T11:00'), parseTime('30T18:00'));
    const range = replaceRangeDay(buildCalendar(), afternoon, 'start', parseDateKey('2026-06-27'));
    const clock = new Date(parseTime('01T06:45'));
    expect(replaceRangeClock(buildCalendar(), range, 'end', clock, Date.parse(TEST_NOW)).end).toBe(
      parseTime('28T06:45'),
    );
  });

  it('drops the seconds of the other bound', () => {
    expect(pickStartClock('30T07:00', '30T08:00:37', '07:30').end).toBe(parseTime('30T08:00'));
  });
});

describe('replaceRangeDay', () => {
  const night = createRange(parseTime('29T23:00'), parseTime('30T07:00'));
  const day = parseDateKey('2026-06-27');

  it('moves the whole range with the end date', () => {
    expect(replaceRangeDay(buildCalendar(), night, 'end', day)).toMatchObject({
      start: parseTime('26T23:00'),
      end: parseTime('27T07:00'),
    });
  });

  it('moves the whole range with the start date', () => {
    expect(replaceRangeDay(buildCalendar(), night, 'start', day)).toMatchObject({
      start: parseTime('27T23:00'),
      end: parseTime('28T07:00'),
    });
  });

  it('spans several days once both dates are picked', () => {
    const range = replaceRangeDay(buildCalendar(), night, 'start', day);
    expect(replaceRangeDay(buildCalendar(), range, 'end', day + 3)).toMatchObject({
      start: parseTime('27T23:00'),
      end: parseTime('30T07:00'),
    });
  });

  it('does not move the end past today', () => {
    const today = parseDateKey('2026-06-30');
    expect(replaceRangeDay(buildCalendar(), night, 'start', today).end).toBe(parseTime('30T07:00'));
  });
});

describe('createTimerRange', () => {
  it('lasts one second when the timer is stopped at once', () => {
    expect(createTimerRange(5000, 5200)).toMatchObject({ start: 5000, end: 6000 });
  });
});
