import chunk from 'lodash/chunk';
import { CATEGORIES, type Category } from '../../../models/metric';
import type { Preset } from '../../../models/preset';
import { KEYWORDS_BY_PRESET_ID } from '../../../models/presets/keywords';
import { normalizeSearchText } from '../../../utils/searchText';

export interface PresetItem {
  preset: Preset;
  description: string;
  /** Whether an active metric was created from preset. */
  isAdded: boolean;
}

export type PresetRow =
  | { type: 'header'; key: string; category: Category }
  | { type: 'cards'; key: string; items: PresetItem[] };

/** Fits the longest word of a preset name at font scale 1. */
const MIN_COLUMN_WIDTH = 155;

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(/[\s-]+/);
}

/** Keeps the items in which every word of query starts a word, so "run" omits "Pruned". */
export function searchPresetItems(items: PresetItem[], query: string): PresetItem[] {
  const queryWords = splitWords(query);
  return items.filter(({ preset, description }) => {
    const words = splitWords(
      [preset.name, preset.category, description, KEYWORDS_BY_PRESET_ID[preset.id]].join(' '),
    );
    return queryWords.every(queryWord => words.some(word => word.startsWith(queryWord)));
  });
}

export function getColumnCount(windowWidth: number, fontScale: number): number {
  const minColumnWidth = MIN_COLUMN_WIDTH * Math.max(1, fontScale);
  return Math.max(1, Math.floor(windowWidth / minColumnWidth));
}

/** Returns a header and rows of up to columnCount cards for each category that has items. */
export function buildPresetRows(items: PresetItem[], columnCount: number): PresetRow[] {
  return CATEGORIES.flatMap((category): PresetRow[] => {
    const categoryItems = items.filter(({ preset }) => preset.category === category);
    const cardRows = chunk(categoryItems, columnCount).map(
      (rowItems): PresetRow => ({ type: 'cards', key: rowItems[0].preset.id, items: rowItems }),
    );
    return cardRows.length > 0 ? [{ type: 'header', key: category, category }, ...cardRows] : [];
  });
}
