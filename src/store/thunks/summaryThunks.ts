import type { Summary } from '../../repositories/backup/apiTypes';
import type { RequestOptions } from '../../repositories/backup/sendRequest';
import type { AppThunk } from '../appThunk';
import { serverSaveTimeReceived } from '../slices/settingsSlice';
import { callServer, expireSession, getConnection } from './sessionThunks';

export function fetchSummary(options?: RequestOptions): AppThunk<Promise<Summary>> {
  return async dispatch => {
    const summary = await dispatch(callServer(client => client.getSummary(), options));
    dispatch(serverSaveTimeReceived(summary.savedAt));
    return summary;
  };
}

/** Calls onSummary with the current summary and with each change, until `signal` is aborted. */
export function watchSummary(
  onSummary: (summary: Summary) => void,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { backupService }) => {
    const connection = await dispatch(getConnection());
    if (signal.aborted) {
      return;
    }
    const unsubscribe = backupService.subscribeToSummary(connection, {
      onSummary(summary) {
        dispatch(serverSaveTimeReceived(summary.savedAt));
        onSummary(summary);
      },
      onUnauthorized: () => dispatch(expireSession()),
    });
    signal.addEventListener('abort', unsubscribe);
  };
}
