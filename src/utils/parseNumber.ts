export type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; integerValue: number; decimalValue: number }
  | { status: 'empty' }
  | { status: 'invalid' };

/** 72, 72.5, 72,5, .5, 72. and 1e21. */
const UNGROUPED_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
/** 1,234.5, 1.234,5, 1 234, 1'234 and 1,23,456. Captures the integer part, its separator and the fraction. */
const GROUPED_PATTERN = /^([+-]?[1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

function parseUngrouped(text: string): number | undefined {
  return UNGROUPED_PATTERN.test(text) ? Number(text.replace(',', '.')) : undefined;
}

function parseGrouped(text: string): number | undefined {
  const match = GROUPED_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [, integerPart, separator, fraction = ''] = match;
  return Number(`${integerPart.replaceAll(separator, '')}.${fraction}`);
}

/**
 * Accepts a point or a comma as the decimal separator. Text such as "1,234" is ambiguous only where
 * its separator is the device's groupingSeparator.
 */
export function parseNumber(input: string, groupingSeparator: string): ParsedNumber {
  const text = input
    .normalize('NFKC')
    .trim()
    .replace(/^[−–-] ?/, '-')
    .replaceAll('’', "'");
  if (text === '') {
    return { status: 'empty' };
  }
  const decimalValue = parseUngrouped(text);
  const groupedValue = parseGrouped(text);
  if (
    decimalValue !== undefined &&
    groupedValue !== undefined &&
    text.includes(groupingSeparator)
  ) {
    return { status: 'ambiguous', integerValue: groupedValue, decimalValue };
  }
  const value = decimalValue ?? groupedValue;
  if (value === undefined || !Number.isFinite(value)) {
    return { status: 'invalid' };
  }
  // Adding 0 converts -0 to 0.
  return { status: 'valid', value: value + 0 };
}
