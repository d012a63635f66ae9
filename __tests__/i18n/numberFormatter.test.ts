import fc from 'fast-check';
import { createNumberFormatter } from '../../src/i18n/numberFormatter';
import { BRITISH_LOCALE, GERMAN_LOCALE } from '../../test/locales';

const british = createNumberFormatter(BRITISH_LOCALE);
const german = createNumberFormatter(GERMAN_LOCALE);

describe('formatNumber', () => {
  it.each([
    [1234567.891, '1,234,567.89'],
    [0.1 + 0.2, '0.3'],
    [0.004, '0.004'],
    [0.1 + 0.2 - 0.3, '0'],
    [-0, '0'],
    [1.5e21, '1.5e+21'],
  ])('formats %d as %s', (value, expected) => {
    expect(british.formatNumber(value)).toBe(expected);
  });

  it('uses the separators of the device', () => {
    expect(german.formatNumber(1234567.89)).toBe('1.234.567,89');
  });
});

describe('formatPercent', () => {
  it.each([
    [50, '50%'],
    [33.33, '33%'],
    [99.73, '99.7%'],
    [0.27, '0.3%'],
  ])('formats %d as %s', (percent, expected) => {
    expect(british.formatPercent(percent)).toBe(expected);
  });
});

describe('parseNumberInput', () => {
  it('names both readings of ambiguous text', () => {
    expect(british.parseNumberInput('1,234')).toEqual({
      error: '“1,234” could mean 1234 or 1.234. Type the one you mean.',
    });
  });

  it.each([
    ['en-GB', british],
    ['de-DE', german],
  ])('reads back formatNumberInput in %s', (_languageTag, formatter) => {
    fc.assert(
      fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), value => {
        expect(formatter.parseNumberInput(formatter.formatNumberInput(value))).toEqual({
          value: value + 0,
        });
      }),
      { seed: 1, examples: [[1.234]] },
    );
  });
});
