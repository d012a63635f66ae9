import { parseNumber } from '../../src/utils/parseNumber';

describe('parseNumber', () => {
  it.each([
    ['72.5', 72.5],
    ['72,5', 72.5],
    ['  72.5 ', 72.5],
    ['.5', 0.5],
    ['72.', 72],
    ['+3', 3],
    ['-3', -3],
    ['−3', -3],
    ['-0', 0],
    ['0,125', 0.125],
    ['1234,567', 1234.567],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,234,567', 1234567],
    ['1,23,456', 123456],
    ['1 234,5', 1234.5],
    ['1\u202f234', 1234],
    ['1’234.5', 1234.5],
    ['７２', 72],
    ['1e17', 1e17],
  ])('parses %j as %d', (text, value) => {
    expect(parseNumber(text, ',')).toEqual({ status: 'valid', value });
  });

  it.each([
    ['1,234', ','],
    ['1.234', '.'],
  ])('reports %j as ambiguous when groupingSeparator is %j', (text, groupingSeparator) => {
    expect(parseNumber(text, groupingSeparator)).toEqual({
      status: 'ambiguous',
      integerValue: 1234,
      decimalValue: 1.234,
    });
  });

  it.each([
    ['1,234', '.'],
    ['1.234', ','],
  ])('parses %j as a decimal when groupingSeparator is %j', (text, groupingSeparator) => {
    expect(parseNumber(text, groupingSeparator)).toEqual({ status: 'valid', value: 1.234 });
  });

  it.each(['abc', '-', '.', '1.2.3', '1,2,3', '7 5', '0x10', 'Infinity', '1e999'])(
    'rejects %j',
    text => {
      expect(parseNumber(text, ',')).toEqual({ status: 'invalid' });
    },
  );

  it('reports whitespace as empty', () => {
    expect(parseNumber('  ', ',')).toEqual({ status: 'empty' });
  });
});
