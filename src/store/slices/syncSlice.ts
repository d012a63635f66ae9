import { createSlice, current, isAnyOf } from '@reduxjs/toolkit';
import union from 'lodash/union';
import { recordsEdited, recordsSynchronized } from './recordsSlice';
import { sessionExpired, signedIn, signedOut } from './sessionSlice';

// Bounds the size of the root storage value.
const MAX_PENDING_ID_COUNT = 5000;

interface SyncState {
  /** Without a cursor, the next sync uploads every record. */
  cursor?: string;
  /** The ids of the records edited since `cursor`. */
  pendingIds: string[];
  /** The time of the oldest edit that the server has not received, in milliseconds since the epoch. */
  unsyncedSince?: number;
  /** The account of the last Save, Restore or Sync. */
  userId?: string;
}

const initialState: SyncState = { pendingIds: [] };

function clearCursor(sync: SyncState) {
  delete sync.cursor;
  sync.pendingIds = [];
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    serverDataDeleted: clearCursor,
  },
  extraReducers: builder =>
    builder
      .addCase(recordsEdited, (sync, { payload, meta }) => {
        const { metrics = [], entries = [], chartConfigs = [] } = payload;
        const editedIds = [...metrics, ...entries, ...chartConfigs].map(record => record.id);
        if (editedIds.length > 0) {
          sync.unsyncedSince ??= meta.editedAt;
        }
        if (sync.cursor) {
          sync.pendingIds = union(current(sync).pendingIds, editedIds);
        }
        if (sync.pendingIds.length > MAX_PENDING_ID_COUNT) {
          clearCursor(sync);
        }
      })
      .addCase(recordsSynchronized, (_sync, { payload: { cursor, userId } }) => ({
        cursor,
        userId,
        pendingIds: [],
      }))
      .addMatcher(isAnyOf(signedIn, signedOut, sessionExpired), clearCursor),
  selectors: {
    selectCursor: sync => sync.cursor,
    selectPendingIds: sync => sync.pendingIds,
  },
});

export const { serverDataDeleted } = syncSlice.actions;
export const { selectCursor, selectPendingIds } = syncSlice.selectors;
