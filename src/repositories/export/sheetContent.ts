import sumBy from 'lodash/sumBy';
import { forEachEntryInRange, type MetricHistory } from '../../analytics/history';
import { resolveRange } from '../../analytics/ranges';
import type { DateRange } from '../../models/dateRange';
import type { Entry } from '../../models/entry';

export type SheetContent = Pick<MetricHistory, 'metric' | 'entries'>;

/** Returns the metric with the entries that count on a day of range, oldest first. */
export function getSheetContent(history: MetricHistory, range: DateRange): SheetContent {
  // 'all' needs no scan, and keeps an entry that a time zone change has moved past today.
  if (range === 'all') {
    return history;
  }
  const entries: Entry[] = [];
  forEachEntryInRange(history, resolveRange(history, range), entry => entries.push(entry));
  return { metric: history.metric, entries };
}

export function countRows(sheets: SheetContent[]): number {
  return sumBy(sheets, sheet => sheet.entries.length);
}
