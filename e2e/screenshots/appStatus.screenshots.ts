import { test } from '@playwright/test';
import type { MetricKind } from '../../src/models/metric';
import { FORMAT_VERSION, ROOT_KEY } from '../../src/repositories/storage/storageFormat';
import { buildEntry, buildMetric } from '../../test/builders';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { writeStoredRecords, writeStoredValues } from '../support/seedApp';

const READ_FAILURES = [
  { state: 'readFailed', rootValue: '{', title: 'Couldn’t open your data' },
  {
    state: 'newerFormat',
    rootValue: JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }),
    title: 'Update Tallyline',
  },
];

for (const { state, rootValue, title } of READ_FAILURES) {
  test(`storage status ${state}`, async ({ page }) => {
    await writeStoredValues(page, [[ROOT_KEY, rootValue]]);
    await page.goto('/');
    await page.getByText(title).waitFor();
    await captureScreen(page, `appStatus-${state}`);
  });
}

test('failed write', async ({ page }) => {
  await openApp(page, '/?demo');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('simulated storage failure', 'QuotaExceededError');
    };
  });
  await page.getByRole('button', { name: 'Add entry to Water', exact: true }).click({ delay: 800 });
  await page.getByText(/aren’t saved yet/).waitFor();
  await captureScreen(page, 'appStatus-writeFailed');
});

test('render error', async ({ page }) => {
  const metric = buildMetric({ kind: 'unknown' as MetricKind });
  await writeStoredRecords(page, {
    metrics: [metric],
    entries: [buildEntry({ metricId: metric.id, value1: 1 })],
  });
  await page.goto('/');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'appStatus-crash');
});
