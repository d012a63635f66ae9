/** Access to the backup server, which an entry point passes to App. */
export interface BackupService {
  /** Used until the user signs in with another address. */
  defaultServerUrl: string;
}

export function createBackupService(defaultServerUrl: string): BackupService {
  return { defaultServerUrl };
}
