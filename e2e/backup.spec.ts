import { isDeepStrictEqual } from 'node:util';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { buildEntrySequence } from '../test/buildEntrySequence';
import { buildChartConfig, buildMetric } from '../test/builders';
import { sortRecordSet } from '../test/testStore';
import { authenticateUser, E2E_PASSWORD, generateEmail } from './support/account';
import { pressButton } from './support/controls';
import { openApp } from './support/openApp';
import { readStoredRecords } from './support/readStoredRecords';
import { openAppWithRecords } from './support/seedApp';

const test = baseTest.extend<{ freshInstall: Page }>({
  async freshInstall({ browser }, provideFixture) {
    const page = await browser.newPage();
    await openApp(page);
    await provideFixture(page);
    await page.close();
  },
});

const metrics = ['Water', 'Steps', 'Weight'].map(name => buildMetric({ name }));
const records = {
  metrics,
  entries: metrics.flatMap(metric => buildEntrySequence(metric.id, 4)),
  chartConfigs: metrics.map(metric => buildChartConfig({ metricId: metric.id })),
};
const TRANSFER_TIMEOUT = { timeout: 90000 };

async function saveToNewAccount(page: Page) {
  const email = generateEmail();
  await authenticateUser(page, 'Create account', email);
  await pressButton(page, /^Save to server/);
  await pressButton(page, 'Create the backup');
  await expect(page.getByRole('heading', { name: 'Saved to server' })).toBeVisible(
    TRANSFER_TIMEOUT,
  );
  await pressButton(page, 'Done');
  return email;
}

async function restoreAccount(page: Page, email: string) {
  await authenticateUser(page, 'Sign in', email);
  await pressButton(page, /^Restore from server/);
  await pressButton(page, 'Restore the backup');
  await expect(page.getByRole('heading', { name: 'Restored' })).toBeVisible(TRANSFER_TIMEOUT);
}

test('acceptance 11: a fresh install restores 3 metrics and all their entries', async ({
  page,
  freshInstall,
}) => {
  await openAppWithRecords(page, records);
  await restoreAccount(freshInstall, await saveToNewAccount(page));
  await freshInstall.reload();

  for (const { name } of metrics) {
    await expect(freshInstall.getByText(name, { exact: true })).toBeVisible();
  }
  expect(await readStoredRecords(freshInstall)).toEqual(sortRecordSet(records));
});

for (const [profileName, path] of [
  ['demo', '/?demo'],
  ['large', '/?demo=large'],
]) {
  test(`${path} survives Save and Restore record for record`, async ({ page, freshInstall }) => {
    test.slow();
    await openApp(page, path);
    const expectedRecords = await readStoredRecords(page, profileName);
    await restoreAccount(freshInstall, await saveToNewAccount(page));
    const restoredRecords = await readStoredRecords(freshInstall);

    expect(restoredRecords.entries.length).toBeGreaterThan(1000);
    // toEqual would print a difference of up to 100,000 records.
    expect(isDeepStrictEqual(restoredRecords, expectedRecords)).toBe(true);
  });
}

test('an open screen learns that another device changed the backup', async ({
  page,
  freshInstall,
}) => {
  const email = generateEmail();
  await authenticateUser(freshInstall, 'Create account', email);
  await pressButton(freshInstall, 'Sync');
  await pressButton(freshInstall, 'Done');

  await openAppWithRecords(page, records);
  await authenticateUser(page, 'Sign in', email);
  await pressButton(page, 'Sync');

  await expect(freshInstall.getByText('Another device has changed the backup')).toBeVisible();
});

test('deleting the account signs out another device', async ({ page, freshInstall }) => {
  await openAppWithRecords(page, records);
  await authenticateUser(freshInstall, 'Sign in', await saveToNewAccount(page));

  await pressButton(page, 'Delete account');
  await page.getByLabel('Password', { exact: true }).fill(E2E_PASSWORD);
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('button', { name: 'Sign in or create account' })).toBeVisible();
  await expect(freshInstall.getByRole('heading', { name: 'You’ve been signed out' })).toBeVisible();
});
