import type { DayIndex } from '../../analytics/day';
import type { DaySection, TimelineEntry } from '../../analytics/timeline/daySections';

interface HeaderItem {
  type: 'header';
  day: DayIndex;
  section: DaySection;
}

export interface EntryItem extends TimelineEntry {
  type: 'entry';
  isFirst: boolean;
  isLast: boolean;
}

export type TimelineItem = HeaderItem | EntryItem;

export function listEntryItems({ entries }: DaySection): EntryItem[] {
  return entries.map(({ entry, metric, day }, index) => ({
    type: 'entry',
    entry,
    metric,
    day,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

export function listTimelineItems(sections: DaySection[]): TimelineItem[] {
  return sections.flatMap<TimelineItem>(section => [
    { type: 'header', day: section.day, section },
    ...listEntryItems(section),
  ]);
}

export function getItemKey(item: TimelineItem): string {
  return item.type === 'header' ? String(item.day) : item.entry.id;
}

export function getItemType(item: TimelineItem): string {
  return item.type;
}
