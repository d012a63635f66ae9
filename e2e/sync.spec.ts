import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { createBackupService } from '../src/repositories/backup/backupService';
import { createAccount, signIn } from '../src/store/thunks/accountThunks';
import { saveToServer } from '../src/store/thunks/backupThunks';
import { deleteEntry } from '../src/store/thunks/entryThunks';
import { deleteMetric, updateMetric } from '../src/store/thunks/metricThunks';
import { buildEntrySequence } from '../test/buildEntrySequence';
import { buildMetric } from '../test/builders';
import { DEVICE_COUNT, runSyncScenario, syncInOrder, syncScenario } from '../test/syncScenario';
import { getSortedRecords, getVisibleRecords, loadTestStore } from '../test/testStore';
import { E2E_PASSWORD, generateEmail } from './support/account';

// These tests run the app's store in Node, without a browser, against the real server.

const metric = buildMetric({ updatedAt: '2020-01-01T00:00:00.000Z' });
const entries = buildEntrySequence(metric.id, 3);

/** Signs the stores in to one new account. The first store holds `records`. */
async function createStores(storeCount: number, records = {}) {
  const serverUrl = `${test.info().project.use.baseURL}/api`;
  const credentials = { serverUrl, email: generateEmail(), password: E2E_PASSWORD };
  const backupService = createBackupService(serverUrl);
  const stores = [await loadTestStore({ backupService, records })];
  await stores[0].dispatch(createAccount(credentials));
  while (stores.length < storeCount) {
    const store = await loadTestStore({ backupService });
    await store.dispatch(signIn(credentials));
    stores.push(store);
  }
  return stores;
}

test('three stores converge after random edits, deletions and syncs', async () => {
  test.slow();
  const property = fc.asyncProperty(syncScenario, async steps => {
    const [newStore, ...stores] = await createStores(DEVICE_COUNT + 1);
    await runSyncScenario(stores, steps);
    await syncInOrder(newStore);

    for (const store of stores) {
      expect(getSortedRecords(store)).toEqual(getSortedRecords(newStore));
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 25, endOnFailure: true });
});

test('a deleted entry stays deleted after A syncs, A saves and a stale B syncs', async () => {
  const [phoneA, phoneB] = await createStores(2, { metrics: [metric], entries });
  await syncInOrder(phoneA, phoneB);

  phoneA.dispatch(deleteEntry(entries[0]));
  await syncInOrder(phoneA);
  await phoneA.dispatch(saveToServer());
  await syncInOrder(phoneB, phoneA);

  for (const phone of [phoneA, phoneB]) {
    expect(getVisibleRecords(phone).entries).toEqual(entries.slice(1));
  }
});

test('a metric deleted on A and then renamed on B returns with all its entries', async () => {
  const [phoneA, phoneB] = await createStores(2, { metrics: [metric], entries });
  await syncInOrder(phoneA, phoneB);

  phoneA.dispatch(deleteMetric(metric.id));
  await syncInOrder(phoneA);
  phoneB.dispatch(updateMetric(metric.id, { ...metric, name: 'Tea' }));
  await syncInOrder(phoneB, phoneA);

  for (const phone of [phoneA, phoneB]) {
    expect(getVisibleRecords(phone)).toMatchObject({ metrics: [{ name: 'Tea' }], entries });
  }
});
