import type { Page } from '@playwright/test';
import type { RecordSet } from '../../src/models/recordSet';
import { FakeStorage } from '../../test/fakes/FakeStorage';
import { getSortedRecords, loadTestStore } from '../../test/testStore';

/** Returns the records that a restart would load from a profile's IndexedDB database, sorted by id. */
export async function readStoredRecords(page: Page, profileName = 'default'): Promise<RecordSet> {
  const { keys, values } = await page.evaluate(async databaseName => {
    const request = indexedDB.open(databaseName);
    await new Promise(resolve => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('values');
    const keysRequest = transaction.objectStore('values').getAllKeys();
    const valuesRequest = transaction.objectStore('values').getAll();
    await new Promise(resolve => transaction.addEventListener('complete', resolve));
    return { keys: keysRequest.result.map(String), values: valuesRequest.result.map(String) };
  }, `tallyline-${profileName}`);

  const storage = new FakeStorage();
  keys.forEach((key, index) => storage.values.set(key, values[index]));
  return getSortedRecords(await loadTestStore({ storage }));
}
