import { expect } from '@playwright/test';
import { denyNotifications, openMoreScreen, pressButton } from '../support/app';
import { LONG_NICKNAME, setUpLongNames } from '../support/diary';

/** Playwright dismisses the unlock prompt that follows the reload. */
async function lockApp(page) {
  const lockSwitch = page.getByRole('switch', { name: /^Lock Morrow/ });
  page.once('dialog', (dialog) => dialog.accept());
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await page.reload();
}

export const SETTINGS_STATES = [
  { name: 'more', url: '/more?sample=child', expectedText: 'This phone' },
  { name: 'settings', url: '/more/settings?sample=child', expectedText: 'Sign in to back up' },
  {
    name: 'settings-reminder-denied',
    url: '/more/settings?sample=child',
    async runSteps(page) {
      await denyNotifications(page);
      await page.reload();
    },
    expectedText: 'Reminders off',
  },
  {
    name: 'settings-long-names',
    url: '/',
    async runSteps(page) {
      await setUpLongNames(page);
      await pressButton(page, 'Settings');
    },
    expectedText: 'Sign in to back up',
  },
  {
    name: 'edit-profile',
    url: '/edit-profile?sample=child',
    expectedText: 'Wet nights a week before treatment',
  },
  { name: 'diaries', url: '/more/diaries?sample=child', expectedText: 'Check-in due' },
  {
    name: 'diaries-long-names',
    url: '/add-diary?sample=child',
    async runSteps(page) {
      await page.getByLabel('Whose diary is this?').fill(LONG_NICKNAME);
      await pressButton(page, 'Add diary');
      await openMoreScreen(page, 'Diaries');
    },
    expectedText: 'Tap a name to switch',
  },
  {
    name: 'diaries-remove-dialog',
    url: '/more/diaries?sample=adult&sample=child',
    runSteps: (page) => pressButton(page, 'Remove Alex’s diary'),
    expectedText: 'Remove Alex’s diary?',
  },
  { name: 'add-diary', url: '/add-diary?sample=child', expectedText: 'New diary' },
  {
    name: 'privacy',
    url: '/more/privacy?sample=child',
    expectedText: 'Your diary is kept on this phone',
  },
  { name: 'about', url: '/more/about?sample=child', expectedText: 'Not medical advice' },
  {
    name: 'delete-data',
    url: '/delete-data?sample=adult&sample=child',
    runSteps: (page) => pressButton(page, 'Delete everything'),
    expectedText: 'Type DELETE to confirm',
  },
  {
    name: 'locked',
    url: '/more/settings?sample=child',
    runSteps: lockApp,
    expectedText: 'Morrow is locked',
  },
  {
    name: 'startup-error',
    url: '/?sample=child',
    async runSteps(page) {
      await page.addInitScript(() => {
        delete window.Worker;
      });
      await page.reload();
    },
    expectedText: 'Your diary could not be opened',
  },
];
