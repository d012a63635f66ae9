import fc from 'fast-check';
import { flushStorage } from '../../../src/store/persistence';
import { selectEntries } from '../../../src/store/selectors/entrySelectors';
import { recordsEdited } from '../../../src/store/slices/recordsSlice';
import {
  deleteServerData,
  saveToServer,
  syncWithServer,
} from '../../../src/store/thunks/backupThunks';
import { createEntry, deleteEntry, updateEntry } from '../../../src/store/thunks/entryThunks';
import { deleteMetric, reorderMetrics, updateMetric } from '../../../src/store/thunks/metricThunks';
import { buildEntrySequence } from '../../../test/buildEntrySequence';
import { buildChartConfig, buildDailyEntries, buildMetric, TEST_NOW } from '../../../test/builders';
import { FakeKeychain } from '../../../test/fakes/FakeKeychain';
import { FakeServer } from '../../../test/fakes/FakeServer';
import { FakeStorage } from '../../../test/fakes/FakeStorage';
import {
  DEVICE_COUNT,
  runSyncScenario,
  syncInOrder,
  syncScenario,
} from '../../../test/syncScenario';
import {
  getSortedRecords,
  getVisibleRecords,
  loadSignedInStore,
  loadTestStore,
} from '../../../test/testStore';

const metric = buildMetric();
const entries = buildDailyEntries(metric, { '2026-06-01': 1, '2026-06-02': 2 });
const records = {
  metrics: [metric],
  entries,
  chartConfigs: [buildChartConfig({ metricId: metric.id })],
};
let server, servicesA, phoneA, phoneB;

function setClock(time) {
  jest.setSystemTime(new Date(`2026-07-01T${time}:00Z`));
}

function logValue(store, value1) {
  store.dispatch(createEntry(metric.id, { timestamp: TEST_NOW, value1 }));
}

function getValues(store) {
  return getVisibleRecords(store).entries.map(entry => entry.value1);
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  setClock('12:00');
  server = new FakeServer();
  servicesA = { storage: new FakeStorage(), keychain: new FakeKeychain() };
  phoneA = await loadSignedInStore(server, { ...servicesA, records });
  phoneB = await loadSignedInStore(server);
  await syncInOrder(phoneA, phoneB);
});

afterEach(() => {
  jest.useRealTimers();
});

describe('the request', () => {
  it('has only the pending records once there is a cursor', async () => {
    logValue(phoneA, 3);
    await syncInOrder(phoneA);

    expect(server.requests.at(-1).body).toMatchObject({
      metrics: [],
      entries: [{ value1: 3 }],
      chartConfigs: [],
    });
  });

  it('has the records that were pending before a restart', async () => {
    phoneA.dispatch(deleteEntry(entries[0]));
    await phoneA.dispatch(flushStorage());
    await syncInOrder(await loadTestStore({ ...servicesA, backupService: server.backupService }));

    expect(server.requests.at(-1).body.entries).toMatchObject([
      { id: entries[0].id, deleted: true },
    ]);
  });

  it('has only the tombstone of a metric that was deleted before the first sync', async () => {
    const phone = await loadSignedInStore(server, { records });
    phone.dispatch(deleteMetric(metric.id));
    await syncInOrder(phone);

    expect(server.requests.at(-1).body).toMatchObject({
      metrics: [{ id: metric.id, deleted: true }],
      entries: [],
      chartConfigs: [],
    });
  });

  it('has every record after more than 5,000 edits', async () => {
    phoneA.dispatch(recordsEdited({ entries: buildEntrySequence(metric.id, 5001) }));

    expect(await phoneA.dispatch(syncWithServer())).toMatchObject({
      isFullSync: true,
      sentCount: 5005,
    });
  });

  it.each([
    ['this phone', () => phoneA],
    ['another phone', () => phoneB],
  ])('has every record after %s deleted the server data', async (_name, getPhone) => {
    await getPhone().dispatch(deleteServerData());
    await syncInOrder(phoneA);

    expect(server.user.backup.restoreData()).toMatchObject(records);
  });
});

describe('the result', () => {
  it('counts the sent and received changes', async () => {
    logValue(phoneB, 3);
    phoneB.dispatch(deleteEntry(entries[0]));
    await syncInOrder(phoneB);
    logValue(phoneA, 4);

    expect(await phoneA.dispatch(syncWithServer())).toMatchObject({
      sentCount: 1,
      receivedCount: 2,
    });
  });

  it('does not count the unchanged records that a full sync returns', async () => {
    await phoneB.dispatch(saveToServer());

    expect(await phoneA.dispatch(syncWithServer())).toMatchObject({
      isFullSync: true,
      receivedCount: 0,
    });
  });

  it('names a metric that another phone deleted', async () => {
    phoneB.dispatch(deleteMetric(metric.id));
    await syncInOrder(phoneB);

    expect((await phoneA.dispatch(syncWithServer())).removedMetricNames).toEqual(['Water']);
  });
});

describe('local records', () => {
  it('arrive on an empty phone', () => {
    expect(getVisibleRecords(phoneB)).toEqual(records);
  });

  it('keep their identity when nothing changed', async () => {
    const entryList = selectEntries(phoneA.getState(), metric.id);
    await phoneB.dispatch(saveToServer());
    await syncInOrder(phoneA);

    expect(selectEntries(phoneA.getState(), metric.id)).toBe(entryList);
  });

  it('are purged once the server has acknowledged their deletion', async () => {
    phoneA.dispatch(deleteEntry(entries[0]));
    phoneA.dispatch(deleteMetric(metric.id));
    await syncInOrder(phoneA);

    expect([...servicesA.storage.values.keys()]).toEqual(['root']);
  });
});

