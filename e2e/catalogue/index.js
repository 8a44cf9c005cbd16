import { expect, test } from '@playwright/test';
import { test as testWithServer } from '@/e2e/support/sync';
import { getVisibleText, openApp } from '../support/app';
import { ACCOUNT_STATES } from './account';
import { CHECK_IN_STATES } from './checkIn';
import { EXPORT_STATES } from './export';
import { HELP_STATES } from './help';
import { MEDICATION_STATES } from './medications';
import { PROGRESS_STATES } from './progress';
import { RESTORE_STATES } from './restore';
import { SETTINGS_STATES } from './settings';
import { TODAY_STATES } from './today';

/**
 * @typedef {object} ScreenState
 * @property {string} name Titles the test and names the screenshots.
 * @property {string} url
 * @property {string} [now] Defaults to `DEFAULT_NOW`.
 * @property {(page: import('@playwright/test').Page, server?: object) => Promise<unknown>} [runSteps]
 * @property {string | RegExp} expectedText Visible once the state is reached.
 */

/** A Thursday morning, late enough in the month to fill the calendar. */
const DEFAULT_NOW = '2027-01-28T07:30:00Z';

const LOCAL_STATES = [
  ...TODAY_STATES,
  ...CHECK_IN_STATES,
  ...PROGRESS_STATES,
  ...MEDICATION_STATES,
  ...EXPORT_STATES,
  ...HELP_STATES,
  ...SETTINGS_STATES,
  ...RESTORE_STATES,
];

async function openState(page, { url, now = DEFAULT_NOW, runSteps, expectedText }, server) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, url, now);
  await runSteps?.(page, server);
  await expect(getVisibleText(page, expectedText)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** Declares one test for each state, which opens it and calls `inspectState(page, name)`. */
export function testEachState(inspectState) {
  for (const state of LOCAL_STATES) {
    test(state.name, async ({ page }) => {
      await openState(page, state);
      await inspectState(page, state.name);
    });
  }
  for (const state of ACCOUNT_STATES) {
    testWithServer(state.name, async ({ page, server }) => {
      await openState(page, state, server);
      await inspectState(page, state.name);
    });
  }
}
