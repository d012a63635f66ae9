import { createFormatter } from '../../src/i18n/formatter';
import { roundAverage } from '../../src/i18n/valueFormatter';
import { getMeasurement } from '../../src/models/measurement';
import { buildEntry } from '../../test/builders';
import { BRITISH_LOCALE } from '../../test/locales';

const formatter = createFormatter(BRITISH_LOCALE);

describe('formatValue', () => {
  it.each([
    [{ kind: 'number', unit: 'ml' }, 1350, '1,350 ml'],
    [{ kind: 'number', unit: 'cups' }, 1, '1 cup'],
    [{ kind: 'number', unit: 'ms' }, 1, '1 ms'],
    [{ kind: 'number' }, 1.2345, '1.2345'],
    [{ kind: 'number', unit: '€' }, 42.8, '42.80 €'],
    [{ kind: 'number', unit: '€' }, 40, '40 €'],
    [{ kind: 'number', unit: '$' }, 12.5, '$12.50'],
    [{ kind: 'number', unit: '£' }, -1500, '-£1,500'],
    [{ kind: 'duration' }, 27600, '7h 40m'],
    [{ kind: 'rating' }, 4, '4 / 5'],
    [{ kind: 'boolean' }, 0, 'No'],
  ])('formats %j with value %d as %s', (measurement, value, expected) => {
    expect(formatter.formatValue(value, measurement)).toBe(expected);
  });
});

describe('formatEntryParts', () => {
  const entry = buildEntry({ metricId: 'metric', value1: 128, value2: 4 });

  it('joins two numbers that share a unit', () => {
    const metric = { kind: 'number', unit: 'mmHg', value2Kind: 'number', value2Unit: 'mmHg' };

    expect(formatter.formatEntryParts(entry, metric)).toEqual({ figure: '128 / 4', unit: 'mmHg' });
  });

  it('labels a value2 of another kind', () => {
    const metric = { kind: 'number', value2Kind: 'rating', value2Name: 'Quality' };

    expect(formatter.formatEntryParts(entry, metric)).toEqual({
      figure: '128',
      secondaryText: 'Quality 4 / 5',
    });
  });
});

describe('formatGoal', () => {
  it.each([
    ['At least 2,000 ml a day', { kind: 'number', unit: 'ml' }, 2000, 'atLeast', 'day'],
    ['At least 3 times a week', { kind: 'event' }, 3, 'atLeast', 'week'],
    ['At least once a day', { kind: 'boolean' }, 1, 'atLeast', 'day'],
    ['None all day', { kind: 'event' }, 0, 'atMost', 'day'],
    [
      'Daily average of at most 77 kg',
      { kind: 'number', unit: 'kg', aggregate: 'avg' },
      77,
      'atMost',
      'day',
    ],
  ])('returns "%s"', (expected, metric, value, direction, period) => {
    expect(formatter.formatGoal({ value, direction, period }, getMeasurement(metric))).toBe(
      expected,
    );
  });
});

describe('roundAverage', () => {
  it.each([
    [2104.6, 2105],
    [102.433, 102.4],
    [78.433, 78.4],
    [5.767, 5.8],
    [0.4286, 0.43],
  ])('rounds %d to %d', (value, expected) => {
    expect(roundAverage(value)).toBe(expected);
  });

  it.each([102.4, 172.6, 78.45, 1.25])('keeps the single value %d', value => {
    expect(roundAverage(value)).toBe(value);
  });

  it('keeps the cents of a currency', () => {
    expect(roundAverage(21.434, '€')).toBe(21.43);
  });
});
