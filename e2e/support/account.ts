import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { pressButton, selectOption } from './controls';

export const E2E_PASSWORD = 'e2e-password';

/** The test database is kept between runs, so each test registers its own account. */
export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function openAccountScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /Account & Backup/);
}

/** Goes from a tab to Account & Backup and signs in there. */
export async function authenticateUser(
  page: Page,
  mode: 'Sign in' | 'Create account',
  email: string,
): Promise<void> {
  await openAccountScreen(page);
  await pressButton(page, 'Sign in or create account');
  await selectOption(page, mode);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(E2E_PASSWORD);
  await pressButton(page, mode);
  await expect(page.getByText(email)).toBeVisible();
}
