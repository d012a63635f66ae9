import { EMPTY_RECORDS, type LocalRecords, type RecordChanges } from '../../models/localRecords';
import { BackupError, hasErrorCode } from '../../repositories/backup/BackupError';
import type { RequestOptions } from '../../repositories/backup/sendRequest';
import type { AppThunk } from '../appThunk';
import { flushStorage } from '../persistence';
import type { RootState } from '../rootReducer';
import { selectMetrics } from '../selectors/metricSelectors';
import { selectFullSyncRecords } from '../selectors/syncSelectors';
import { recordsSynchronized } from '../slices/recordsSlice';
import { selectAccount } from '../slices/sessionSlice';
import { serverDataDeleted } from '../slices/syncSlice';
import { applySyncResponse } from '../sync/applySyncResponse';
import { collectAllRecords, collectRecordsById, countRecords } from '../sync/collectRecords';
import { purgeHiddenRecords, purgeTombstones } from '../sync/purgeRecords';
import { callServer } from './sessionThunks';

export interface SyncResult {
  /** True when every record was uploaded, not only the pending ones. */
  isFullSync: boolean;
  sentCount: number;
  receivedCount: number;
  removedMetricNames: string[];
}

/**
 * The only step of a server action that changes local records. It refuses when they were edited since
 * startState, because `records` and the cursor would not include that edit.
 */
function commitRecords(
  startState: RootState,
  records: LocalRecords,
  { cursor, savedAt }: { cursor: string; savedAt: string | null },
  { signal }: RequestOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (signal?.aborted) {
      throw new BackupError('cancelled');
    }
    if (getState().records !== startState.records) {
      throw new BackupError('concurrent_edit');
    }
    const userId = selectAccount(startState)?.userId;
    dispatch(recordsSynchronized({ records, userId, cursor, savedAt }));
    await dispatch(flushStorage());
  };
}

export function saveToServer(options: RequestOptions = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    if (selectMetrics(state).length === 0) {
      throw new BackupError('empty_device');
    }
    const records = purgeHiddenRecords(state.records);
    const upload = collectAllRecords(records);
    const response = await dispatch(callServer(client => client.saveData(upload), options));
    await dispatch(commitRecords(state, purgeTombstones(records), response, options));
  };
}

export function restoreFromServer(options: RequestOptions = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const response = await dispatch(callServer(client => client.restoreData(), options));
    if (response.metrics.length === 0) {
      throw new BackupError('empty_backup');
    }
    const { records } = await applySyncResponse(EMPTY_RECORDS, response);
    await dispatch(commitRecords(state, records, response, options));
  };
}

function exchangeRecords(
  upload: RecordChanges & { cursor?: string },
  options: RequestOptions,
): AppThunk<Promise<SyncResult>> {
  return async (dispatch, getState) => {
    const state = getState();
    const response = await dispatch(callServer(client => client.syncData(upload), options));
    const { records, ...received } = await applySyncResponse(state.records, response);
    await dispatch(commitRecords(state, records, response, options));
    return { isFullSync: !upload.cursor, sentCount: countRecords(upload), ...received };
  };
}

export function syncWithServer(options: RequestOptions = {}): AppThunk<Promise<SyncResult>> {
  return async (dispatch, getState) => {
    const { cursor, pendingIds } = getState().sync;
    if (cursor) {
      try {
        const pendingRecords = collectRecordsById(getState().records, pendingIds);
        return await dispatch(exchangeRecords({ ...pendingRecords, cursor }, options));
      } catch (error) {
        if (!hasErrorCode(error, 'cursor_expired')) {
          throw error;
        }
      }
    }
    const allRecords = collectAllRecords(selectFullSyncRecords(getState()));
    return dispatch(exchangeRecords(allRecords, options));
  };
}

export function deleteServerData(options: RequestOptions = {}): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(callServer(client => client.deleteData(), options));
    dispatch(serverDataDeleted());
  };
}