describe('conflicts', () => {
  it('keeps the newest edit although the older one is synced later', async () => {
    phoneA.dispatch(updateEntry(entries[0], { ...entries[0], value1: 10 }));
    setClock('12:01');
    phoneB.dispatch(updateEntry(entries[0], { ...entries[0], value1: 20 }));
    await syncInOrder(phoneB, phoneA);

    expect(getValues(phoneA)).toEqual([20, 2]);
  });

  it('lets an edit on a phone whose clock is an hour slow beat the version that it edited', async () => {
    phoneA.dispatch(updateEntry(entries[0], { ...entries[0], value1: 10 }));
    await syncInOrder(phoneA, phoneB);
    setClock('11:00');
    phoneB.dispatch(updateEntry(entries[0], { ...entries[0], value1: 20 }));
    await syncInOrder(phoneB, phoneA);

    expect(getValues(phoneA)).toEqual([20, 2]);
  });

  it('keeps an entry deleted after A syncs, A saves and a stale B syncs', async () => {
    phoneA.dispatch(deleteEntry(entries[0]));
    await syncInOrder(phoneA);
    await phoneA.dispatch(saveToServer());
    await syncInOrder(phoneB, phoneA);

    expect([getValues(phoneA), getValues(phoneB)]).toEqual([[2], [2]]);
  });

  it('keeps a metric deleted on A after a stale B swaps two other metrics', async () => {
    const [tea, coffee] = ['2026-07-01T10:00:00.000Z', '2026-07-01T11:00:00.000Z'].map(createdAt =>
      buildMetric({ createdAt }),
    );
    phoneB.dispatch(recordsEdited({ metrics: [tea, coffee] }));
    phoneA.dispatch(deleteMetric(metric.id));
    setClock('12:01');
    phoneB.dispatch(reorderMetrics([metric.id, coffee.id, tea.id]));
    await syncInOrder(phoneA, phoneB);

    expect(getVisibleRecords(phoneB).metrics).toMatchObject([{ id: coffee.id }, { id: tea.id }]);
  });

  it.each([
    ['A', () => [phoneA, phoneB, phoneA]],
    ['B', () => [phoneB, phoneA, phoneB]],
  ])(
    'revives a metric deleted on A, then renamed on B (%s syncs first)',
    async (_name, getOrder) => {
      logValue(phoneA, 3);
      phoneA.dispatch(deleteMetric(metric.id));
      setClock('12:01');
      phoneB.dispatch(updateMetric(metric.id, { ...metric, name: 'Tea' }));
      await syncInOrder(...getOrder());

      expect(getVisibleRecords(phoneA)).toMatchObject({
        metrics: [{ name: 'Tea' }],
        entries: [{ value1: 1 }, { value1: 2 }, { value1: 3 }],
        chartConfigs: records.chartConfigs,
      });
      expect(getVisibleRecords(phoneB)).toEqual(getVisibleRecords(phoneA));
    },
  );
});

describe('a repeated sync loses nothing', () => {
  beforeEach(async () => {
    phoneB.dispatch(updateEntry(entries[1], { ...entries[1], value1: 20 }));
    await syncInOrder(phoneB);
    phoneA.dispatch(deleteEntry(entries[0]));
    logValue(phoneA, 3);
  });

  /** Calls `interrupt` after the server has merged A's request. Resolves to the error code. */
  async function interruptSync(interrupt, options) {
    server.delayMs = 10000;
    const errorCode = phoneA.dispatch(syncWithServer(options)).catch(error => error.code);
    await jest.advanceTimersByTimeAsync(1000);
    interrupt();
    await jest.advanceTimersByTimeAsync(10000);
    Object.assign(server, { delayMs: 0, responseOverride: undefined });
    return errorCode;
  }

  async function expectValuesAfterSync(expectedValues) {
    await syncInOrder(phoneA, phoneB);
    expect([getValues(phoneA), getValues(phoneB)]).toEqual([expectedValues, expectedValues]);
  }

  it('after a lost response', async () => {
    expect(await interruptSync(() => (server.responseOverride = { status: 504 }))).toBe(
      'unreachable',
    );
    await expectValuesAfterSync([20, 3]);
  });

  it('after a cancellation', async () => {
    const controller = new AbortController();

    expect(await interruptSync(() => controller.abort(), { signal: controller.signal })).toBe(
      'cancelled',
    );
    await expectValuesAfterSync([20, 3]);
  });

  it('after an edit during the request', async () => {
    expect(await interruptSync(() => logValue(phoneA, 4))).toBe('concurrent_edit');
    await expectValuesAfterSync([20, 3, 4]);
  });
});

it('converges after random edits, deletions and syncs on three phones', async () => {
  const property = fc.asyncProperty(syncScenario, async steps => {
    server = new FakeServer();
    const stores = await Promise.all(
      Array.from({ length: DEVICE_COUNT }, () => loadSignedInStore(server)),
    );
    await runSyncScenario(stores, steps);

    const [firstRecords, ...otherRecords] = stores.map(getSortedRecords);
    expect(otherRecords).toEqual([firstRecords, firstRecords]);
  });

  await fc.assert(property, { seed: 1, numRuns: 100 });
});
