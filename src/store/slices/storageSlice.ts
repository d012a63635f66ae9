import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

type ReadFailure = 'readFailed' | 'newerFormat';
export type StorageStatus = 'loading' | 'ready' | ReadFailure;

interface StorageState {
  status: StorageStatus;
  hasWriteFailed: boolean;
}

const initialState: StorageState = { status: 'loading', hasWriteFailed: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    readStarted(storage) {
      storage.status = 'loading';
    },
    readFailed(storage, action: PayloadAction<ReadFailure>) {
      storage.status = action.payload;
    },
    writeSucceeded(storage) {
      storage.hasWriteFailed = false;
    },
    writeFailed(storage) {
      storage.hasWriteFailed = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(REHYDRATE, storage => {
      storage.status = 'ready';
    }),
  selectors: {
    selectStorageStatus: storage => storage.status,
    selectHasWriteFailed: storage => storage.hasWriteFailed,
  },
});

export const { readStarted, readFailed, writeSucceeded, writeFailed } = storageSlice.actions;
export const { selectStorageStatus, selectHasWriteFailed } = storageSlice.selectors;
