import type { Entry } from '../src/models/entry';
import { MS_PER_HOUR } from '../src/utils/time';
import { buildEntry, TEST_NOW } from './builders';

/** Builds hourly entries, oldest first, that end one hour before TEST_NOW. */
export function buildEntrySequence(metricId: string, entryCount: number): Entry[] {
  const startTime = Date.parse(TEST_NOW) - entryCount * MS_PER_HOUR;
  return Array.from({ length: entryCount }, (_, index) => {
    const timestamp = new Date(startTime + index * MS_PER_HOUR).toISOString();
    return buildEntry({ metricId, timestamp, value1: index });
  });
}
