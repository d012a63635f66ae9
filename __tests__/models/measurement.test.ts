import { getEntryValue, getMeasurement } from '../../src/models/measurement';
import { buildEntry } from '../../test/builders';

describe('getMeasurement', () => {
  it.each([
    ['number', undefined, 'sum'],
    ['number', 'avg', 'avg'],
    ['duration', 'avg', 'avg'],
    ['rating', 'sum', 'avg'],
    ['boolean', 'avg', 'sum'],
    ['event', 'avg', 'sum'],
  ] as const)('resolves kind %s with aggregate %s to %s', (kind, aggregate, expected) => {
    expect(getMeasurement({ kind, aggregate }).aggregate).toBe(expected);
  });

  it('resolves the aggregate of value2 by value2Kind', () => {
    expect(getMeasurement({ kind: 'duration', value2Kind: 'rating' }, 2).aggregate).toBe('avg');
  });
});

describe('getEntryValue', () => {
  it('counts an event as 1', () => {
    const entry = buildEntry({ metricId: 'coffee' });

    expect(getEntryValue(entry, getMeasurement({ kind: 'event' }))).toBe(1);
  });
});
