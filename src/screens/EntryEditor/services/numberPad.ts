import type { MetricKind } from '../../../models/metric';

export const PAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['separator', '0', 'backspace'],
] as const;

/** clear is a long press on backspace. */
export type PadKey = (typeof PAD_ROWS)[number][number] | 'clear';

/** A double keeps every decimal number of up to 15 digits. */
const MAX_DIGIT_COUNT = 15;

/** The other kinds are entered with buttons. */
export function requiresNumberPad(kind: MetricKind | undefined): boolean {
  return kind === 'number' || kind === 'duration';
}

/** Returns text after a key press. Keys act on the end of the text. */
export function applyPadKey(text: string, key: PadKey, decimalSeparator: string): string {
  const digitCount = text.replace(/\D/g, '').length;
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return text.slice(0, -1);
    case 'separator':
      if (text.includes(decimalSeparator)) {
        return text;
      }
      return digitCount === 0 ? `${text}0${decimalSeparator}` : text + decimalSeparator;
    default:
      return digitCount < MAX_DIGIT_COUNT ? text.replace(/^(-?)0$/, '$1') + key : text;
  }
}
