import type { Keychain } from '../src/device/DeviceServices';
import type { RecordSet } from '../src/models/recordSet';
import type { BackupService } from '../src/repositories/backup/backupService';
import { createStore, type AppStore } from '../src/store/createStore';
import { deviceSlice } from '../src/store/slices/deviceSlice';
import { selectStorageStatus } from '../src/store/slices/storageSlice';
import { FakeKeychain } from './fakes/FakeKeychain';
import { FakeServer } from './fakes/FakeServer';
import { FakeStorage } from './fakes/FakeStorage';
import { seedStorage } from './seedStorage';

interface TestStoreOptions {
  storage?: FakeStorage;
  keychain?: Keychain;
  backupService?: BackupService;
}

/** Returns a store that is still reading its storage. */
export function createTestStore({
  storage = new FakeStorage(),
  keychain = new FakeKeychain(),
  backupService = new FakeServer().backupService,
}: TestStoreOptions = {}): AppStore {
  const locale = { getLocale: () => deviceSlice.getInitialState().locale };
  return createStore({ storage, keychain, locale }, backupService);
}

/** Writes `records` to the storage, then resolves to a store that has finished reading it. */
export async function loadTestStore({
  records,
  storage = new FakeStorage(),
  ...options
}: TestStoreOptions & { records?: Partial<RecordSet> } = {}): Promise<AppStore> {
  if (records) {
    await seedStorage(storage, records);
  }
  const store = createTestStore({ storage, ...options });
  return new Promise(resolve => {
    store.subscribe(() => {
      if (selectStorageStatus(store.getState()) !== 'loading') {
        resolve(store);
      }
    });
  });
}
