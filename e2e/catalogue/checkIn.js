import { failDatabase, pressButton, selectOption } from '../support/app';
import { getDoseCheckbox, setUpLongNames } from '../support/diary';

export const CHECK_IN_STATES = [
  { name: 'check-in', url: '/check-in?sample=child', expectedText: 'How does Robin feel?' },
  {
    name: 'check-in-wet',
    url: '/check-in?sample=child',
    async runSteps(page) {
      await selectOption(page, 'Wet');
      await selectOption(page, '1 time');
      await selectOption(page, 'Small');
      await page.getByRole('switch', { name: 'Alarm went off' }).click();
      await getDoseCheckbox(page).click();
      await pressButton(page, /^Evening drinks/);
      await pressButton(page, '50 ml more');
    },
    expectedText: 'Woke to the alarm without help?',
  },
  {
    name: 'check-in-errors',
    url: '/check-in?sample=child',
    async runSteps(page) {
      await selectOption(page, 'Wet');
      await selectOption(page, '0 times');
      await pressButton(page, 'Save');
    },
    expectedText: 'Enter at least one episode',
  },
  {
    name: 'check-in-tonight',
    url: '/check-in?sample=child',
    now: '2027-01-28T20:00:00Z',
    expectedText: 'Dry or wet can wait',
  },
  {
    name: 'check-in-recorded',
    url: '/check-in?sample=child&nightDate=2027-01-20',
    expectedText: 'Clear this night',
  },
  {
    name: 'check-in-clear-dialog',
    url: '/check-in?sample=child&nightDate=2027-01-20',
    runSteps: (page) => pressButton(page, 'Clear this night'),
    expectedText: 'Clear this night?',
  },
  {
    name: 'check-in-discard-dialog',
    url: '/check-in?sample=child',
    async runSteps(page) {
      await selectOption(page, 'Dry');
      await pressButton(page, 'Close');
    },
    expectedText: 'Discard your changes?',
  },
  {
    name: 'check-in-out-of-range',
    url: '/check-in?sample=child&nightDate=2020-01-01',
    expectedText: 'That night is outside the diary',
  },
  {
    name: 'check-in-two-diaries',
    url: '/check-in?sample=adult&sample=child',
    expectedText: 'How does Robin feel?',
  },
  {
    name: 'check-in-long-names',
    url: '/',
    async runSteps(page) {
      await setUpLongNames(page);
      await pressButton(page, 'Check in for last night');
    },
    expectedText: 'How do you feel?',
  },
  {
    name: 'check-in-save-error',
    url: '/check-in?sample=child',
    async runSteps(page) {
      await selectOption(page, 'Dry');
      await failDatabase(page);
      await pressButton(page, 'Save');
    },
    expectedText: 'That could not be saved',
  },
];
