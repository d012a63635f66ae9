import { applyPadKey } from '../../../src/screens/EntryEditor/services/numberPad';

describe('applyPadKey', () => {
  it.each([
    ['appends a digit', '3', '5', '35'],
    ['replaces a leading zero', '-0', '5', '-5'],
    ['puts a zero before a leading separator', '-', 'separator', '-0,'],
    ['ignores a second separator', '1,5', 'separator', '1,5'],
    ['ignores a 16th digit', '123456789012345', '6', '123456789012345'],
    ['removes the last character', '1,5', 'backspace', '1,'],
    ['clears the text', '1,5', 'clear', ''],
  ] as const)('%s', (_, text, key, expected) => {
    expect(applyPadKey(text, key, ',')).toBe(expected);
  });
});
