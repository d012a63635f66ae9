import { createNumberFormatter } from '../../src/i18n/numberFormatter';
import {
  EMPTY_VALUE_TEXT,
  formatDurationText,
  parseValueText,
  invertSign,
  type ValueText,
} from '../../src/i18n/valueText';
import { BRITISH_LOCALE } from '../../test/locales';

function parseDuration(parts: Partial<ValueText>) {
  return parseValueText(
    { ...EMPTY_VALUE_TEXT, ...parts },
    'duration',
    createNumberFormatter(BRITISH_LOCALE),
  );
}

describe('parseValueText', () => {
  it.each([
    [{ hours: '1', minutes: '30', seconds: '5' }, 5405],
    [{ minutes: '90' }, 5400],
    [{ hours: ' 1,5 ' }, 5400],
    [{ seconds: '0.6' }, 1],
    [{}, undefined],
  ])('reads the duration %j as %s seconds', (parts, expected) => {
    expect(parseDuration(parts)).toEqual({ value: expected });
  });

  it('does not offset a negative part with the other parts', () => {
    expect(parseDuration({ hours: '2', minutes: '-30' }).value).toBeLessThan(0);
  });

  it('reports a part that is not a number', () => {
    expect(parseDuration({ hours: '1', minutes: 'x' })).toEqual({
      error: 'Enter a number, such as 72.5',
    });
  });
});

describe('formatDurationText', () => {
  it('leaves parts that are 0 empty', () => {
    expect(formatDurationText(90005)).toMatchObject({ hours: '25', minutes: '', seconds: '5' });
  });
});

describe('invertSign', () => {
  it.each([
    ['5', '-5'],
    [' -5', '5'],
    ['', '-'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(invertSign(text)).toBe(expected);
  });
});
