import type { TFunction } from 'i18next';
import { StorageFullError } from '../device/StorageFullError';
import { BackupError } from '../repositories/backup/BackupError';
import { account } from './en/account';

function hasMessage(code: string): code is keyof typeof account.errors {
  return code in account.errors;
}

/** Returns the user text for the rejection of any server action. */
export function getBackupErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof StorageFullError) {
    return t('account.errors.storageFull');
  }
  if (error instanceof BackupError && error.serverMessage) {
    return error.serverMessage;
  }
  if (error instanceof BackupError && hasMessage(error.code)) {
    return t(`account.errors.${error.code}`);
  }
  return t('account.errors.unknown');
}
