import { freeze } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import type { Entry } from '../models/entry';
import { compareByTimestamp, findUpperBound } from '../models/entryList';
import {
  isLive,
  type EntryTombstone,
  type LocalRecords,
  type RecordChanges,
} from '../models/localRecords';

type EntryChange = Entry | EntryTombstone;

function upsertRecords<T extends { id: string }>(records: T[], changes: T[]): T[] {
  if (changes.length === 0) {
    return records;
  }
  const recordsById = new Map(records.concat(changes).map(record => [record.id, record]));
  return freeze([...recordsById.values()]);
}

function omitChangedRecords<T extends { id: string }>(records: T[], changes: EntryChange[]): T[] {
  // One change is the usual case, and a Set lookup costs several times a comparison on Hermes.
  if (changes.length === 1) {
    const [{ id }] = changes;
    return records.filter(record => record.id !== id);
  }
  const changedIds = new Set(changes.map(change => change.id));
  return records.filter(record => !changedIds.has(record.id));
}

// A response has no order, so updatedAt decides which of two simultaneous entries is the later.
function compareEntries(first: Entry, second: Entry): number {
  return (
    compareByTimestamp(first, second) || Date.parse(first.updatedAt) - Date.parse(second.updatedAt)
  );
}

function applyToEntryList(entries: Entry[], changes: EntryChange[]): Entry[] {
  const unchangedEntries = omitChangedRecords(entries, changes);
  const segments: Entry[][] = [];
  let startIndex = 0;
  for (const entry of changes.filter(isLive).sort(compareEntries)) {
    const insertionIndex = findUpperBound(unchangedEntries, entry.timestamp);
    segments.push(unchangedEntries.slice(startIndex, insertionIndex), [entry]);
    startIndex = insertionIndex;
  }
  return freeze([...segments, unchangedEntries.slice(startIndex)].flat());
}

function applyToTombstones(tombstones: EntryTombstone[], changes: EntryChange[]): EntryTombstone[] {
  const remaining = omitChangedRecords(tombstones, changes);
  const added = changes.filter((change): change is EntryTombstone => change.deleted);
  const isUnchanged = remaining.length === tombstones.length && added.length === 0;
  return isUnchanged ? tombstones : freeze(remaining.concat(added));
}

/** Inserts or replaces each changed record by id. A list without changes keeps its identity. */
export function applyChanges(
  records: LocalRecords,
  { metrics = [], entries = [], chartConfigs = [] }: Partial<RecordChanges>,
): LocalRecords {
  const changedLists = mapValues(groupBy(entries, 'metricId'), (changes, metricId) =>
    applyToEntryList(records.entriesByMetricId[metricId] ?? [], changes),
  );
  return {
    metrics: upsertRecords(records.metrics, metrics),
    chartConfigs: upsertRecords(records.chartConfigs, chartConfigs),
    entriesByMetricId:
      entries.length === 0
        ? records.entriesByMetricId
        : { ...records.entriesByMetricId, ...changedLists },
    entryTombstones: applyToTombstones(records.entryTombstones, entries),
  };
}
