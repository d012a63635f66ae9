import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';
import type { NumberFormatter } from '../../../i18n/numberFormatter';
import { EMPTY_VALUE_TEXT, formatValueText, type ValueText } from '../../../i18n/valueText';
import {
  getGoal,
  METRIC_COLOURS,
  type Aggregate,
  type DayAttribution,
  type GoalDirection,
  type Metric,
  type MetricKind,
  type Period,
  type Reminder,
} from '../../../models/metric';
import { findPreset } from '../../../models/presets/catalog';
import type { MetricFields } from '../../../store/thunks/metricThunks';

export interface GoalDraft {
  isEnabled: boolean;
  direction: GoalDirection;
  period: Period;
  text: ValueText;
}

/** The form's state. It keeps the text of hidden inputs, so that switching back restores it. */
export interface MetricDraft {
  name: string;
  icon?: string;
  colour: string;
  /** Undefined while customCategory is in use. */
  category?: string;
  customCategory: string;
  kind: MetricKind;
  unit: string;
  /** Undefined while the aggregate follows the suggestion for name and unit. */
  aggregate?: Aggregate;
  dayAttribution: DayAttribution;
  hasValue2: boolean;
  value2Kind: MetricKind;
  value2Name: string;
  value2Unit: string;
  /** A goal's value has a different meaning for each kind. */
  goalsByKind: Record<MetricKind, GoalDraft>;
  reminders: Reminder[];
  presetId?: string;
}

function createGoalDraft(number = ''): GoalDraft {
  const text = { ...EMPTY_VALUE_TEXT, number };
  return { isEnabled: false, direction: 'atLeast', period: 'day', text };
}

const DEFAULT_GOALS: Record<MetricKind, GoalDraft> = {
  number: createGoalDraft(),
  duration: createGoalDraft(),
  // Without a goal, a "No" would extend the streak.
  boolean: { ...createGoalDraft('1'), isEnabled: true },
  rating: createGoalDraft('4'),
  event: createGoalDraft('1'),
};

function readGoalDraft(fields: MetricFields, formatter: NumberFormatter): GoalDraft | undefined {
  const goal = getGoal(fields);
  if (!goal) {
    return undefined;
  }
  const text = formatValueText(goal.value, fields.kind, formatter);
  return { isEnabled: true, direction: goal.direction, period: goal.period, text };
}

function createDraft(fields: MetricFields, goal = DEFAULT_GOALS[fields.kind]): MetricDraft {
  return {
    name: fields.name,
    icon: fields.icon,
    colour: fields.colour,
    category: fields.category || undefined,
    customCategory: '',
    kind: fields.kind,
    unit: fields.unit ?? '',
    aggregate: fields.aggregate,
    dayAttribution: fields.dayAttribution ?? 'end',
    hasValue2: fields.value2Kind !== undefined,
    value2Kind: fields.value2Kind ?? 'number',
    value2Name: fields.value2Name ?? '',
    value2Unit: fields.value2Unit ?? '',
    goalsByKind: { ...DEFAULT_GOALS, [fields.kind]: goal },
    reminders: fields.reminders ?? [],
    presetId: fields.presetId,
  };
}

function findLeastUsedColour(metrics: Metric[]): string {
  const metricCounts = countBy(metrics, metric => metric.colour);
  const colours = Object.values(METRIC_COLOURS);
  return minBy(colours, colour => metricCounts[colour] ?? 0) ?? colours[0];
}

export function createNewMetricDraft(
  { presetId, name = '' }: { presetId?: string; name?: string },
  existingMetrics: Metric[],
  formatter: NumberFormatter,
): MetricDraft {
  const preset = findPreset(presetId);
  if (preset) {
    return createDraft({ ...preset, presetId }, readGoalDraft(preset, formatter));
  }
  const colour = findLeastUsedColour(existingMetrics);
  return createDraft({ name, colour, category: 'Health', kind: 'number' });
}

/** Neither the suggested aggregate nor the default goal applies to a saved metric. */
export function createSavedMetricDraft(metric: Metric, formatter: NumberFormatter): MetricDraft {
  const disabledGoal = { ...DEFAULT_GOALS[metric.kind], isEnabled: false };
  const goal = readGoalDraft(metric, formatter) ?? disabledGoal;
  return createDraft({ ...metric, aggregate: metric.aggregate ?? 'sum' }, goal);
}
