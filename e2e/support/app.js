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

/** A toast crosses the tab bar as it slides in and can take the click, which is then repeated. */
export function openTab(page, name) {
  const tab = page.getByRole('tab', { name });
  return expect(async () => {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true', { timeout: 2_000 });
  }).toPass();
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: typeof name === 'string' }).click();
}

/** Screens below the current one stay in the document, so hidden matches are excluded. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Sets the date or time of the row titled `title`. */
export async function pickValue(page, title, value) {
  await pressButton(page, new RegExp(`^${title}`));
  await page.getByRole('alertdialog').locator('input').fill(value);
  await pressButton(page, 'Done');
}

export async function completeSetup(
  page,
  { nickname = 'Sam', treatmentStart = '2027-01-01' } = {},
) {
  await page.getByLabel('What should we call you?').fill(nickname);
  await pickValue(page, 'Treatment started', treatmentStart);
  await pressButton(page, 'Get started');
  await expect(page.getByRole('heading', { name: `Good morning, ${nickname}` })).toBeVisible();
}

export async function openMoreScreen(page, title) {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${title},`));
}

export function denyNotifications(page) {
  return page.addInitScript(() => localStorage.setItem('morrow.notificationPermission', 'denied'));
}

/** Makes every later query fail, by blocking the messages to the browser's SQLite worker. */
export function failDatabase(page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('Injected database failure');
    };
  });
}
