import type { Page } from '@playwright/test';
import type { RecordSet } from '../../src/models/recordSet';
import type { Settings } from '../../src/models/settings';
import { FakeStorage } from '../../test/fakes/FakeStorage';
import { seedStorage } from '../../test/seedStorage';
import { openApp } from './openApp';

/** Writes to the default profile's IndexedDB database from a page that does not run the app. */
export async function writeStoredValues(page: Page, values: [string, string][]): Promise<void> {
  await page.route('/blank', route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(async entries => {
    const request = indexedDB.open('tallyline-default');
    request.onupgradeneeded = () => request.result.createObjectStore('values');
    await new Promise(resolve => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('values', 'readwrite');
    entries.forEach(([key, value]) => transaction.objectStore('values').put(value, key));
    await new Promise(resolve => transaction.addEventListener('complete', resolve));
  }, values);
}

export async function writeStoredRecords(
  page: Page,
  records: Partial<RecordSet>,
  settings?: Partial<Settings>,
): Promise<void> {
  const storage = new FakeStorage();
  await seedStorage(storage, records, settings);
  await writeStoredValues(page, [...storage.values]);
}

export async function openAppWithRecords(
  page: Page,
  records: Partial<RecordSet>,
  settings?: Partial<Settings>,
): Promise<void> {
  await writeStoredRecords(page, records, settings);
  await openApp(page);
}
