import { createBackupService } from '../../src/repositories/backup/backupService';

export const FAKE_SERVER_URL = 'https://backup.test';

export class FakeServer {
  readonly backupService = createBackupService(FAKE_SERVER_URL);
}
