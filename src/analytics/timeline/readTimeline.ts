import { extent, sum } from 'd3-array';
import { findLowerBound } from '../../models/entryList';
import { getDayStart, getTimestampDay } from '../calendar';
import type { DayIndex, DayRange } from '../day';
import { MAX_ENTRY_SPAN_DAYS, type MetricHistory } from '../history';
import { listDaySections, type DaySection } from './daySections';

export interface TimelineQuery {
  /** The newest day to read. Default: no limit, so that an entry after today stays editable. */
  lastDay?: DayIndex;
  /** Reading stops with the day on which this many entries have started. Days are never split. */
  entryCount: number;
}

export interface Timeline {
  /** Newest first. */
  sections: DaySection[];
  hasOlderEntries: boolean;
}

/** Returns a range that contains the day of every entry, or undefined when there is no entry. */
function findEntryBounds(histories: MetricHistory[]): DayRange | undefined {
  const outerEntries = histories.flatMap(({ entries }) => [
    ...entries.slice(0, 1),
    ...entries.slice(-1),
  ]);
  const [firstTimestamp, lastTimestamp] = extent(outerEntries, ({ timestamp }) => timestamp);
  if (firstTimestamp === undefined) {
    return undefined;
  }
  const { calendar } = histories[0];
  return {
    firstDay: getTimestampDay(calendar, firstTimestamp),
    lastDay: getTimestampDay(calendar, lastTimestamp) + MAX_ENTRY_SPAN_DAYS,
  };
}

function countEntriesBefore(histories: MetricHistory[], day: DayIndex): number {
  return sum(histories, ({ entries, calendar }) =>
    findLowerBound(entries, getDayStart(calendar, day)),
  );
}

/** Binary-searches range for the latest day from which entryCount entries start in it. */
function findFirstDay(histories: MetricHistory[], range: DayRange, entryCount: number): DayIndex {
  const maxOlderEntryCount = countEntriesBefore(histories, range.lastDay + 1) - entryCount;
  let lowDay = range.firstDay;
  let highDay = range.lastDay;
  while (lowDay < highDay) {
    const middleDay = Math.ceil((lowDay + highDay) / 2);
    if (countEntriesBefore(histories, middleDay) <= maxOlderEntryCount) {
      lowDay = middleDay;
    } else {
      highDay = middleDay - 1;
    }
  }
  return lowDay;
}

/**
 * Reads the newest entries of histories, which must share one calendar. The cost follows
 * query.entryCount and not the length of the histories.
 */
export function readTimeline(histories: MetricHistory[], query: TimelineQuery): Timeline {
  const bounds = findEntryBounds(histories);
  if (!bounds) {
    return { sections: [], hasOlderEntries: false };
  }
  const { lastDay = bounds.lastDay, entryCount } = query;
  const firstDay = findFirstDay(histories, { firstDay: bounds.firstDay, lastDay }, entryCount);
  return {
    sections: listDaySections(histories, { firstDay, lastDay }),
    hasOlderEntries: firstDay > bounds.firstDay,
  };
}
