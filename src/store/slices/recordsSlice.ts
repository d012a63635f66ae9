import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { EMPTY_RECORDS, type LocalRecords, type RecordChanges } from '../../models/localRecords';
import { applyChanges } from '../applyChanges';

/** Every local edit is one such action, so it is stored atomically and tracked for sync. */
export const recordsEdited = createAction<Partial<RecordChanges>>('records/edited');

// A plain reducer: createSlice would have Immer visit every entry.
export function recordsReducer(records = EMPTY_RECORDS, action: UnknownAction): LocalRecords {
  if (recordsEdited.match(action)) {
    return applyChanges(records, action.payload);
  }
  return records;
}
