import { expect, type Page } from '@playwright/test';

export async function openCombineTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Combine' }).click();
}

export async function toggleMetrics(page: Page, ...names: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Add metric' }).click();
  for (const name of names) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
}

export async function selectOptions(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
}
