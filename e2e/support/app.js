import { expect } from '@playwright/test';

/** A Monday morning in the configured time zone. */
const DEFAULT_NOW = '2027-01-11T07:30:00Z';

/** Opens `url` (add `?sample=child` for a diary) with the clock running from `now`. */
export async function openApp(page, url = '/', now = DEFAULT_NOW) {
  await page.clock.setSystemTime(now);
  await page.goto(url);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Sets the date or time of the row titled `title`. */
export async function pickValue(page, title, value) {
  await pressButton(page, new RegExp(`^${title}`));
  await page.getByRole('alertdialog').locator('input').fill(value);
  await pressButton(page, 'Done');
}

export async function completeSetup(page, { treatmentStart = '2027-01-01' } = {}) {
  await page.getByLabel('What should we call you?').fill('Sam');
  await pickValue(page, 'Treatment started', treatmentStart);
  await pressButton(page, 'Get started');
  await expect(page.getByRole('heading', { name: 'Good morning, Sam' })).toBeVisible();
}
