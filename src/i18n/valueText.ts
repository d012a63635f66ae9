import sumBy from 'lodash/sumBy';
import type { MetricKind } from '../models/metric';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../utils/time';
import type { NumberFormatter, NumberInput } from './numberFormatter';

export const DURATION_PARTS = ['hours', 'minutes', 'seconds'] as const;
export type DurationPart = (typeof DURATION_PARTS)[number];
export type ValuePart = DurationPart | 'number';

/** The text of a value's inputs. A duration uses the DURATION_PARTS; other kinds use number. */
export type ValueText = Record<ValuePart, string>;

export const EMPTY_VALUE_TEXT: ValueText = { number: '', hours: '', minutes: '', seconds: '' };

const PART_SECONDS = { hours: SECONDS_PER_HOUR, minutes: SECONDS_PER_MINUTE, seconds: 1 };

/** Parts that are 0 are empty, as is every part of a negative duration. */
export function formatDurationText(durationSeconds: number): ValueText {
  const seconds = Math.max(0, Math.round(durationSeconds));
  const formatPart = (count: number) => (count < 1 ? '' : String(Math.floor(count)));
  return {
    number: '',
    hours: formatPart(seconds / SECONDS_PER_HOUR),
    minutes: formatPart((seconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: formatPart(seconds % SECONDS_PER_MINUTE),
  };
}

export function formatValueText(
  value: number | undefined,
  kind: MetricKind | undefined,
  { formatNumberInput }: NumberFormatter,
): ValueText {
  if (value === undefined) {
    return EMPTY_VALUE_TEXT;
  }
  return kind === 'duration'
    ? formatDurationText(value)
    : { ...EMPTY_VALUE_TEXT, number: formatNumberInput(value) };
}

/** Returns whole seconds. A part can be fractional or overflow: 1.5 hours equals 90 minutes. */
function parseDurationText(text: ValueText, { parseNumberInput }: NumberFormatter): NumberInput {
  const inputs = DURATION_PARTS.map(part => ({ part, ...parseNumberInput(text[part]) }));
  // A negative part is returned alone, so that the other parts cannot make the sum valid.
  const rejectedInput = inputs.find(({ error, value = 0 }) => error !== undefined || value < 0);
  if (rejectedInput) {
    return { value: rejectedInput.value, error: rejectedInput.error };
  }
  if (inputs.every(({ value }) => value === undefined)) {
    return {};
  }
  return { value: Math.round(sumBy(inputs, ({ part, value = 0 }) => value * PART_SECONDS[part])) };
}

export function parseValueText(
  text: ValueText,
  kind: MetricKind,
  formatter: NumberFormatter,
): NumberInput {
  return kind === 'duration'
    ? parseDurationText(text, formatter)
    : formatter.parseNumberInput(text.number);
}

export function invertSign(text: string): string {
  const trimmedText = text.trim();
  return trimmedText.startsWith('-') ? trimmedText.slice(1) : `-${trimmedText}`;
}
