import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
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

/** Returns a next version of each record whose `order` differs from its index in orderedIds. */
export function reorderRecords<T extends RecordVersion & { order?: number }>(
  records: T[],
  orderedIds: string[],
): T[] {
  return records.flatMap(record => {
    const order = orderedIds.indexOf(record.id);
    const isMoved = order !== -1 && order !== record.order;
    return isMoved ? [createNextVersion(record, { ...record, order })] : [];
  });
}
