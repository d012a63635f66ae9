import pickBy from 'lodash/pickBy';
import { i18n } from '../../../i18n/i18n';
import type { NumberFormatter, NumberInput } from '../../../i18n/numberFormatter';
import { parseValueText } from '../../../i18n/valueText';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '../../../models/limits';
import { hasSelectableAggregate } from '../../../models/measurement';
import type { Aggregate, MetricKind } from '../../../models/metric';
import { validateMetric } from '../../../models/metricSchema';
import { suggestAggregate } from '../../../models/presets/catalog';
import type { Violation } from '../../../models/validation';
import type { MetricFields } from '../../../store/thunks/metricThunks';
import type { MetricDraft } from './metricDraft';

/** User text for each invalid field. */
export type MetricErrors = Partial<Record<keyof MetricFields, string>>;

function parseUnit(text: string, kind: MetricKind): string | undefined {
  return kind === 'number' ? text.trim() || undefined : undefined;
}

/** Text that differs from a known category only in case resolves to that category. */
function resolveCategory(draft: MetricDraft, categories: string[]): string {
  const text = draft.customCategory.trim();
  const knownCategory = categories.find(category => category.toLowerCase() === text.toLowerCase());
  return draft.category ?? knownCategory ?? text;
}

function resolveAggregate(draft: MetricDraft): Aggregate | undefined {
  const kinds = draft.hasValue2 ? [draft.kind, draft.value2Kind] : [draft.kind];
  if (!kinds.some(hasSelectableAggregate)) {
    return undefined;
  }
  const unit = parseUnit(draft.unit, draft.kind);
  return draft.aggregate ?? suggestAggregate({ name: draft.name, unit }) ?? 'sum';
}

function parseGoalValue(
  { kind, goalsByKind }: MetricDraft,
  formatter: NumberFormatter,
): NumberInput {
  const goal = goalsByKind[kind];
  if (!goal.isEnabled) {
    return {};
  }
  const { value, error } = parseValueText(goal.text, kind, formatter);
  return value === undefined
    ? { error: error ?? i18n.t('metricEditor.errors.goalRequired') }
    : { value };
}

function describeGoalViolation(
  violation: Violation,
  { kind, goalDirection = 'atLeast' }: MetricFields,
): string {
  if (kind === 'rating') {
    return i18n.t('metricEditor.errors.goalRating');
  }
  if (violation === 'belowMinimum') {
    return i18n.t(`metricEditor.errors.goalMinimum.${goalDirection}`);
  }
  return i18n.t(`metricEditor.errors.${kind === 'duration' ? 'goalTooLarge' : 'goalInteger'}`);
}

function findErrors(fields: MetricFields): MetricErrors {
  const violations = validateMetric(fields);

  function describeLength(field: keyof MetricFields, limit = MAX_LABEL_LENGTH) {
    return violations[field] && i18n.t('metricEditor.errors.tooLong', { limit });
  }

  function describeRequiredText(field: 'name' | 'category', limit: number) {
    return violations[field] === 'required'
      ? i18n.t(`metricEditor.errors.${field}Required`)
      : describeLength(field, limit);
  }

  return {
    name: describeRequiredText('name', MAX_NAME_LENGTH),
    category: describeRequiredText('category', MAX_LABEL_LENGTH),
    unit: describeLength('unit'),
    value2Name: describeLength('value2Name'),
    value2Unit: describeLength('value2Unit'),
    goalValue: violations.goalValue && describeGoalViolation(violations.goalValue, fields),
    reminders: violations.reminders && i18n.t('metricEditor.errors.reminders'),
  };
}

/** errors has a key for each invalid field, in the order of the form. */
export function parseMetricDraft(
  draft: MetricDraft,
  categories: string[],
  formatter: NumberFormatter,
): { fields: MetricFields; errors: MetricErrors } {
  const goal = draft.goalsByKind[draft.kind];
  const goalInput = parseGoalValue(draft, formatter);
  const fields: MetricFields = {
    name: draft.name.trim(),
    icon: draft.icon,
    colour: draft.colour,
    category: resolveCategory(draft, categories),
    kind: draft.kind,
    unit: parseUnit(draft.unit, draft.kind),
    aggregate: resolveAggregate(draft),
    dayAttribution: draft.kind === 'duration' ? draft.dayAttribution : undefined,
    reminders: draft.reminders.length > 0 ? draft.reminders : undefined,
    presetId: draft.presetId,
    ...(draft.hasValue2 && {
      value2Kind: draft.value2Kind,
      value2Name: draft.value2Name.trim() || undefined,
      value2Unit: parseUnit(draft.value2Unit, draft.value2Kind),
    }),
    ...(goal.isEnabled && {
      goalValue: goalInput.value,
      goalDirection: goal.direction,
      goalPeriod: goal.period,
    }),
  };
  const errors = findErrors(fields);
  return { fields, errors: pickBy({ ...errors, goalValue: goalInput.error ?? errors.goalValue }) };
}
