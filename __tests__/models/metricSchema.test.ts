import type { Metric } from '../../src/models/metric';
import { validateMetric } from '../../src/models/metricSchema';
import { PRESETS } from '../../src/models/presets/catalog';

function findViolations(overrides: Partial<Metric>) {
  return validateMetric({
    name: 'Water',
    category: 'Health',
    kind: 'number',
    colour: '#0ea5e9',
    ...overrides,
  });
}

describe('validateMetric', () => {
  it('accepts every preset', () => {
    const violations = PRESETS.flatMap(({ id, ...fields }) =>
      Object.keys(validateMetric({ ...fields, presetId: id })).map(field => `${id}.${field}`),
    );
    expect(violations).toEqual([]);
  });

  it('counts an emoji as one character', () => {
    expect(findViolations({ name: '💧'.repeat(60) })).toEqual({});
  });

  it.each([
    ['name', 61],
    ['category', 31],
    ['unit', 31],
    ['value2Name', 31],
    ['value2Unit', 31],
  ])('rejects a %s of %i characters', (field, length) => {
    expect(findViolations({ [field]: 'a'.repeat(length) })).toEqual({ [field]: 'aboveMaximum' });
  });

  it.each(['name', 'category', 'unit'])('rejects an empty %s', field => {
    expect(findViolations({ [field]: '' })).toEqual({ [field]: 'required' });
  });

  it('rejects a field that the store sets', () => {
    expect(findViolations({ id: 'water' })).toEqual({ id: 'invalid' });
  });

  it('rejects a colour that is not hexadecimal', () => {
    expect(findViolations({ colour: 'blue' })).toEqual({ colour: 'invalid' });
  });

  it.each([
    { time: '24:00' },
    { time: '08:00', weekdays: [7] },
    { time: '08:00', intervalDays: 366 },
  ])('rejects the reminder %j', reminder => {
    expect(findViolations({ reminders: [reminder] })).toHaveProperty('reminders');
  });

  it.each([
    ['number', 'atLeast', -5, undefined],
    ['number', 'atLeast', 1e17, undefined],
    ['number', 'atLeast', NaN, 'invalid'],
    ['rating', 'atLeast', 3.5, undefined],
    ['rating', 'atLeast', 6, 'aboveMaximum'],
    ['duration', 'atLeast', 0, 'belowMinimum'],
    ['duration', 'atMost', 0, undefined],
    ['event', 'atMost', 0, undefined],
    ['event', 'atMost', -1, 'belowMinimum'],
    ['boolean', 'atLeast', 1.5, 'invalid'],
  ] as const)('reports a %s goal of %s %d as %s', (kind, goalDirection, goalValue, expected) => {
    expect(findViolations({ kind, goalDirection, goalValue }).goalValue).toBe(expected);
  });
});
