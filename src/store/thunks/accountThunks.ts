import noop from 'lodash/noop';
import type { Schemas } from '../../repositories/backup/apiTypes';
import type { AppThunk } from '../appThunk';
import { flushStorage } from '../persistence';
import { signedIn, signedOut } from '../slices/sessionSlice';
import { callServer, discardToken, getConnection } from './sessionThunks';

export interface Credentials {
  serverUrl: string;
  email: string;
  password: string;
}

function startSession(
  serverUrl: string,
  { token, userId, email }: Schemas['Session'],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain }) => {
    await keychain.setToken(token);
    dispatch(signedIn({ userId, email, serverUrl }));
    await dispatch(flushStorage());
  };
}

function endSession(): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(signedOut());
    return dispatch(discardToken());
  };
}

export function createAccount({
  serverUrl,
  email,
  password,
}: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { backupService }) => {
    const session = await backupService.createAuthClient(serverUrl).register({ email, password });
    await dispatch(startSession(serverUrl, session));
  };
}

export function signIn({ serverUrl, email, password }: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { backupService }) => {
    const session = await backupService.createAuthClient(serverUrl).login({ email, password });
    await dispatch(startSession(serverUrl, session));
  };
}

export function requestPasswordReset({
  serverUrl,
  email,
}: Omit<Credentials, 'password'>): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { backupService }) =>
    backupService.createAuthClient(serverUrl).requestPasswordReset({ email });
}

export function resetPassword({
  serverUrl,
  email,
  resetCode,
  password,
}: Credentials & { resetCode: string }): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { backupService }) =>
    backupService.createAuthClient(serverUrl).confirmPasswordReset({ email, resetCode, password });
}

/** Signs out without waiting for the server, so it works offline; the token then expires unrevoked. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { backupService }) => {
    const connection = await dispatch(getConnection()).catch(noop);
    await dispatch(endSession());
    if (connection) {
      backupService.createBackupClient(connection).logout().catch(noop);
    }
  };
}

export function deleteAccount(password: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(callServer(client => client.deleteAccount({ password })));
    await dispatch(endSession());
  };
}
