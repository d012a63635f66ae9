import { expect, type Page } from '@playwright/test';

/** Saturday 9 January 2027, 18:41 in Europe/Berlin. */
export const E2E_NOW = '2027-01-09T17:41:00.000Z';

/** Opens the preview with its clock running from E2E_NOW and waits for the home screen. */
export async function openApp(page: Page, path = '/'): Promise<void> {
  await page.clock.setSystemTime(E2E_NOW);
  await page.goto(path);
  await expect(page.getByRole('tab', { name: 'Metrics' })).toBeVisible();
}
