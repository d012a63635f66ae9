import { isAction, type Middleware } from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import { REHYDRATE } from 'redux-persist';
import type { BackupClient } from '../../repositories/backup/BackupClient';
import { BackupError, hasErrorCode } from '../../repositories/backup/BackupError';
import type { Connection } from '../../repositories/backup/backupService';
import type { RequestOptions } from '../../repositories/backup/sendRequest';
import type { AppDispatch, AppThunk } from '../appThunk';
import type { RootState } from '../rootReducer';
import { selectServerUrl } from '../selectors/syncSelectors';
import { selectIsSignedIn, sessionExpired } from '../slices/sessionSlice';

/** A token that cannot be removed now is never used, and is removed at the next start. */
export function discardToken(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { keychain }) => keychain.removeToken().catch(noop);
}

export function expireSession(): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(sessionExpired());
    return dispatch(discardToken());
  };
}

/**
 * Rejects with code `unauthorized` unless both the signed-in account and its token exist. One can
 * outlive the other: iOS keeps the keychain after an uninstall, and a system backup omits it.
 */
export function getConnection(): AppThunk<Promise<Connection>> {
  return async (dispatch, getState, { keychain }) => {
    const token = selectIsSignedIn(getState()) ? await keychain.getToken() : undefined;
    if (token === undefined) {
      await dispatch(expireSession());
      throw new BackupError('unauthorized');
    }
    return { serverUrl: selectServerUrl(getState()), token };
  };
}

/** Runs `request` as the signed-in user. A 401 expires the session. */
export function callServer<Result>(
  request: (client: BackupClient) => Promise<Result>,
  options?: RequestOptions,
): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { backupService }) => {
    const connection = await dispatch(getConnection());
    try {
      return await request(backupService.createBackupClient(connection, options));
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) {
        await dispatch(expireSession());
      }
      throw error;
    }
  };
}

/** Once the stored state is loaded, discards a token without an account and the reverse. */
export const sessionCheckMiddleware: Middleware<object, RootState, AppDispatch> =
  store => next => action => {
    const result = next(action);
    if (isAction(action) && action.type === REHYDRATE) {
      store.dispatch(getConnection()).catch(noop);
    }
    return result;
  };
