import { flushStorage, retryStorageRead } from '../../src/store/persistence';
import { selectEntries, selectEntryCount } from '../../src/store/selectors/entrySelectors';
import { selectMetrics } from '../../src/store/selectors/metricSelectors';
import { clockUpdated } from '../../src/store/slices/deviceSlice';
import { selectSettings, settingsUpdated } from '../../src/store/slices/settingsSlice';
import { selectHasWriteFailed, selectStorageStatus } from '../../src/store/slices/storageSlice';
import { selectTimerStart, timerStarted } from '../../src/store/slices/timersSlice';
import { createEntry } from '../../src/store/thunks/entryThunks';
import { buildEntrySequence } from '../../test/buildEntrySequence';
import { buildMetric, TEST_NOW } from '../../test/builders';
import { FakeStorage } from '../../test/fakes/FakeStorage';
import { seedStorage } from '../../test/seedStorage';
import { createTestStore, loadTestStore } from '../../test/testStore';

const metric = buildMetric();
let storage;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(TEST_NOW) });
  storage = new FakeStorage();
  await seedStorage(storage, { metrics: [metric], entries: buildEntrySequence(metric.id, 3) });
});

afterEach(() => {
  jest.useRealTimers();
});

async function logEntry(store) {
  store.dispatch(createEntry(metric.id, { timestamp: TEST_NOW, value1: 7 }));
  await jest.runAllTimersAsync();
}

async function loadStoredState() {
  return (await loadTestStore({ storage })).getState();
}

describe('restart', () => {
  it('starts ready and empty on a fresh install', async () => {
    const state = (await loadTestStore()).getState();

    expect(selectStorageStatus(state)).toBe('ready');
    expect(selectMetrics(state)).toEqual([]);
  });

  it('keeps a logged entry', async () => {
    await logEntry(await loadTestStore({ storage }));

    const entries = selectEntries(await loadStoredState(), metric.id);
    expect(entries.map(entry => entry.value1)).toEqual([0, 1, 2, 7]);
  });

  it('keeps settings', async () => {
    const store = await loadTestStore({ storage });
    store.dispatch(settingsUpdated({ theme: 'dark' }));
    await store.dispatch(flushStorage());

    expect(selectSettings(await loadStoredState()).theme).toBe('dark');
  });

  it('keeps a running timer', async () => {
    const store = await loadTestStore({ storage });
    store.dispatch(timerStarted(metric.id));
    await store.dispatch(flushStorage());

    expect(selectTimerStart(await loadStoredState(), metric.id)).toBe(TEST_NOW);
  });
});

describe('a slow read', () => {
  beforeEach(() => {
    storage.readDelayMs = 60000;
  });

  it('writes nothing while it lasts', async () => {
    const expectedValues = new Map(storage.values);
    const store = createTestStore({ storage });
    await jest.advanceTimersByTimeAsync(30000);
    await store.dispatch(flushStorage());

    expect(selectStorageStatus(store.getState())).toBe('loading');
    expect(storage.values).toEqual(expectedValues);
  });

  it('ends with every entry loaded', async () => {
    const store = createTestStore({ storage });
    await jest.runAllTimersAsync();

    expect(selectEntryCount(store.getState())).toBe(3);
  });
});

describe.each([
  ['a failed read', 'readFailed', () => (storage.failsReads = true)],
  ['a truncated root', 'readFailed', () => storage.values.set('root', '{"formatVer')],
  ['a root of another shape', 'readFailed', () => storage.values.set('root', '{}')],
  ['a missing root', 'readFailed', () => storage.values.delete('root')],
  ['a truncated page', 'readFailed', () => storage.values.set('page:1', '[{"id":')],
  ['a missing page', 'readFailed', () => storage.values.delete('page:1')],
  ['a newer format', 'newerFormat', () => storage.values.set('root', '{"formatVersion":2}')],
])('%s', (_name, expectedStatus, corruptStorage) => {
  it(`sets the status to ${expectedStatus}`, async () => {
    corruptStorage();

    expect(selectStorageStatus(await loadStoredState())).toBe(expectedStatus);
  });

  it('blocks all writes', async () => {
    corruptStorage();
    const expectedValues = new Map(storage.values);
    const store = await loadTestStore({ storage });
    store.dispatch(settingsUpdated({ theme: 'dark' }));
    await store.dispatch(flushStorage());
    await jest.runAllTimersAsync();

    expect(storage.values).toEqual(expectedValues);
  });
});

describe('retryStorageRead', () => {
  let store;

  beforeEach(async () => {
    storage.failsReads = true;
    store = await loadTestStore({ storage });
  });

  it('reports a second failure', async () => {
    await store.dispatch(retryStorageRead());

    expect(selectStorageStatus(store.getState())).toBe('readFailed');
  });

  it('loads the data and allows writes after it succeeds', async () => {
    storage.failsReads = false;
    await store.dispatch(retryStorageRead());
    await logEntry(store);

    expect(selectEntryCount(await loadStoredState())).toBe(4);
  });
});

describe('a failed write', () => {
  let store;

  beforeEach(async () => {
    store = await loadTestStore({ storage });
    storage.failsWrites = true;
    await logEntry(store);
    storage.failsWrites = false;
  });

  it('is reported', () => {
    expect(selectHasWriteFailed(store.getState())).toBe(true);
  });

  it('leaves the earlier data readable', async () => {
    expect(selectEntryCount(await loadStoredState())).toBe(3);
  });

  it.each([
    ['flushStorage', flushStorage()],
    ['the next clock update', clockUpdated(Date.parse(TEST_NOW) + 60000)],
    ['the next change', settingsUpdated({ theme: 'dark' })],
  ])('is retried by %s', async (_name, action) => {
    store.dispatch(action);
    await jest.runAllTimersAsync();

    expect(selectHasWriteFailed(store.getState())).toBe(false);
    expect(selectEntryCount(await loadStoredState())).toBe(4);
  });
});
