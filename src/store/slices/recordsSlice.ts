import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { EMPTY_RECORDS, type LocalRecords, type RecordChanges } from '../../models/localRecords';
import { applyChanges } from '../applyChanges';

/** Every local edit is one such action, so it is stored atomically and tracked for sync. */
export const recordsEdited = createAction('records/edited', (changes: Partial<RecordChanges>) => ({
  payload: changes,
  meta: { editedAt: Date.now() },
}));

interface Synchronization {
  records: LocalRecords;
  userId?: string;
  cursor: string;
  savedAt: string | null;
}

/** Ends a Save, Restore or Sync: `records` equal the backup of userId at `cursor`. */
export const recordsSynchronized = createAction<Synchronization>('records/synchronized');

// A plain reducer: createSlice would have Immer visit every entry.
export function recordsReducer(records = EMPTY_RECORDS, action: UnknownAction): LocalRecords {
  if (recordsEdited.match(action)) {
    return applyChanges(records, action.payload);
  }
  if (recordsSynchronized.match(action)) {
    return action.payload.records;
  }
  return records;
}
