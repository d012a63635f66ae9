import type { Category, GoalDirection, GoalFields, MetricKind, Period } from '../metric';
import type { Preset } from '../preset';

export function buildPresets(category: Category, presets: Omit<Preset, 'category'>[]): Preset[] {
  return presets.map(preset => ({ ...preset, category }));
}

export function buildGoal(direction: GoalDirection, value: number, period: Period): GoalFields {
  return { goalDirection: direction, goalValue: value, goalPeriod: period };
}

export function buildValue2(
  name: string,
  kind: MetricKind,
  unit?: string,
): Pick<Preset, 'value2Name' | 'value2Kind' | 'value2Unit'> {
  return { value2Name: name, value2Kind: kind, ...(unit && { value2Unit: unit }) };
}
