import { expect, test } from '@playwright/test';
import {
  completeSetup,
  denyNotifications,
  getVisibleText,
  openApp,
  openMoreScreen,
  openTab,
  pickValue,
  pressButton,
  selectOption,
} from './support/app';
import { getDoseCheckbox, recordNights, setUpMedicatedDiary } from './support/diary';

// Check 9 is in export.spec.js; checks 10 and 12 are in backup.spec.js.

const GREEN = 'rgb(25, 128, 90)';
const BLUE = 'rgb(185, 214, 251)';
const GREY = 'rgb(230, 229, 236)';
const LAST_NIGHT = /^Sun 10 to Mon 11 January/;

const getNightCells = (page, name) => page.getByRole('button', { name }).locator('> :first-child');
const getFigure = (page, name) => page.getByRole('group', { name, exact: true });

test.beforeEach(async ({ page }) => {
  await openApp(page);
});

test('acceptance check 1: a fresh install shows the empty state and 10 grey nights', async ({
  page,
}) => {
  await completeSetup(page, { treatmentStart: '2027-01-01' });

  await expect(page.getByText('No nights recorded yet. Start with last night.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Check in for last night' })).toBeVisible();
  await openTab(page, 'Calendar');
  const cells = getNightCells(page, /January, not recorded$/);
  await expect(cells).toHaveText(['1', '2', '3', '4', '5', '6', '7', '8', '9', '10']);
  for (const cell of await cells.all()) await expect(cell).toHaveCSS('background-color', GREY);
});

test('acceptance check 2: the first dry check-in shows the toast, a streak of 1 and a green day', async ({
  page,
}) => {
  await completeSetup(page);

  await pressButton(page, 'Check in for last night');
  await selectOption(page, 'Dry');
  await pressButton(page, 'Save');

  await expect(page.getByText('First check-in', { exact: true })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Dry streak: 1 night' })).toBeVisible();
  await openTab(page, 'Calendar');
  await expect(getNightCells(page, LAST_NIGHT)).toHaveCSS('background-color', GREEN);
});

test('acceptance check 3: a wet night with 0 episodes is not saved', async ({ page }) => {
  await completeSetup(page);
  await pressButton(page, 'Check in for last night');
  await selectOption(page, 'Wet');
  await expect(page.getByRole('radio', { name: '0 times' })).toBeChecked();

  await pressButton(page, 'Save');

  await expect(page.getByText('Enter at least one episode')).toBeInViewport();
  await openApp(page);
  await expect(page.getByText('No nights recorded yet.')).toBeVisible();
});

test('acceptance check 4: changing a wet night to dry updates its one record', async ({ page }) => {
  await completeSetup(page);
  await recordNights(page, 'WDD');
  await openTab(page, 'Calendar');
  await expect(getNightCells(page, LAST_NIGHT)).toHaveCSS('background-color', BLUE);

  await pressButton(page, LAST_NIGHT);
  await selectOption(page, 'Dry');
  await pressButton(page, 'Save');

  await openTab(page, 'Calendar');
  await expect(getNightCells(page, LAST_NIGHT)).toHaveCSS('background-color', GREEN);
  await openTab(page, 'Stats');
  await expect(getFigure(page, 'Dry: 3')).toBeVisible();
  await expect(getFigure(page, 'Wet: 0')).toBeVisible();
});

test('acceptance check 5: an unrecorded night breaks the dry streak', async ({ page }) => {
  await completeSetup(page);

  await recordNights(page, 'DDDDD-DD');

  await expect(page.getByRole('button', { name: 'Dry streak: 2 nights' })).toBeVisible();
});

test('acceptance check 6: the dry percentage excludes 22 unrecorded nights', async ({ page }) => {
  await completeSetup(page, { treatmentStart: '2026-12-01' });
  await recordNights(page, 'DDWDDWDD');

  await openTab(page, 'Stats');
  await selectOption(page, '30 days');

  await expect(page.getByRole('img', { name: '75% dry' })).toBeVisible();
  await expect(getFigure(page, 'Not recorded: 22')).toBeVisible();
});

test('acceptance check 7: 3 doses in 4 recorded nights are 75% adherence', async ({ page }) => {
  await setUpMedicatedDiary(page);
  await recordNights(page, 'TTDT');

  await openTab(page, 'Stats');

  await expect(page.getByText('75% taken')).toBeVisible();
});

test('acceptance check 8: a past check-in shows the name of a deleted medication', async ({
  page,
}) => {
  await setUpMedicatedDiary(page);
  await recordNights(page, 'T');

  await openMoreScreen(page, 'Medications');
  await pressButton(page, 'Options for Desmopressin');
  await pressButton(page, /^Delete,/);
  await pressButton(page, 'Delete medication');
  await expect(getVisibleText(page, 'No medications yet')).toBeVisible();

  await openTab(page, 'Calendar');
  await pressButton(page, LAST_NIGHT);
  await expect(getDoseCheckbox(page)).toHaveAccessibleName('Desmopressin taken');
  await expect(getDoseCheckbox(page)).toBeChecked();
});

test('acceptance check 11: setting a reminder without permission shows the warning', async ({
  page,
}) => {
  await denyNotifications(page);
  await page.reload();
  await completeSetup(page);
  await openMoreScreen(page, 'Settings');

  await pickValue(page, 'Reminder time', '07:15');

  await expect(page.getByRole('button', { name: /^Reminder time, 0?7:15/ })).toBeVisible();
  await expect(page.getByText('Reminders off — enable in system settings')).toBeVisible();
});
