import { expect, test } from '@playwright/test';
import { openApp } from './support/app';

test('exposes a question as a heading with a button that expands a region', async ({ page }) => {
  const name = 'Why does it happen?';
  await openApp(page, '/more/help?sample=child');
  const button = page.getByRole('heading', { name }).getByRole('button');

  await button.press('Enter');

  await expect(button).toHaveAttribute('aria-expanded', 'true');
  await expect(page.getByRole('region')).toHaveAccessibleName(name);
});
