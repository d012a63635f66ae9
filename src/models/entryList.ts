import type { Entry } from './entry';

/** The live entries of one metric, sorted by timestamp. */
export type EntryList = readonly Entry[];

export function compareByTimestamp(first: Entry, second: Entry): number {
  if (first.timestamp === second.timestamp) {
    return 0;
  }
  return first.timestamp < second.timestamp ? -1 : 1;
}

/** Drops tombstones. Entries with equal timestamps keep their order. */
export function groupEntriesByMetric(entries: readonly Entry[]): Record<string, Entry[]> {
  const entriesByMetricId: Record<string, Entry[]> = {};
  entries.forEach(entry => {
    if (!entry.deleted) {
      entriesByMetricId[entry.metricId] ??= [];
      entriesByMetricId[entry.metricId].push(entry);
    }
  });
  Object.values(entriesByMetricId).forEach(list => list.sort(compareByTimestamp));
  return entriesByMetricId;
}

function findPartitionIndex(entries: EntryList, isBefore: (entry: Entry) => boolean): number {
  let lowIndex = 0;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isBefore(entries[middleIndex])) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Returns the index of the first entry at or after timestamp, or entries.length. */
export function findLowerBound(entries: EntryList, timestamp: string): number {
  return findPartitionIndex(entries, entry => entry.timestamp < timestamp);
}

/** Returns the index of the first entry after timestamp: the insertion index of a new entry. */
export function findUpperBound(entries: EntryList, timestamp: string): number {
  return findPartitionIndex(entries, entry => entry.timestamp <= timestamp);
}
