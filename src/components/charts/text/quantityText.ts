import round from 'lodash/round';
import type { HeadlineValue } from '../../../analytics/charts/headlineValue';
import type { Extent } from '../../../analytics/charts/plotModel';
import type { Quantity } from '../../../analytics/charts/quantity';
import { isNearlyEqual } from '../../../analytics/tolerance';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import { joinValueParts, roundAverage, type ValueParts } from '../../../i18n/valueFormatter';
import { createAxisFormatter } from './axisFormatter';
import { formatNumberLabels } from './numberLabels';

/** The bounds of an interval are rounded to this many significant digits of its width. */
const INTERVAL_SIGNIFICANT_DIGITS = 2;
/** A number from this magnitude is abbreviated: "565.9T". */
const MIN_ABBREVIATED_MAGNITUDE = 1e10;
const ABBREVIATED_SIGNIFICANT_DIGITS = 4;

export function formatQuantityParts(
  formatter: Formatter,
  rawValue: number,
  { type, unit }: Quantity,
): ValueParts {
  // 0.1 + 0.2 - 0.3 must read 0, not 0.000000000000000056.
  const value = isNearlyEqual(rawValue, 0) ? 0 : rawValue;
  if (type === 'number' && Math.abs(value) >= MIN_ABBREVIATED_MAGNITUDE) {
    const roundedValue = Number(value.toPrecision(ABBREVIATED_SIGNIFICANT_DIGITS));
    return { figure: formatNumberLabels(formatter, [roundedValue])[0], unit };
  }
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

export function formatAverageParts(
  formatter: Formatter,
  average: number,
  quantity: Quantity,
): ValueParts {
  // An average of true and false values is a share.
  const isShare = quantity.type === 'boolean' || quantity.type === 'yesShare';
  return isShare
    ? formatQuantityParts(formatter, average, { type: 'yesShare' })
    : formatQuantityParts(formatter, roundAverage(average, quantity.unit), quantity);
}

export function formatHeadlineParts(
  formatter: Formatter,
  { type, value }: HeadlineValue,
  quantity: Quantity,
): ValueParts {
  const formatParts = type === 'total' ? formatQuantityParts : formatAverageParts;
  return formatParts(formatter, value, quantity);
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
  const precision = INTERVAL_SIGNIFICANT_DIGITS - 1 - Math.floor(Math.log10(max - min));
  const isDecimal = quantity.type !== 'duration' && quantity.type !== 'boolean';
  const bounds = [min, max].map(bound => (isDecimal ? round(bound, precision) : bound));
  const [from, to] = createAxisFormatter(formatter).formatValueLabels(bounds, quantity);
  return {
    figure: min < 0 ? i18n.t('charts.signedInterval', { from, to }) : `${from}–${to}`,
    unit: formatQuantityParts(formatter, max, quantity).unit ?? quantity.unit,
  };
}

export function appendCaption({ figure, unit }: ValueParts, caption?: string): ValueParts {
  return { figure, unit: [unit, caption].filter(Boolean).join(' ') || undefined };
}
