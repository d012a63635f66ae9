import type { Entry } from '../../src/models/entry';
import { validateEntry } from '../../src/models/entrySchema';
import type { MetricKind } from '../../src/models/metric';

const TIMESTAMP = '2026-06-30T18:00:00.000Z';
const TOMORROW_START = '2026-07-01T00:00:00.000Z';

function findViolations(kind: MetricKind, fields: Partial<Entry>, value2Kind?: MetricKind) {
  return validateEntry({ timestamp: TIMESTAMP, ...fields }, { kind, value2Kind }, TOMORROW_START);
}

describe('validateEntry', () => {
  it.each([
    ['number', -0.5, undefined],
    ['number', 1e17, undefined],
    ['number', Infinity, 'invalid'],
    ['number', NaN, 'invalid'],
    ['number', undefined, 'required'],
    ['rating', 1, undefined],
    ['rating', 5, undefined],
    ['rating', 0, 'belowMinimum'],
    ['rating', 6, 'aboveMaximum'],
    ['rating', 2.5, 'invalid'],
    ['boolean', 0, undefined],
    ['boolean', 2, 'invalid'],
    ['duration', 604800, undefined],
    ['duration', 604801, 'aboveMaximum'],
    ['duration', 0, 'belowMinimum'],
    ['event', undefined, undefined],
    ['event', 1, 'invalid'],
  ] as const)('reports a %s with value1 %s as %s', (kind, value1, expected) => {
    expect(findViolations(kind, { value1 })).toEqual({ value1: expected });
  });

  it('rejects value2 without value2Kind', () => {
    expect(findViolations('event', { value2: 1 })).toEqual({ value2: 'invalid' });
  });

  it('validates value2 by value2Kind', () => {
    expect(findViolations('event', { value2: 6 }, 'rating')).toEqual({ value2: 'aboveMaximum' });
  });

  it('accepts an absent value2', () => {
    expect(findViolations('event', {}, 'rating')).toEqual({});
  });

  it('rejects an endTimestamp that equals timestamp', () => {
    expect(findViolations('duration', { value1: 60, endTimestamp: TIMESTAMP })).toEqual({
      endTimestamp: 'belowMinimum',
    });
  });

  it.each([
    ['2026-06-30T23:59:59.999Z', undefined],
    [TOMORROW_START, 'aboveMaximum'],
    ['0226-06-30T18:00:00.000Z', 'belowMinimum'],
  ])('reports timestamp %s as %s', (timestamp, expected) => {
    expect(findViolations('event', { timestamp })).toEqual({ timestamp: expected });
  });

  it.each([
    [500, undefined],
    [501, 'aboveMaximum'],
  ])('reports a note of %i code points as %s', (length, expected) => {
    expect(findViolations('event', { note: '💧'.repeat(length) })).toEqual({ note: expected });
  });
});
