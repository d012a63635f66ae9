import { maxIndex, minIndex } from 'd3-array';
import { isNearlyEqual } from '../../../analytics/tolerance';
import { i18n } from '../../../i18n/i18n';
import { joinValueParts } from '../../../i18n/valueFormatter';
import type { ChartContext, Readout } from './chartContext';

const MAX_LISTED_ITEM_COUNT = 8;

/** Lists a few items in full, and otherwise names the lowest and highest. items is not empty. */
export function formatSummary<Item extends { value: number }>(
  { options, formatter }: ChartContext,
  items: Item[],
  formatReadout: (item: Item) => Readout,
): string {
  function formatItem(item: Item): string {
    const { title, headline } = formatReadout(item);
    return `${title}: ${joinValueParts(headline)}`;
  }

  const type = i18n.t(`charts.type.${options.type}`);
  if (items.length <= MAX_LISTED_ITEM_COUNT) {
    return i18n.t('charts.summary.list', { type, items: items.map(formatItem).join('; ') });
  }
  const values = items.map(item => item.value);
  return i18n.t('charts.summary.extremes', {
    type,
    valueCount: formatter.formatNumber(items.length),
    lowest: formatItem(items[minIndex(values)]),
    highest: formatItem(items[maxIndex(values)]),
  });
}

/** Returns the first item with the highest value, and caption with a note when others equal it. */
export function findPeak<Item extends { value: number }>(
  items: Item[],
  caption: string,
): { item: Item; caption: string } {
  const item = items[maxIndex(items, ({ value }) => value)];
  const isTied = items.some(other => other !== item && isNearlyEqual(other.value, item.value));
  return { item, caption: isTied ? i18n.t('charts.headline.tied', { caption }) : caption };
}
