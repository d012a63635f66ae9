import { isAction, type Middleware } from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import { REHYDRATE, type PersistConfig, type RehydrateAction } from 'redux-persist';
import type { StoredState } from '../repositories/storage/PagedStorage';
import { NewerFormatError } from '../repositories/storage/storageFormat';
import type { AppDispatch, AppThunk } from './appThunk';
import type { RootState } from './rootReducer';
import { clockUpdated } from './slices/deviceSlice';
import {
  readFailed,
  readStarted,
  selectHasWriteFailed,
  selectStorageStatus,
  writeFailed,
  writeSucceeded,
} from './slices/storageSlice';

const PERSIST_KEY = 'root';
const PERSISTED_SLICES = [
  'records',
  'settings',
  'timers',
  'session',
  'sync',
] satisfies (keyof RootState)[];

type PersistedState = Pick<RootState, (typeof PERSISTED_SLICES)[number]>;

interface StateStorage {
  readState(): Promise<StoredState | undefined>;
  writeState(state: PersistedState): Promise<void>;
}

/** `deserialize` is missing from redux-persist's types. */
export function createPersistConfig(
  stateStorage: StateStorage,
): PersistConfig<RootState> & { deserialize: false } {
  return {
    key: PERSIST_KEY,
    whitelist: PERSISTED_SLICES,
    serialize: false,
    deserialize: false,
    // 0 disables the rehydration timeout, after which the initial state would be written.
    timeout: 0,
    storage: {
      getItem: () => stateStorage.readState(),
      setItem: (_key, state) => stateStorage.writeState(state),
      removeItem: key => Promise.reject(new Error(`remove state key=${key}: not supported`)),
    },
  };
}

/** Never rejects: selectHasWriteFailed reports the outcome. */
export function writeState(state: PersistedState): AppThunk<Promise<void>> {
  return async (dispatch, getState, { pagedStorage }) => {
    try {
      await pagedStorage.writeState(pick(state, PERSISTED_SLICES));
    } catch {
      dispatch(writeFailed());
      return;
    }
    if (selectHasWriteFailed(getState())) {
      dispatch(writeSucceeded());
    }
  };
}

/** Writes the current state without waiting for redux-persist's timer. Also retries a failed write. */
export function flushStorage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectStorageStatus(getState()) === 'ready') {
      await dispatch(writeState(getState()));
    }
  };
}

/** redux-persist reads only once, so this dispatches the REHYDRATE of each later attempt. */
export function retryStorageRead(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { pagedStorage }) => {
    if (selectStorageStatus(getState()) !== 'readFailed') {
      return;
    }
    dispatch(readStarted());
    const result = await pagedStorage.readState().then(
      payload => ({ payload }),
      (err: unknown) => ({ err }),
    );
    dispatch({ type: REHYDRATE, key: PERSIST_KEY, ...result });
  };
}

function isRehydrateAction(action: unknown): action is RehydrateAction {
  return isAction(action) && action.type === REHYDRATE;
}

/** Drops a failed REHYDRATE, after which redux-persist would write the initial state. */
export const readFailureMiddleware: Middleware = () => next => action => {
  if (isRehydrateAction(action) && action.err !== undefined) {
    return next(readFailed(action.err instanceof NewerFormatError ? 'newerFormat' : 'readFailed'));
  }
  return next(action);
};

/** Repeats a failed write on each clock update. */
export const writeRetryMiddleware: Middleware<object, RootState, AppDispatch> =
  store => next => action => {
    if (clockUpdated.match(action) && selectHasWriteFailed(store.getState())) {
      store.dispatch(flushStorage());
    }
    return next(action);
  };
