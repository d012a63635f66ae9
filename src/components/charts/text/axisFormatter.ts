import findLast from 'lodash/findLast';
import range from 'lodash/range';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import type { AxisFormatter } from '../../../analytics/charts/layout/viewport';
import type { Quantity } from '../../../analytics/charts/quantity';
import { formatDuration } from '../../../i18n/formatDuration';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';

const NAMED_EXPONENTS = [3, 6, 9, 12] as const;
/** Labels outside these orders of magnitude use exponent notation. */
const DECIMAL_EXPONENTS = { min: -5, max: 17 };
const MAX_FRACTION_DIGITS = 12;

/** Returns the fewest fraction digits that show every one of values exactly. */
function countFractionDigits(values: number[]): number {
  const isExact = (digitCount: number) =>
    values.every(value => round(value, digitCount) === round(value, MAX_FRACTION_DIGITS));
  return range(MAX_FRACTION_DIGITS).find(isExact) ?? MAX_FRACTION_DIGITS;
}

export function createAxisFormatter(formatter: Formatter): AxisFormatter {
  const { formatNumber, formatDay, formatHour, formatWeekday } = formatter;

  function formatScaledLabels(values: number[], exponent: number, suffix: string): string[] {
    const scaledValues = values.map(value => value / 10 ** exponent);
    const digitCount = countFractionDigits(scaledValues);
    return scaledValues.map(value =>
      value === 0 ? '0' : formatNumber(value, digitCount, digitCount) + suffix,
    );
  }

  /** All labels share one notation: "2k" when that is shorter than "2,000". */
  function formatNumberLabels(values: number[]): string[] {
    const magnitude = Math.max(...values.map(Math.abs));
    const exponent = magnitude === 0 ? 0 : Math.floor(Math.log10(magnitude));
    if (exponent < DECIMAL_EXPONENTS.min || exponent > DECIMAL_EXPONENTS.max) {
      return formatScaledLabels(values, exponent, `e${exponent}`);
    }
    const plainLabels = formatScaledLabels(values, 0, '');
    const namedExponent = findLast(NAMED_EXPONENTS, candidate => candidate <= exponent);
    if (namedExponent === undefined) {
      return plainLabels;
    }
    const suffix = i18n.t(`charts.magnitude.e${namedExponent}`);
    const compactLabels = formatScaledLabels(values, namedExponent, suffix);
    const isShorter = sumBy(compactLabels, 'length') < sumBy(plainLabels, 'length');
    return isShorter ? compactLabels : plainLabels;
  }

  function formatValueLabels(values: number[], { type }: Quantity): string[] {
    switch (type) {
      case 'duration':
        return values.map(value => (value === 0 ? '0' : formatDuration(value)));
      case 'boolean':
        return values.map(value => formatter.formatValue(value, { kind: type }));
      case 'yesShare':
        return formatScaledLabels(values, -2, '%');
      default:
        return formatNumberLabels(values);
    }
  }

  return { formatValueLabels, formatDay, formatHour, formatWeekday };
}
