import round from 'lodash/round';
import type { Extent } from '../../../analytics/charts/plotModel';
import type { Quantity } from '../../../analytics/charts/quantity';
import { isNearlyEqual } from '../../../analytics/tolerance';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import { getFractionDigits } from '../../../i18n/numberFormatter';
import { joinValueParts, type ValueParts } from '../../../i18n/valueFormatter';

/** The bounds of an interval are rounded to this many significant digits of its width. */
const INTERVAL_SIGNIFICANT_DIGITS = 2;

export function formatQuantityParts(
  formatter: Formatter,
  rawValue: number,
  { type, unit }: Quantity,
): ValueParts {
  // 0.1 + 0.2 - 0.3 must read 0, not 0.000000000000000056.
  const value = isNearlyEqual(rawValue, 0) ? 0 : rawValue;
  switch (type) {
    case 'boolean':
      return formatter.formatValueParts(value, { kind: type });
    case 'yesShare':
      return { figure: formatter.formatPercent(value * 100), unit: i18n.t('common.yes') };
    case 'occurrences':
      return formatter.formatAmountParts(value, { kind: 'event' });
    case 'entryCount':
      return {
        figure: formatter.formatNumber(value),
        unit: i18n.t('charts.groupUnit.none', { count: value }),
      };
    default:
      return formatter.formatAmountParts(value, { kind: type, unit });
  }
}

export function formatQuantity(formatter: Formatter, value: number, quantity: Quantity): string {
  return joinValueParts(formatQuantityParts(formatter, value, quantity));
}

/** Like formatQuantityParts, but a number keeps all of its fraction digits. */
export function formatExactParts(
  formatter: Formatter,
  value: number,
  quantity: Quantity,
): ValueParts {
  return quantity.type === 'number' && !isNearlyEqual(value, 0)
    ? formatter.formatValueParts(value, { kind: 'number', unit: quantity.unit })
    : formatQuantityParts(formatter, value, quantity);
}

/** Returns parts such as "250–300" and "ml". */
export function formatIntervalParts(
  formatter: Formatter,
  { min, max }: Extent,
  quantity: Quantity,
): ValueParts {
  if (min === max) {
    return formatExactParts(formatter, min, quantity);
  }
  const digitCount = getFractionDigits(max - min, INTERVAL_SIGNIFICANT_DIGITS);
  const [minParts, maxParts] = [min, max].map(bound =>
    formatExactParts(formatter, round(bound, digitCount), quantity),
  );
  const separator = min < 0 ? ' … ' : '–';
  return { figure: minParts.figure + separator + maxParts.figure, unit: maxParts.unit };
}

/** An average of true and false values is a share. */
export function getAverageQuantity(quantity: Quantity): Quantity {
  return quantity.type === 'boolean' ? { type: 'yesShare' } : quantity;
}

export function appendCaption({ figure, unit }: ValueParts, caption?: string): ValueParts {
  return { figure, unit: [unit, caption].filter(Boolean).join(' ') || undefined };
}
