import { selectSettings } from '../../../src/store/slices/settingsSlice';
import {
  deleteServerData,
  restoreFromServer,
  saveToServer,
  syncWithServer,
} from '../../../src/store/thunks/backupThunks';
import { deleteMetric } from '../../../src/store/thunks/metricThunks';
import { buildEntrySequence } from '../../../test/buildEntrySequence';
import { buildChartConfig, buildMetric, TEST_NOW } from '../../../test/builders';
import { FakeServer } from '../../../test/fakes/FakeServer';
import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { getVisibleRecords, loadSignedInStore, loadTestStore } from '../../../test/testStore';

function buildRecords(entryCount) {
  const metrics = [buildMetric(), buildMetric()];
  const metricId = metrics[0].id;
  return {
    metrics,
    entries: buildEntrySequence(metricId, entryCount),
    chartConfigs: [buildChartConfig({ metricId })],
  };
}

const phoneRecords = buildRecords(2);
const backupRecords = buildRecords(1200);
let server, storage, store;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(TEST_NOW) });
  server = new FakeServer();
  server.user.backup.saveData(backupRecords);
  storage = new FakeStorage();
  store = await loadSignedInStore(server, { storage, records: phoneRecords });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('saveToServer', () => {
  it('replaces the backup', async () => {
    await store.dispatch(saveToServer());

    expect(server.user.backup.restoreData()).toMatchObject(phoneRecords);
  });

  it('records the save time', async () => {
    await store.dispatch(saveToServer());

    expect(selectSettings(store.getState()).lastServerSaveAt).toBe(TEST_NOW);
  });

  it('uploads only the tombstone of a deleted metric', async () => {
    store.dispatch(deleteMetric(phoneRecords.metrics[0].id));
    await store.dispatch(saveToServer());

    expect(server.requests.at(-1).body).toMatchObject({
      metrics: [{ deleted: true }, { deleted: false }],
      entries: [],
      chartConfigs: [],
    });
  });

  it('refuses to save an empty phone', async () => {
    const emptyStore = await loadSignedInStore(server);

    await expect(emptyStore.dispatch(saveToServer())).rejects.toMatchObject({
      code: 'empty_device',
    });
    expect(server.user.backup.getSummary().entryCount).toBe(1200);
  });
});

describe('restoreFromServer', () => {
  it('replaces the stored records in one transaction', async () => {
    const writeCount = storage.writtenKeys.length;
    await store.dispatch(restoreFromServer());

    expect(storage.writtenKeys).toHaveLength(writeCount + 1);
    expect(getVisibleRecords(await loadTestStore({ storage }))).toEqual(backupRecords);
  });

  it('leaves the stored records whole when the write fails', async () => {
    storage.failsWrites = true;
    await store.dispatch(restoreFromServer());

    expect(getVisibleRecords(await loadTestStore({ storage }))).toEqual(phoneRecords);
  });

  it('refuses an empty backup', async () => {
    server.user.backup.deleteData();

    await expect(store.dispatch(restoreFromServer())).rejects.toMatchObject({
      code: 'empty_backup',
    });
    expect(getVisibleRecords(store)).toEqual(phoneRecords);
  });
});

it('keeps local data when the server data is deleted', async () => {
  await store.dispatch(deleteServerData());

  expect(server.user.backup.getSummary().metricCount).toBe(0);
  expect(getVisibleRecords(store)).toEqual(phoneRecords);
});

describe.each([saveToServer, restoreFromServer, syncWithServer])('%p', createAction => {
  const serverError = { status: 422, body: { code: 'limit_exceeded', message: 'Too many.' } };

  it.each([
    ['unreachable', { isOffline: true }],
    ['timeout', { delayMs: 15001 }],
    ['limit_exceeded', { responseOverride: serverError }],
    ['malformed_response', { responseOverride: { status: 200, body: '<html>Log in to Wi-Fi' } }],
  ])('changes nothing locally on error %s', async (expectedCode, serverSwitches) => {
    Object.assign(server, serverSwitches);
    const expectedState = store.getState();
    const errorCode = store.dispatch(createAction()).catch(error => error.code);
    await jest.runAllTimersAsync();

    expect(await errorCode).toBe(expectedCode);
    expect(store.getState()).toBe(expectedState);
  });
});
