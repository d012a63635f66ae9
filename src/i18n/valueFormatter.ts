import round from 'lodash/round';
import type { Entry } from '../models/entry';
import { MAX_RATING } from '../models/limits';
import {
  getEntryValue,
  getMeasurement,
  isCountKind,
  type Measurement,
  type MeasurementFields,
} from '../models/measurement';
import type { Goal, Metric } from '../models/metric';
import { formatDuration } from './formatDuration';
import { formatUnit } from './formatUnit';
import { i18n } from './i18n';
import { getFractionDigits, type NumberFormatter } from './numberFormatter';

const CURRENCY_PATTERN = /^[€$£]$/;
/** These symbols precede the digits, so they are part of the figure. */
const PREFIX_CURRENCY_PATTERN = /^[$£]$/;
const CURRENCY_FRACTION_DIGITS = 2;
const ENTRY_SIGNIFICANT_DIGITS = 12;
const EXACT_AVERAGE_FRACTION_DIGITS = 2;
const MIN_WHOLE_AVERAGE = 1000;

/** A value and its unit, separated so that they can differ in size. */
export interface ValueParts {
  figure: string;
  unit?: string;
}

export interface EntryParts extends ValueParts {
  /** The labelled value2, when it is not part of figure. */
  secondaryText?: string;
}

type ValueType = Pick<Measurement, 'kind' | 'unit'>;

export function joinValueParts({ figure, unit }: ValueParts): string {
  return unit ? `${figure} ${unit}` : figure;
}

/**
 * Rounds an average for display: 2104.6 to 2105, 102.433 to 102.4, 0.4286 to 0.43, and a currency
 * to cents. A value such as 78.45 is kept, because it can be the value of a single entry.
 */
export function roundAverage(value: number, unit = ''): number {
  if (CURRENCY_PATTERN.test(unit)) {
    return round(value, CURRENCY_FRACTION_DIGITS);
  }
  if (Math.abs(value) >= MIN_WHOLE_AVERAGE) {
    return round(value);
  }
  const isExact = round(value, EXACT_AVERAGE_FRACTION_DIGITS) === value;
  return isExact ? value : round(value, Math.max(1, getFractionDigits(value, 2)));
}

export function formatValue2Name({ value2Name }: Pick<Metric, 'value2Name'>): string {
  return value2Name ?? i18n.t('common.value2');
}

export function createValueFormatter({ formatNumber }: NumberFormatter) {
  function formatNumberParts(value: number, unit?: string, maxFractionDigits?: number): ValueParts {
    const hasCents = CURRENCY_PATTERN.test(unit ?? '') && !Number.isInteger(round(value, 6));
    const figure = hasCents
      ? formatNumber(
          value,
          Math.max(maxFractionDigits ?? 0, CURRENCY_FRACTION_DIGITS),
          CURRENCY_FRACTION_DIGITS,
        )
      : formatNumber(value, maxFractionDigits);
    if (unit && PREFIX_CURRENCY_PATTERN.test(unit)) {
      return { figure: figure.replace(/^-?/, sign => sign + unit) };
    }
    return { figure, unit: unit && formatUnit(unit, value) };
  }

  /** Formats a total, average or goal. For boolean and event kinds, that is a count. */
  function formatAmountParts(amount: number, { kind, unit }: ValueType): ValueParts {
    switch (kind) {
      case 'number':
        return formatNumberParts(amount, unit);
      case 'duration':
        return { figure: formatDuration(amount) };
      case 'rating':
        return { figure: formatNumber(amount, 1), unit: `/ ${MAX_RATING}` };
      case 'boolean':
      case 'event':
        return { figure: formatNumber(amount), unit: i18n.t('common.times', { count: amount }) };
    }
  }

  /** Formats one entry's value without rounding it. */
  function formatValueParts(value: number, valueType: ValueType): ValueParts {
    switch (valueType.kind) {
      case 'number':
        return formatNumberParts(
          value,
          valueType.unit,
          getFractionDigits(value, ENTRY_SIGNIFICANT_DIGITS),
        );
      case 'boolean':
        return { figure: i18n.t(value ? 'common.yes' : 'common.no') };
      case 'event':
        return { figure: i18n.t('common.logged') };
      default:
        return formatAmountParts(value, valueType);
    }
  }

  /** Two numbers with one unit share figure ("128 / 95 mmHg"); any other value2 is secondaryText. */
  function formatEntryParts(
    entry: Entry,
    metric: MeasurementFields & Pick<Metric, 'value2Name'>,
  ): EntryParts {
    const first = getMeasurement(metric);
    const value1 = getEntryValue(entry, first);
    const firstParts =
      value1 === undefined ? { figure: i18n.t('common.noValue') } : formatValueParts(value1, first);
    if (entry.value2 === undefined || !metric.value2Kind) {
      return firstParts;
    }
    const second = getMeasurement(metric, 2);
    const secondParts = formatValueParts(entry.value2, second);
    if (first.kind === 'number' && second.kind === 'number' && first.unit === second.unit) {
      return { figure: `${firstParts.figure} / ${secondParts.figure}`, unit: secondParts.unit };
    }
    return {
      ...firstParts,
      secondaryText: `${formatValue2Name(metric)} ${joinValueParts(secondParts)}`,
    };
  }

  function formatAmount(amount: number, valueType: ValueType): string {
    return joinValueParts(formatAmountParts(amount, valueType));
  }

  /** Returns text such as "At least 2,000 ml a day" or "Daily average of at most 77 kg". */
  function formatGoal({ value, direction, period }: Goal, measurement: Measurement): string {
    const amount = formatAmount(value, measurement);
    if (measurement.aggregate === 'avg') {
      return i18n.t(`common.goal.average.${direction}`, {
        amount,
        period: i18n.t(`common.periodic.${period}`),
      });
    }
    if (direction === 'atMost' && value === 0) {
      return i18n.t(`common.goal.none.${period}`);
    }
    return i18n.t(`common.goal.total.${direction}`, {
      amount: isCountKind(measurement.kind) && value === 1 ? i18n.t('common.once') : amount,
      period: i18n.t(`common.perPeriod.${period}`),
    });
  }

  /** Returns parts such as "1,400" and "of 2,000 ml today". */
  function formatProgressParts(amount: number, goal: Goal, measurement: Measurement): ValueParts {
    return {
      figure: formatAmountParts(amount, measurement).figure,
      unit: i18n.t(`common.goal.progress.${goal.direction}`, {
        amount: formatAmount(goal.value, measurement),
        period: i18n.t(`common.currentPeriod.${goal.period}`),
      }),
    };
  }

  return {
    formatAmount,
    formatAmountParts,
    formatValue: (value: number, valueType: ValueType) =>
      joinValueParts(formatValueParts(value, valueType)),
    formatValueParts,
    formatEntryParts,
    formatGoal,
    formatProgressParts,
  };
}
