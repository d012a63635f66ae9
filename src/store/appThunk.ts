import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Keychain } from '../device/DeviceServices';
import type { BackupService } from '../repositories/backup/backupService';
import type { PagedStorage } from '../repositories/storage/PagedStorage';
import type { RootState } from './rootReducer';

export interface ThunkDependencies {
  pagedStorage: PagedStorage;
  keychain: Keychain;
  backupService: BackupService;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
