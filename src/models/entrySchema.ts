import Joi from 'joi';
import type { Entry } from './entry';
import { MAX_DURATION_SECONDS, MAX_NOTE_LENGTH, MAX_RATING, MIN_RATING } from './limits';
import type { Metric, MetricKind } from './metric';
import {
  createTextSchema,
  findViolations,
  finiteNumberSchema,
  type Violations,
} from './validation';

/** Bounds the number of days in the range 'all' when a year is mistyped. */
export const MIN_ENTRY_YEAR = 1900;

const VALUE_SCHEMAS: Record<MetricKind, Joi.Schema> = {
  number: finiteNumberSchema,
  duration: finiteNumberSchema.positive().max(MAX_DURATION_SECONDS),
  boolean: Joi.valid(0, 1),
  rating: finiteNumberSchema.integer().min(MIN_RATING).max(MAX_RATING),
  event: Joi.valid(1),
};

function getValue1Schema(kind: MetricKind): Joi.Schema {
  return kind === 'event' ? Joi.forbidden() : VALUE_SCHEMAS[kind].required();
}

export function isValidValue1(value1: number | undefined, kind: MetricKind): boolean {
  return !getValue1Schema(kind).validate(value1).error;
}

/** Validates the editable fields. tomorrowStart is the first timestamp that is on a future day. */
export function validateEntry(
  fields: Partial<Entry>,
  { kind, value2Kind }: Pick<Metric, 'kind' | 'value2Kind'>,
  tomorrowStart: string,
): Violations<Entry> {
  const timestampSchema = Joi.date().iso();
  const entrySchema = Joi.object({
    timestamp: timestampSchema.min(`${MIN_ENTRY_YEAR}-01-01`).less(tomorrowStart).required(),
    endTimestamp:
      kind === 'duration' ? timestampSchema.greater(Joi.ref('timestamp')) : Joi.forbidden(),
    value1: getValue1Schema(kind),
    value2: value2Kind ? VALUE_SCHEMAS[value2Kind] : Joi.forbidden(),
    note: createTextSchema(MAX_NOTE_LENGTH),
  });
  return findViolations(entrySchema, fields);
}
