import { expect, test } from '@playwright/test';
import { openApp } from './support/openApp';

const UNNAMED_CONTROL_PATTERN =
  /- (button|checkbox|radio|searchbox|slider|switch|tab|textbox)( \[|:|$)/m;
const ROLELESS_CONTROL_SELECTOR = 'div[tabindex="0"]:not([role]):visible';

const SCREENS = [
  { screenName: 'Metrics', tabName: 'Metrics', buttonNames: [] },
  { screenName: 'Presets', tabName: 'Metrics', buttonNames: [/^New metric/, /^Browse presets/] },
  { screenName: 'Metric Detail', tabName: 'Metrics', buttonNames: [/^Sleep/] },
  { screenName: 'Metric Editor', tabName: 'Metrics', buttonNames: [/^Sleep/, /^Edit metric/] },
  { screenName: 'Chart Settings', tabName: 'Metrics', buttonNames: [/^Sleep/, /^Add chart/] },
  { screenName: 'Entry Editor', tabName: 'Metrics', buttonNames: [/^Add entry to Running/] },
  { screenName: 'Journal', tabName: 'Journal', buttonNames: [] },
  { screenName: 'Combine', tabName: 'Combine', buttonNames: [] },
  { screenName: 'Settings', tabName: 'Settings', buttonNames: [] },
  { screenName: 'Export', tabName: 'Settings', buttonNames: [/^Export/] },
  { screenName: 'Archived metrics', tabName: 'Settings', buttonNames: [/^Archived/] },
  { screenName: 'Account & Backup', tabName: 'Settings', buttonNames: [/^Account/] },
  { screenName: 'Sign in', tabName: 'Settings', buttonNames: [/^Account/, /^Sign in or/] },
];

for (const { screenName, tabName, buttonNames } of SCREENS) {
  test(`every control of ${screenName} has a role and a name`, async ({ page }) => {
    await openApp(page, '/?demo');
    await page.getByRole('tab', { name: tabName }).click();
    for (const name of buttonNames) {
      await page.getByRole('button', { name }).click();
    }
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await expect(page.locator(ROLELESS_CONTROL_SELECTOR)).toHaveCount(0);
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(UNNAMED_CONTROL_PATTERN);
  });
}
