import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';
import type { DeviceLocale } from '../device/DeviceServices';
import { parseNumber } from '../utils/parseNumber';
import { i18n } from './i18n';

const DEFAULT_FRACTION_DIGITS = 2;
/** Hides the rounding error of sums such as 0.1 + 0.2 - 0.3. */
const MAX_FRACTION_DIGITS = 9;
/** Values from this magnitude use exponent notation. */
const EXPONENT_THRESHOLD = 1e18;

const getNumberFormat = memoize(
  (maximumFractionDigits: number, minimumFractionDigits: number) =>
    new Intl.NumberFormat('en-US', { maximumFractionDigits, minimumFractionDigits }),
  (maximumFractionDigits, minimumFractionDigits) =>
    `${maximumFractionDigits}:${minimumFractionDigits}`,
);

/** Returns the fraction digits that show significantDigits of value. */
export function getFractionDigits(value: number, significantDigits: number): number {
  const integerDigits = value === 0 ? 1 : Math.floor(Math.log10(Math.abs(value))) + 1;
  return clamp(significantDigits - integerDigits, 0, MAX_FRACTION_DIGITS);
}

export interface NumberInput {
  /** Undefined for empty or rejected text. */
  value?: number;
  /** User text that names the cause. */
  error?: string;
}

/** Uses the device's separators, not the language tag's, because users can set them separately. */
export function createNumberFormatter({ decimalSeparator, groupingSeparator }: DeviceLocale) {
  function localizeSeparators(text: string): string {
    return text.replace(/[.,]/g, separator =>
      separator === '.' ? decimalSeparator : groupingSeparator,
    );
  }

  /** By default shows two fraction digits, or more where a small value would read as 0. */
  function formatNumber(
    value: number,
    maxFractionDigits = Math.max(DEFAULT_FRACTION_DIGITS, getFractionDigits(value, 2)),
    minFractionDigits = 0,
  ): string {
    if (Math.abs(value) >= EXPONENT_THRESHOLD) {
      return localizeSeparators(Number(value.toPrecision(4)).toExponential());
    }
    const text = getNumberFormat(maxFractionDigits, minFractionDigits).format(value);
    return localizeSeparators(text === '-0' ? '0' : text);
  }

  function parseNumberInput(text: string): NumberInput {
    const result = parseNumber(text, groupingSeparator);
    switch (result.status) {
      case 'valid':
        return { value: result.value };
      case 'empty':
        return {};
      case 'invalid':
        return { error: i18n.t('common.number.invalid', { example: localizeSeparators('72.5') }) };
      case 'ambiguous':
        return {
          error: i18n.t('common.number.ambiguous', {
            text: text.trim(),
            integer: formatNumberInput(result.integerValue),
            decimal: formatNumberInput(result.decimalValue),
          }),
        };
    }
  }

  /** Returns text for an input field, which parseNumberInput reads back exactly. */
  function formatNumberInput(value: number): string {
    return localizeSeparators(String(value));
  }

  return {
    formatNumber,
    formatNumberInput,
    parseNumberInput,
    formatPercent: (percent: number) =>
      `${formatNumber(percent, percent < 1 || percent > 99 ? 1 : 0)}%`,
    /** Returns the options for a plural key whose text contains {{formattedCount}}. */
    getCountOptions: (count: number) => ({ count, formattedCount: formatNumber(count) }),
  };
}

export type NumberFormatter = ReturnType<typeof createNumberFormatter>;
