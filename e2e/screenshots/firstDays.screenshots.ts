import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { openCombineTab } from '../support/combineTab';
import { selectOption } from '../support/controls';
import { firstDaysRecords } from '../support/firstDaysRecords';
import { openAppWithRecords } from '../support/seedApp';

test.beforeEach(({ page }) => openAppWithRecords(page, firstDaysRecords));

for (const { id, name } of firstDaysRecords.metrics) {
  test(`first days: ${id}`, async ({ page }) => {
    await page.getByRole('button').getByText(name, { exact: true }).click();
    await page.getByRole('button', { name: 'Add chart' }).waitFor();
    await captureScreen(page, `firstDays-${id}`, { height: 1500 });
  });
}

test('first days: combine', async ({ page }) => {
  await openCombineTab(page);
  await captureScreen(page, 'firstDays-overlay');
  await selectOption(page, 'Week');
  await captureScreen(page, 'firstDays-partialWeek');
});
