import type { ChartConfig } from './chartConfig';
import type { Entry } from './entry';
import type { Metric } from './metric';

export interface Tombstone {
  id: string;
  updatedAt: string;
  deleted: true;
}

export interface EntryTombstone extends Tombstone {
  metricId: string;
}

/** A record set in which each record is live or a tombstone. */
export interface RecordChanges {
  metrics: (Metric | Tombstone)[];
  entries: (Entry | EntryTombstone)[];
  chartConfigs: (ChartConfig | Tombstone)[];
}

/**
 * Every record on the device. Tombstones, and the entries and charts of a deleted metric, stay
 * until the server has acknowledged them.
 */
export interface LocalRecords {
  metrics: (Metric | Tombstone)[];
  chartConfigs: (ChartConfig | Tombstone)[];
  /** Each list is sorted by timestamp and has no tombstones. */
  entriesByMetricId: Record<string, Entry[]>;
  entryTombstones: EntryTombstone[];
}

export const EMPTY_RECORDS: LocalRecords = {
  metrics: [],
  chartConfigs: [],
  entriesByMetricId: {},
  entryTombstones: [],
};

export function isLive<T extends { deleted?: boolean }>(
  record: T,
): record is Exclude<T, Tombstone> {
  return !record.deleted;
}
