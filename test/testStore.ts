import sortBy from 'lodash/sortBy';
import type { Keychain } from '../src/device/DeviceServices';
import type { RecordSet } from '../src/models/recordSet';
import type { BackupService } from '../src/repositories/backup/backupService';
import { createStore, type AppStore } from '../src/store/createStore';
import { selectCombinedCharts, selectMetricCharts } from '../src/store/selectors/chartSelectors';
import { selectEntries } from '../src/store/selectors/entrySelectors';
import { selectMetrics } from '../src/store/selectors/metricSelectors';
import { deviceSlice } from '../src/store/slices/deviceSlice';
import { selectStorageStatus } from '../src/store/slices/storageSlice';
import { signIn } from '../src/store/thunks/accountThunks';
import { FakeKeychain } from './fakes/FakeKeychain';
import { FAKE_CREDENTIALS, FakeServer } from './fakes/FakeServer';
import { FakeStorage } from './fakes/FakeStorage';
import { seedStorage } from './seedStorage';

interface TestStoreOptions {
  storage?: FakeStorage;
  keychain?: Keychain;
  backupService?: BackupService;
}

interface LoadOptions extends TestStoreOptions {
  records?: Partial<RecordSet>;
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
}: LoadOptions = {}): Promise<AppStore> {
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

export async function loadSignedInStore(
  server: FakeServer,
  options?: LoadOptions,
): Promise<AppStore> {
  const store = await loadTestStore({ ...options, backupService: server.backupService });
  await store.dispatch(signIn(FAKE_CREDENTIALS));
  return store;
}

export function sortRecordSet({ metrics, entries, chartConfigs }: RecordSet): RecordSet {
  return {
    metrics: sortBy(metrics, 'id'),
    entries: sortBy(entries, 'id'),
    chartConfigs: sortBy(chartConfigs, 'id'),
  };
}

/** Returns the records that the user can see, in display order. */
export function getVisibleRecords(store: AppStore): RecordSet {
  const state = store.getState();
  const metrics = selectMetrics(state);
  const metricCharts = metrics.flatMap(metric => selectMetricCharts(state, metric.id));
  return {
    metrics,
    entries: metrics.flatMap(metric => selectEntries(state, metric.id)),
    chartConfigs: [...metricCharts, ...selectCombinedCharts(state)],
  };
}

export function getSortedRecords(store: AppStore): RecordSet {
  return sortRecordSet(getVisibleRecords(store));
}
