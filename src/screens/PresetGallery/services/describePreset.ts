import type { TFunction } from 'i18next';
import uniq from 'lodash/uniq';
import type { Formatter } from '../../../i18n/formatter';
import { getMeasurement } from '../../../models/measurement';
import { getGoal } from '../../../models/metric';
import type { Preset } from '../../../models/preset';

/** Returns the caption of a preset's card: its most distinctive measurement or goal. */
export function describePreset(preset: Preset, t: TFunction, { formatGoal }: Formatter): string {
  const { unit, value2Name, value2Unit } = preset;
  const goal = getGoal(preset);
  const kind = t(`presetGallery.description.kind.${preset.kind}`);

  if (goal?.value === 0) {
    return t('presetGallery.description.habitToQuit');
  }
  if (preset.kind === 'boolean' && goal?.period === 'day') {
    return t('presetGallery.description.dailyHabit');
  }
  if (preset.kind !== 'number' && value2Name) {
    return t('presetGallery.description.withValue2', {
      kind,
      value2Name: value2Name.toLowerCase(),
    });
  }
  if (goal) {
    return formatGoal(goal, getMeasurement(preset));
  }
  if (value2Unit) {
    return t('presetGallery.description.twoNumbers', {
      units: uniq([unit, value2Unit]).join(', '),
    });
  }
  return unit ? t('presetGallery.description.withUnit', { kind, unit }) : kind;
}
