import { useMemo, useState } from 'react';
import type { DayIndex } from '../analytics/day';
import type { MetricHistory } from '../analytics/history';
import { readTimeline } from '../analytics/timeline/readTimeline';

const ENTRIES_PER_LOAD = 100;

interface TimelineOptions {
  lastDay?: DayIndex;
  /** A change drops the entries that loadOlderEntries has added. */
  resetKey?: string;
}

/** Holds the loaded part of a timeline. histories must have a stable identity. */
export function useTimeline(
  histories: MetricHistory[],
  { lastDay, resetKey }: TimelineOptions = {},
) {
  const [loadState, setLoadState] = useState({ resetKey, entryCount: ENTRIES_PER_LOAD });
  const isReset = loadState.resetKey !== resetKey;
  const entryCount = isReset ? ENTRIES_PER_LOAD : loadState.entryCount;
  if (isReset) {
    setLoadState({ resetKey, entryCount });
  }

  const { sections, hasOlderEntries } = useMemo(
    () => readTimeline(histories, { lastDay, entryCount }),
    [histories, lastDay, entryCount],
  );
  return {
    sections,
    loadOlderEntries() {
      if (hasOlderEntries) {
        setLoadState({ resetKey, entryCount: entryCount + ENTRIES_PER_LOAD });
      }
    },
  };
}
