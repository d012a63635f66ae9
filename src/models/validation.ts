import Joi from 'joi';
import { countCodePoints } from '../utils/countCodePoints';

export type Violation = 'required' | 'belowMinimum' | 'aboveMaximum' | 'invalid';

/** The first violation of each invalid field. */
export type Violations<Fields> = Partial<Record<keyof Fields, Violation>>;

const VIOLATIONS_BY_ERROR_TYPE: Partial<Record<string, Violation>> = {
  'any.required': 'required',
  'string.empty': 'required',
  'string.max': 'aboveMaximum',
  'number.min': 'belowMinimum',
  'number.positive': 'belowMinimum',
  'number.max': 'aboveMaximum',
  'date.min': 'belowMinimum',
  'date.greater': 'belowMinimum',
  'date.less': 'aboveMaximum',
};

/** unsafe() accepts magnitudes above Number.MAX_SAFE_INTEGER. */
export const finiteNumberSchema = Joi.number().unsafe().strict();

export function createTextSchema(limit: number): Joi.StringSchema {
  return Joi.string().custom((text: string, helpers) =>
    countCodePoints(text) > limit ? helpers.error('string.max', { limit }) : text,
  );
}

export function findViolations<Fields>(
  schema: Joi.ObjectSchema,
  fields: Fields,
): Violations<Fields> {
  const violations: Violations<Fields> = {};
  const { error } = schema.validate(fields, { abortEarly: false });
  error?.details.forEach(({ path, type }) => {
    violations[path[0] as keyof Fields] ??= VIOLATIONS_BY_ERROR_TYPE[type] ?? 'invalid';
  });
  return violations;
}
