import Joi from 'joi';
import { DAYS_PER_WEEK } from '../utils/time';
import {
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_RATING,
  MAX_REMINDER_COUNT,
  MAX_REMINDER_INTERVAL_DAYS,
  MIN_RATING,
} from './limits';
import { AGGREGATES, GOAL_DIRECTIONS, METRIC_KINDS, PERIODS, type Metric } from './metric';
import {
  createTextSchema,
  findViolations,
  finiteNumberSchema,
  type Violations,
} from './validation';

const MAX_IDENTIFIER_LENGTH = 100;

const kindSchema = Joi.valid(...METRIC_KINDS);
const labelSchema = createTextSchema(MAX_LABEL_LENGTH);
const identifierSchema = createTextSchema(MAX_IDENTIFIER_LENGTH);
const integerSchema = finiteNumberSchema.integer();

const reminderSchema = Joi.object({
  time: Joi.string()
    .pattern(/^([01]\d|2[0-3]):[0-5]\d$/)
    .required(),
  weekdays: Joi.array().items(integerSchema.min(0).less(DAYS_PER_WEEK)).unique(),
  intervalDays: integerSchema.min(1).max(MAX_REMINDER_INTERVAL_DAYS),
});

/** Every period would meet "at least 0", so only an atMost goal can be 0. */
const nonNegativeGoalSchema = Joi.number()
  .min(0)
  .when('goalDirection', { is: 'atMost', otherwise: Joi.number().positive() });

const goalValueSchema = finiteNumberSchema.when('kind', {
  switch: [
    { is: 'rating', then: Joi.number().min(MIN_RATING).max(MAX_RATING) },
    { is: 'duration', then: nonNegativeGoalSchema },
    { is: Joi.valid('boolean', 'event'), then: nonNegativeGoalSchema.integer() },
  ],
});

const metricSchema = Joi.object({
  name: createTextSchema(MAX_NAME_LENGTH).required(),
  category: labelSchema.required(),
  kind: kindSchema.required(),
  unit: labelSchema,
  aggregate: Joi.valid(...AGGREGATES),
  dayAttribution: Joi.valid('start', 'end'),
  value2Kind: kindSchema,
  value2Unit: labelSchema,
  value2Name: labelSchema,
  colour: Joi.string()
    .pattern(/^#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i)
    .required(),
  icon: identifierSchema,
  goalValue: goalValueSchema,
  goalDirection: Joi.valid(...GOAL_DIRECTIONS),
  goalPeriod: Joi.valid(...PERIODS),
  reminders: Joi.array().items(reminderSchema).max(MAX_REMINDER_COUNT),
  presetId: identifierSchema,
});

/** Validates the editable fields. The store sets id, order, archived, deleted and the timestamps. */
export function validateMetric(fields: Partial<Metric>): Violations<Metric> {
  return findViolations(metricSchema, fields);
}
