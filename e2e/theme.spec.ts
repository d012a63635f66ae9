import { expect, test } from '@playwright/test';
import { openApp } from './support/openApp';

const LIGHT_THEME_TEXT = 'rgb(17, 24, 39)';
const DARK_THEME_TEXT = 'rgb(243, 244, 246)';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
});

test('acceptance 12: the auto theme follows the system without a restart', async ({ page }) => {
  const title = page.getByRole('heading', { name: 'Settings' });
  await page.getByRole('radio', { name: 'Auto' }).click();
  await expect(title).toHaveCSS('color', LIGHT_THEME_TEXT);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(title).toHaveCSS('color', DARK_THEME_TEXT);
});

test('the light theme overrides a dark system', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await page.getByRole('radio', { name: 'Light' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    LIGHT_THEME_TEXT,
  );
});
