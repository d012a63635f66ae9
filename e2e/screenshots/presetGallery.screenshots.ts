import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';

test('preset gallery', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Browse presets' }).click();
  await captureScreen(page, 'presetGallery');

  await page.getByRole('searchbox').fill('quit');
  await captureScreen(page, 'presetGallery-search');

  await page.getByRole('searchbox').fill('kayaking');
  await captureScreen(page, 'presetGallery-noResults');

  await page.getByRole('radio', { name: 'Health' }).click();
  await page.getByRole('searchbox').fill('yoga');
  await captureScreen(page, 'presetGallery-noResultsInCategory');
});

test('preset gallery with added presets', async ({ page }) => {
  await openApp(page, '/?demo');
  await page.getByRole('button', { name: 'New' }).click();
  await page.getByRole('button', { name: 'Browse presets' }).click();
  await page.getByRole('button', { name: /^Confidence/ }).hover();
  await page.mouse.wheel(0, 1500);
  await page.getByRole('radio', { name: 'Health' }).click();
  await captureScreen(page, 'presetGallery-added');
});
