import findLast from 'lodash/findLast';
import range from 'lodash/range';
import round from 'lodash/round';
import { removeFloatError } from '../../../analytics/charts/layout/valueTicks';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';

const NAMED_EXPONENTS = [3, 6, 9, 12] as const;
/** Labels outside these orders of magnitude use exponent notation. */
const DECIMAL_EXPONENTS = { min: -5, max: 17 };
const MAX_FRACTION_DIGITS = 12;
const MIN_SAVED_CHARACTER_COUNT = 2;

/** Returns the fewest fraction digits that show every one of values exactly. */
function countFractionDigits(values: number[]): number {
  const isExact = (digitCount: number) => values.every(value => round(value, digitCount) === value);
  return range(MAX_FRACTION_DIGITS).find(isExact) ?? MAX_FRACTION_DIGITS;
}

/** Divides values by 10 ** exponent and formats them with equal fraction digits. */
export function formatScaledLabels(
  { formatNumber }: Formatter,
  values: number[],
  exponent: number,
  suffix: string,
): string[] {
  const scaledValues = values.map(value => removeFloatError(value / 10 ** exponent));
  const digitCount = countFractionDigits(scaledValues);
  return scaledValues.map(value =>
    value === 0 ? '0' : formatNumber(value, digitCount, digitCount) + suffix,
  );
}

/** All labels share one notation: "2k" when that is shorter than "2,000". */
export function formatNumberLabels(formatter: Formatter, values: number[]): string[] {
  const magnitude = Math.max(...values.map(Math.abs));
  const exponent = magnitude === 0 ? 0 : Math.floor(Math.log10(magnitude));
  if (exponent < DECIMAL_EXPONENTS.min || exponent > DECIMAL_EXPONENTS.max) {
    return formatScaledLabels(formatter, values, exponent, `e${exponent}`);
  }
  const plainLabels = formatScaledLabels(formatter, values, 0, '');
  const namedExponent = findLast(NAMED_EXPONENTS, candidate => candidate <= exponent);
  if (namedExponent === undefined) {
    return plainLabels;
  }
  const suffix = i18n.t(`charts.magnitude.e${namedExponent}`);
  const compactLabels = formatScaledLabels(formatter, values, namedExponent, suffix);
  const isShorter = compactLabels.some(
    (label, index) => plainLabels[index].length - label.length >= MIN_SAVED_CHARACTER_COUNT,
  );
  return isShorter ? compactLabels : plainLabels;
}
