import { openMoreScreen, pressButton, selectOption } from '../support/app';
import { recordNights, setUpLongNames } from '../support/diary';

export const EXPORT_STATES = [
  { name: 'export', url: '/more/export?sample=child', expectedText: 'Night diary: Robin' },
  {
    name: 'export-custom-csv',
    url: '/more/export?sample=adult&sample=child',
    async runSteps(page) {
      await selectOption(page, 'Custom');
      await selectOption(page, 'CSV');
    },
    expectedText: 'one for each recorded night',
  },
  {
    name: 'export-empty',
    url: '/more/export?sample=new',
    expectedText: 'No records in this range.',
  },
  {
    name: 'export-capped',
    url: '/more/export?sample=ten-years',
    expectedText: 'An export covers up to',
  },
  {
    name: 'export-long-names',
    url: '/',
    async runSteps(page) {
      await setUpLongNames(page);
      await recordNights(page, 'T');
      await openMoreScreen(page, 'Export');
    },
    expectedText: 'Night diary:',
  },
  {
    name: 'export-share-error',
    url: '/more/export?sample=child',
    async runSteps(page) {
      await page.evaluate(() => {
        window.open = () => null;
      });
      await pressButton(page, 'Share PDF');
    },
    expectedText: 'That could not be shared',
  },
];
