import fc from 'fast-check';
import { createSheetNames } from '../../../src/repositories/export/sheetNames';

describe('createSheetNames', () => {
  it.each([
    ['keeps a valid name', "Léa's café & tea ☕", "Léa's café & tea ☕"],
    ['replaces forbidden characters', 'a[b]c:d*e?f/g\\h', 'a b c d e f g h'],
    ['replaces control characters', 'a\tb\u0000c', 'a b c'],
    ['breaks up an escape sequence', 'a_x003A_b', 'a x003A_b'],
    ['removes outer apostrophes', "' 'Tis it' ", 'Tis it'],
    ['removes an apostrophe that truncation exposes', `${'a'.repeat(30)}'s`, 'a'.repeat(30)],
    ['keeps a surrogate pair whole', `${'a'.repeat(30)}🌱`, 'a'.repeat(30)],
    ['avoids the reserved name', 'history', 'history (2)'],
    ['falls back when no character is valid', '???', 'Metric'],
  ])('%s', (_, metricName, expectedName) => {
    expect(createSheetNames([metricName])).toEqual([expectedName]);
  });

  it('skips a suffix that an earlier name uses', () => {
    expect(createSheetNames(['Run (2)', 'Run', 'Run'])).toEqual(['Run (2)', 'Run', 'Run (3)']);
  });

  it('returns valid, distinct names for arbitrary input', () => {
    const unit = fc.constantFrom(..."aA' :/[🌱", 'History', ' (2)', 'x'.repeat(14));
    const property = fc.property(fc.array(fc.string({ unit }), { maxLength: 30 }), metricNames => {
      const sheetNames = createSheetNames(metricNames);

      expect(new Set(sheetNames.map(name => name.toLowerCase())).size).toBe(metricNames.length);
      sheetNames.forEach(name => {
        expect(name).toMatch(/^[^[\]:*?/\\]{1,31}$/);
        expect(name).not.toMatch(/^'|'$|^history$/i);
      });
    });

    fc.assert(property, { seed: 1 });
  });
});
