import { expect, test } from '@playwright/test';
import { openApp, pickValue, pressButton } from './support/app';
import { addMedication, LONG_MEDICATION_NAME } from './support/diary';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await openApp(page, '/more/medications?sample=child');
  await addMedication(page, LONG_MEDICATION_NAME);
});

test('wraps a 60-character name beside its menu at 320 pt', async ({ page }) => {
  const name = page.getByText(LONG_MEDICATION_NAME, { exact: true });
  const menuButton = page.getByRole('button', { name: `Options for ${LONG_MEDICATION_NAME}` });
  await name.scrollIntoViewIfNeeded();

  await expect(menuButton).toBeInViewport({ ratio: 1 });
  expect(await name.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

test('scrolls the last card clear of the add button', async ({ page }) => {
  const lastNotice = page.getByText(/only sips of drink/).last();
  const addButtonBox = await page.getByRole('button', { name: 'Add medication' }).boundingBox();

  await page.mouse.move(160, 200);
  await page.mouse.wheel(0, 2000);

  await expect
    .poll(async () => {
      const { y, height } = await lastNotice.boundingBox();
      return y + height;
    })
    .toBeLessThan(addButtonBox.y);
});

test('scrolls a date error into view', async ({ page }) => {
  await pressButton(page, 'Add medication');
  await page.getByLabel('Name', { exact: true }).fill('Imipramine');
  await pickValue(page, 'End date', '2027-01-03');

  await pressButton(page, 'Save');

  await expect(page.getByText('The end date cannot be before')).toBeInViewport({ ratio: 1 });
});
