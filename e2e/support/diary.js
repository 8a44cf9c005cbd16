import { expect } from '@playwright/test';
import { completeSetup, openMoreScreen, openTab, pickValue, pressButton } from './app';

// Both have the maximum length and no space at which a line could break.
export const LONG_NICKNAME = 'Wilhelminamaximilian';
export const LONG_MEDICATION_NAME = 'Desmopressinacetate'.repeat(4).slice(0, 60);

export const getDoseCheckbox = (page) => page.getByRole('checkbox', { name: / taken/ });

/** Starts and ends on Medications. */
export async function addMedication(page, name) {
  await pressButton(page, 'Add medication');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await pickValue(page, 'Start date', '2027-01-01');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Add medication' })).toBeHidden();
}

/** Starts on Setup and ends on Today. */
export async function setUpMedicatedDiary(
  page,
  { nickname, medicationName = 'Desmopressin' } = {},
) {
  await completeSetup(page, { nickname });
  await openMoreScreen(page, 'Medications');
  await addMedication(page, medicationName);
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
}

export function setUpLongNames(page) {
  return setUpMedicatedDiary(page, {
    nickname: LONG_NICKNAME,
    medicationName: LONG_MEDICATION_NAME,
  });
}

async function recordLastNight(page, symbol) {
  if (symbol === 'T') await getDoseCheckbox(page).click();
  await pressButton(page, symbol === 'W' ? 'Wet' : 'Dry');
  if (symbol === 'W') await pressButton(page, '1 time');
  await expect(page.getByRole('heading', { name: /^Last night was/ })).toBeVisible();
}

/**
 * Checks in on Today on consecutive mornings, advancing the clock between them.
 *
 * @param {string} pattern One symbol a night: `D` dry, `W` wet, `T` dry with the dose taken, `-` unrecorded.
 */
export async function recordNights(page, pattern) {
  for (const [index, symbol] of [...pattern].entries()) {
    if (index > 0) await page.clock.fastForward('24:00:00');
    await expect(page.getByRole('heading', { name: 'How was last night?' })).toBeVisible();
    if (symbol !== '-') await recordLastNight(page, symbol);
  }
}
