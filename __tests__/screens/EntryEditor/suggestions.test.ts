import {
  hasLongDurations,
  listRecentValues,
  suggestRange,
} from '../../../src/screens/EntryEditor/services/suggestions';
import { buildHistory } from '../../../test/history';

function buildValueHistory(values: number[]) {
  return buildHistory({ entries: values.map(value1 => ({ value1 })) });
}

describe('listRecentValues', () => {
  it('lists the last value and the two most frequent, in ascending order', () => {
    const { entries } = buildValueHistory([500, 500, 250, 250, 250, 100, 330]);
    expect(listRecentValues(entries)).toEqual([250, 330, 500]);
  });

  it('prefers the latest of equally frequent values', () => {
    expect(listRecentValues(buildValueHistory([1, 2, 3, 4]).entries)).toEqual([2, 3, 4]);
  });
});

describe('hasLongDurations', () => {
  it('is true when one short entry follows long ones', () => {
    expect(hasLongDurations(buildValueHistory([27000, 27000, 1200]))).toBe(true);
  });

  it('is false when one long entry follows short ones', () => {
    expect(hasLongDurations(buildValueHistory([1200, 1200, 27000]))).toBe(false);
  });
});

describe('suggestRange after a night from 23:00 to 07:00 in Berlin', () => {
  const night = {
    timestamp: '2026-03-27T22:00:00.000Z',
    endTimestamp: '2026-03-28T06:00:00.000Z',
    value1: 28800,
  };

  it.each([
    ['keeps the clock times across daylight saving', '03-29T08:00', '03-28T22:00', '03-29T05:00'],
    ['ends now when the usual end is later', '03-29T04:20', '03-28T22:00', '03-29T04:20'],
    ['does not repeat the night on its own day', '03-28T14:00', '03-28T13:30', '03-28T14:00'],
  ])('%s', (_, ...dates) => {
    const [now, start, end] = dates.map(date => Date.parse(`2026-${date}Z`));
    const history = buildHistory({
      entries: [night],
      now: new Date(now).toISOString(),
      timeZone: 'Europe/Berlin',
    });
    expect(suggestRange(history, now, now)).toMatchObject({ start, end });
  });
});
