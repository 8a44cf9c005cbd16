import { expect } from '@playwright/test';
import { completeSetup, failDatabase, getVisibleText, pressButton } from '../support/app';
import { LONG_MEDICATION_NAME, setUpLongNames } from '../support/diary';

export const TODAY_STATES = [
  { name: 'setup', url: '/', expectedText: 'Get started' },
  {
    name: 'setup-errors',
    url: '/',
    async runSteps(page) {
      await page.getByLabel('Birth year', { exact: true }).fill('19');
      await pressButton(page, 'Get started');
    },
    expectedText: /^Enter a/,
  },
  {
    name: 'setup-date-picker',
    url: '/',
    runSteps: (page) => pressButton(page, /^Treatment started/),
    expectedText: 'Cancel',
  },
  { name: 'today', url: '/?sample=child', expectedText: 'How was Robin’s night?' },
  { name: 'today-empty', url: '/?sample=new', expectedText: 'No nights recorded yet' },
  {
    name: 'today-first-day',
    url: '/',
    runSteps: (page) => completeSetup(page, { treatmentStart: '2027-01-28' }),
    expectedText: 'All set',
  },
  {
    name: 'today-badge-toast',
    url: '/?sample=new',
    runSteps: (page) => pressButton(page, 'Dry'),
    expectedText: 'You earned a new badge.',
  },
  {
    name: 'today-episodes',
    url: '/?sample=adult',
    runSteps: (page) => pressButton(page, 'Wet'),
    expectedText: 'How many times?',
  },
  {
    name: 'today-wet',
    url: '/?sample=child',
    async runSteps(page) {
      await pressButton(page, 'Not now');
      await pressButton(page, 'Wet');
      await pressButton(page, '2 times');
    },
    expectedText: 'Robin’s night was wet',
  },
  {
    name: 'today-evening',
    url: '/?sample=adult',
    now: '2027-01-28T20:00:00Z',
    expectedText: 'Note drinks and medication at bedtime',
  },
  {
    name: 'today-night-in-progress',
    url: '/?sample=adult',
    now: '2027-01-28T02:00:00Z',
    runSteps: (page) => pressButton(page, 'Dry'),
    expectedText: 'This night is not over yet',
  },
  { name: 'today-two-diaries', url: '/?sample=adult&sample=child', expectedText: 'Check-in due' },
  {
    name: 'today-long-names',
    url: '/',
    runSteps: setUpLongNames,
    expectedText: LONG_MEDICATION_NAME,
  },
  {
    name: 'today-save-error',
    url: '/?sample=child',
    async runSteps(page) {
      await expect(getVisibleText(page, 'This week')).toBeVisible();
      await failDatabase(page);
      await pressButton(page, 'Dry');
    },
    expectedText: 'That could not be saved',
  },
];
