import { groups } from 'd3-array';
import type { Entry } from '../../models/entry';
import { compareByTimestamp, findLowerBound } from '../../models/entryList';
import type { Metric } from '../../models/metric';
import { getAttributedTimestamp, getDayStart, getEntryDay } from '../calendar';
import type { DayIndex, DayRange } from '../day';
import { MAX_ENTRY_SPAN_DAYS, type MetricHistory } from '../history';

export interface TimelineEntry {
  entry: Entry;
  metric: Metric;
  /** The day on which entry counts. */
  day: DayIndex;
}

export interface DaySection {
  day: DayIndex;
  /** Newest first. */
  entries: TimelineEntry[];
}

function compareNewestFirst(first: DaySection, second: DaySection): number {
  return second.day - first.day;
}

/** Unlike forEachEntryInRange, it skips empty days: a page of search results can span years. */
function listTimelineEntries(history: MetricHistory, range: DayRange): TimelineEntry[] {
  const { metric, entries, calendar } = history;
  const earliestStart = getDayStart(calendar, range.firstDay - MAX_ENTRY_SPAN_DAYS);
  const rangeStart = getDayStart(calendar, range.firstDay);
  const rangeEnd = getDayStart(calendar, range.lastDay + 1);
  return entries
    .slice(findLowerBound(entries, earliestStart), findLowerBound(entries, rangeEnd))
    .filter(entry => {
      const timestamp = getAttributedTimestamp(entry, metric.dayAttribution);
      return timestamp >= rangeStart && timestamp < rangeEnd;
    })
    .map(entry => ({ entry, metric, day: getEntryDay(calendar, entry, metric.dayAttribution) }));
}

/** Returns the days of range that have entries, newest first. */
export function listDaySections(histories: MetricHistory[], range: DayRange): DaySection[] {
  const timelineEntries = histories.flatMap(history => listTimelineEntries(history, range));
  return groups(timelineEntries, ({ day }) => day)
    .map(([day, entries]) => ({
      day,
      entries: entries
        .sort((first, second) => compareByTimestamp(first.entry, second.entry))
        .reverse(),
    }))
    .sort(compareNewestFirst);
}

/** Adds an empty section for day when sections has none. */
export function includeDay(sections: DaySection[], day: DayIndex): DaySection[] {
  return sections.some(section => section.day === day)
    ? sections
    : [{ day, entries: [] }, ...sections].sort(compareNewestFirst);
}
