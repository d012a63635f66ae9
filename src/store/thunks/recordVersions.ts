import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import sortBy from 'lodash/sortBy';
import { v4 as createId } from 'uuid';
import type { Tombstone } from '../../models/localRecords';

interface RecordVersion {
  id: string;
  updatedAt: string;
}

function omitUndefined<T extends object>(record: T): T {
  return omitBy(record, isUndefined) as T;
}

// An edit must win over the version that it replaces, also when the device's clock is slow.
function getNextUpdatedAt(previous: RecordVersion): string {
  return new Date(Math.max(Date.now(), Date.parse(previous.updatedAt) + 1)).toISOString();
}

export function createFirstVersion<T extends object>(fields: T): T & RecordVersion {
  return omitUndefined({ ...fields, id: createId(), updatedAt: new Date().toISOString() });
}

/** Takes only the id from previous. */
export function createNextVersion<T extends object>(
  previous: RecordVersion,
  fields: T,
): T & RecordVersion {
  return omitUndefined({ ...fields, id: previous.id, updatedAt: getNextUpdatedAt(previous) });
}

export function createTombstone(previous: RecordVersion): Tombstone {
  return { id: previous.id, updatedAt: getNextUpdatedAt(previous), deleted: true };
}

/**
 * Returns the next versions that put orderedRecords in that order. It redistributes their current
 * `order` values, so a record that stays in position is not edited: its new updatedAt would override
 * an edit or a deletion on another device.
 */
export function reorderRecords<T extends RecordVersion>(
  orderedRecords: T[],
  getOrder: (record: T) => number,
): T[] {
  const sortedOrders = sortBy(orderedRecords.map(getOrder));
  let order = -1;
  return orderedRecords.flatMap((record, index) => {
    // Two devices can assign the same value.
    order = Math.max(sortedOrders[index], order + 1);
    return order === getOrder(record) ? [] : [createNextVersion(record, { ...record, order })];
  });
}
