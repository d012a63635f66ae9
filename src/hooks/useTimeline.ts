import { useMemo, useState } from 'react';
import type { DayIndex } from '../analytics/day';
import type { MetricHistory } from '../analytics/history';
import { readTimeline } from '../analytics/timeline/readTimeline';

const ENTRIES_PER_LOAD = 100;

/** Holds the loaded part of a timeline. histories must have a stable identity. */
export function useTimeline(histories: MetricHistory[], lastDay?: DayIndex) {
  const [entryCount, setEntryCount] = useState(ENTRIES_PER_LOAD);
  const { sections, hasOlderEntries } = useMemo(
    () => readTimeline(histories, { lastDay, entryCount }),
    [histories, lastDay, entryCount],
  );
  return {
    sections,
    loadOlderEntries() {
      if (hasOlderEntries) {
        setEntryCount(entryCount + ENTRIES_PER_LOAD);
      }
    },
  };
}
