import { pressButton, selectOption } from '../support/app';

export const HELP_STATES = [
  {
    name: 'help',
    url: '/more/help?sample=child',
    runSteps: (page) => pressButton(page, 'Why does it happen?'),
    expectedText: 'Why does it happen?',
  },
  {
    name: 'help-search',
    url: '/more/help?sample=child',
    runSteps: (page) => page.getByLabel('Search questions', { exact: true }).fill('alarm'),
    expectedText: 'answers found',
  },
  {
    name: 'help-search-empty',
    url: '/more/help?sample=child',
    runSteps: (page) => page.getByLabel('Search questions', { exact: true }).fill('zebra'),
    expectedText: 'No answers found',
  },
  {
    name: 'help-support',
    url: '/more/help?sample=child',
    runSteps: (page) => selectOption(page, 'Support'),
    expectedText: 'Other countries',
  },
  {
    name: 'help-support-offline',
    url: '/more/help?sample=child',
    async runSteps(page) {
      await selectOption(page, 'Support');
      await page.context().setOffline(true);
    },
    expectedText: 'Needs internet',
  },
  {
    name: 'help-warning-signs',
    url: '/more/when-to-get-help?sample=child',
    expectedText: 'When to get help',
  },
  { name: 'help-sources', url: '/more/sources?sample=child', expectedText: 'More sources' },
];
