import { expect, test, type Page } from '@playwright/test';
import { buildMetric } from '../../test/builders';
import { buildWorkbookMetadata } from '../../test/fakes/FakeApi';
import { authenticateUser, generateEmail, openAccountScreen } from '../support/account';
import { pressButton } from '../support/controls';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { openAppWithRecords } from '../support/seedApp';

async function captureWhenVisible(page: Page, text: string, screenName: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, screenName);
}

test('sign in', async ({ page }) => {
  await openApp(page);
  await openAccountScreen(page);
  await captureScreen(page, 'account-signedOut');

  await pressButton(page, 'Sign in or create account');
  await captureScreen(page, 'signIn');

  await page.getByRole('radio', { name: 'Create account' }).click();
  await pressButton(page, /^Server address/);
  await page.getByLabel('Server address').fill('http://backup.example.com');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'signIn-invalid');

  await page.getByLabel('Server address').clear();
  await page.getByRole('radio', { name: 'Sign in' }).click();
  await page.getByLabel('Email').fill('you@example.com');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'signIn-requestReset');

  await pressButton(page, 'Send code');
  await captureWhenVisible(page, 'Code from the email', 'signIn-confirmReset');
});

test('account: actions', async ({ page }) => {
  await openApp(page, '/?demo');
  await authenticateUser(page, 'Create account', generateEmail());
  await captureWhenVisible(page, 'No backup yet', 'account-noBackup');

  await pressButton(page, /^Restore from server/);
  await captureWhenVisible(page, 'Couldn’t restore', 'account-refusal');
  await pressButton(page, 'Close');

  await pressButton(page, 'Sync');
  await captureWhenVisible(page, 'Synced', 'account-result');
  await pressButton(page, 'Done');
  await captureScreen(page, 'account');

  await pressButton(page, /^Restore from server/);
  await captureWhenVisible(page, 'Restore from server?', 'account-confirmRestore');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account-deleteAccount');
  await pressButton(page, 'Cancel');

  await page.context().setOffline(true);
  await captureWhenVisible(page, 'You’re offline', 'account-offline');
});

test('account: failures', async ({ page }) => {
  await openApp(page, '/?demo');
  await authenticateUser(page, 'Create account', `a.rather.long.address.${generateEmail()}`);

  await page.route('**/api/sync', () => {});
  await pressButton(page, 'Sync');
  await captureScreen(page, 'account-progress');
  await captureWhenVisible(page, 'took too long', 'account-timeout');

  await page.route('**/api/sync', route => route.fulfill({ status: 401 }));
  await pressButton(page, 'Retry');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await pressButton(page, 'Close');
  await captureScreen(page, 'account-sessionExpired');
});

test('saved workbooks', async ({ page }) => {
  const workbooks = [
    ['2027-01-09', 184000],
    ['2026-12-31', 2400000],
    ['2026-06-30', 96000],
  ] as const;
  const json = {
    workbooks: workbooks.map(([date, sizeBytes]) =>
      buildWorkbookMetadata({
        name: `Tallyline-${date}.xlsx`,
        createdAt: `${date}T09:30:00.000Z`,
        sizeBytes,
      }),
    ),
  };
  await openApp(page);
  await authenticateUser(page, 'Create account', generateEmail());
  await pressButton(page, /^Saved workbooks/);
  await captureWhenVisible(page, 'No saved workbooks', 'savedWorkbooks-empty');

  await page.route('**/api/workbooks', route => route.abort());
  await pressButton(page, 'Back');
  await pressButton(page, /^Saved workbooks/);
  await captureWhenVisible(page, 'Couldn’t load workbooks', 'savedWorkbooks-error');

  await page.route('**/api/workbooks', route => route.fulfill({ json }));
  await pressButton(page, 'Retry');
  await captureWhenVisible(page, '3 of 10', 'savedWorkbooks');

  await pressButton(page, /2027-01-09/);
  await captureScreen(page, 'savedWorkbooks-menu');
});

test('saved workbooks: unavailable', async ({ page }) => {
  await openApp(page);
  await authenticateUser(page, 'Create account', generateEmail());
  await page.route('**/api/workbooks', () => {});
  await pressButton(page, /^Saved workbooks/);
  await captureScreen(page, 'savedWorkbooks-loading');

  await page.context().setOffline(true);
  await captureScreen(page, 'savedWorkbooks-offline');

  await page.route('**/api/workbooks', route => route.fulfill({ status: 401 }));
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
  await captureScreen(page, 'savedWorkbooks-signedOut');
});

test('account: second phone', async ({ page }) => {
  const email = generateEmail();
  await openApp(page, '/?demo');
  await authenticateUser(page, 'Create account', email);
  await pressButton(page, 'Sync');
  await pressButton(page, 'Done');

  await openAppWithRecords(page, { metrics: [buildMetric()] });
  await authenticateUser(page, 'Sign in', email);
  await pressButton(page, /^Save to server/);
  await captureWhenVisible(page, 'Save to server?', 'account-confirmSave');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Restore from server/);
  await pressButton(page, 'Replace this phone’s data');
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await captureScreen(page, 'account-restored');
});
