import { expect, test } from '@playwright/test';
import { completeSetup, openApp, pressButton } from './support/app';

test('keeps the first check-in across a reload', async ({ page }) => {
  await openApp(page);
  await completeSetup(page);
  await pressButton(page, 'Dry');
  await expect(page.getByText('You earned a new badge.')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Last night was dry' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Dry streak: 1 night' })).toBeVisible();
});
