import { normalizeSearchText } from '../../utils/searchText';
import type { Aggregate, Metric } from '../metric';
import type { Preset } from '../preset';
import { ACTIVITIES_PRESETS } from './activities';
import { FINANCE_PRESETS } from './finance';
import { GARDENING_PRESETS } from './gardening';
import { HEALTH_PRESETS } from './health';
import { MOOD_PRESETS } from './mood';
import { WORK_PRESETS } from './work';

/** In the order of CATEGORIES. */
export const PRESETS: readonly Preset[] = [
  ...MOOD_PRESETS,
  ...HEALTH_PRESETS,
  ...WORK_PRESETS,
  ...GARDENING_PRESETS,
  ...ACTIVITIES_PRESETS,
  ...FINANCE_PRESETS,
];

export function findPreset(id: string | undefined): Preset | undefined {
  return PRESETS.find(preset => preset.id === id);
}

export function findPresetByName(name: string): Preset | undefined {
  const normalizedName = normalizeSearchText(name);
  return PRESETS.find(preset => normalizeSearchText(preset.name) === normalizedName);
}

function findAggregate(field: 'name' | 'unit', text = ''): Aggregate | undefined {
  const normalizedText = normalizeSearchText(text);
  if (normalizedText === '') {
    return undefined;
  }
  return PRESETS.find(
    preset => preset.aggregate && normalizeSearchText(preset[field] ?? '') === normalizedText,
  )?.aggregate;
}

/** Returns the aggregate of the first preset with the same name or, failing that, the same unit. */
export function suggestAggregate({
  name,
  unit,
}: Pick<Metric, 'name' | 'unit'>): Aggregate | undefined {
  return findAggregate('name', name) ?? findAggregate('unit', unit);
}
