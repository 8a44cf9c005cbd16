import { expect } from '@playwright/test';
import { failDatabase, getVisibleText, openTab, pressButton, selectOption } from '../support/app';
import { recordNights, setUpLongNames } from '../support/diary';

export const PROGRESS_STATES = [
  { name: 'calendar', url: '/calendar?sample=child', expectedText: 'January so far' },
  { name: 'calendar-empty', url: '/calendar?sample=new', expectedText: 'None recorded' },
  {
    name: 'calendar-earlier-month',
    url: '/calendar?sample=adult&sample=child',
    runSteps: (page) => pressButton(page, 'Previous month'),
    expectedText: 'December in total',
  },
  {
    name: 'calendar-read-error',
    url: '/calendar?sample=child',
    async runSteps(page) {
      await expect(getVisibleText(page, 'January so far')).toBeVisible();
      await failDatabase(page);
      await pressButton(page, 'Previous month');
    },
    expectedText: 'This could not be loaded',
  },
  { name: 'stats', url: '/stats?sample=child', expectedText: 'Dry nights per week' },
  { name: 'stats-empty', url: '/stats?sample=new', expectedText: 'Record at least 3 nights' },
  {
    name: 'stats-three-nights',
    url: '/stats?sample=three-nights',
    expectedText: 'before treatment started',
  },
  {
    name: 'stats-all-time',
    url: '/stats?sample=adult',
    runSteps: (page) => selectOption(page, 'All time'),
    expectedText: /Jul to \d+ Jan/,
  },
  {
    name: 'stats-long-names',
    url: '/',
    async runSteps(page) {
      await setUpLongNames(page);
      await recordNights(page, 'TWT');
      await openTab(page, 'Stats');
    },
    expectedText: '% taken',
  },
  { name: 'achievements', url: '/achievements?sample=child', expectedText: 'of 10 earned' },
  {
    name: 'achievements-empty',
    url: '/achievements?sample=new',
    expectedText: 'earns your first badge',
  },
  {
    name: 'achievements-earned-dialog',
    url: '/achievements?sample=child',
    runSteps: (page) => pressButton(page, /^First check-in/),
    expectedText: 'Earned on',
  },
  {
    name: 'achievements-locked-dialog',
    url: '/achievements?sample=child',
    runSteps: (page) => pressButton(page, /^100 check-ins/),
    expectedText: 'to go',
  },
];
