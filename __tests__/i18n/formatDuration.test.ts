import { formatDuration, formatInterval, formatStopwatch } from '../../src/i18n/formatDuration';

describe('formatDuration', () => {
  it.each([
    [0, '0m'],
    [45, '45s'],
    [1530, '25m 30s'],
    [3599.7, '1h'],
    [27600, '7h 40m'],
    [28790, '8h'],
    [828000, '230h'],
    [-1800, '-30m'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });
});

describe('formatInterval', () => {
  it.each([
    [20, '20s'],
    [725, '12m'],
    [18600, '5h 10m'],
    [273600, '3d 4h'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatInterval(seconds)).toBe(expected);
  });
});

describe('formatStopwatch', () => {
  it.each([
    [249, '04:09'],
    [3849, '1:04:09'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatStopwatch(seconds)).toBe(expected);
  });
});
