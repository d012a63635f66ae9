import { METRIC_ICONS, type MetricIconName } from '../../../models/icons';
import { PRESETS } from '../../../models/presets/catalog';
import { matchesSearch } from '../../../utils/searchText';

export function getIconLabel(icon: MetricIconName): string {
  return icon.replace(/-(outline|variant)/g, '').replace(/-/g, ' ');
}

/** Matches an icon's label, and the name and category of each preset that uses it. */
export function searchIcons(query: string): MetricIconName[] {
  const presets = PRESETS.filter(({ name, category }) =>
    matchesSearch(`${name} ${category}`, query),
  );
  const presetIcons = new Set(presets.map(preset => preset.icon));
  return METRIC_ICONS.filter(
    icon => presetIcons.has(icon) || matchesSearch(getIconLabel(icon), query),
  );
}
