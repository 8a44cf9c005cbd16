import { pickValue, pressButton } from '../support/app';
import { addMedication, LONG_MEDICATION_NAME } from '../support/diary';

export const MEDICATION_STATES = [
  { name: 'medications', url: '/more/medications?sample=child', expectedText: 'Taking now' },
  {
    name: 'medications-empty',
    url: '/more/medications?sample=new',
    expectedText: 'No medications yet',
  },
  {
    name: 'medications-stopped',
    url: '/more/medications?sample=child',
    async runSteps(page) {
      await pressButton(page, /^Options for/);
      await pressButton(page, /^Stop,/);
      await pressButton(page, 'Save');
    },
    expectedText: /^Stopped$/,
  },
  {
    name: 'medications-long-names',
    url: '/more/medications?sample=child',
    runSteps: (page) => addMedication(page, LONG_MEDICATION_NAME),
    expectedText: LONG_MEDICATION_NAME,
  },
  {
    name: 'medications-menu',
    url: '/more/medications?sample=child',
    runSteps: (page) => pressButton(page, /^Options for/),
    expectedText: 'Past check-ins keep its name',
  },
  {
    name: 'medications-delete-dialog',
    url: '/more/medications?sample=child',
    async runSteps(page) {
      await pressButton(page, /^Options for/);
      await pressButton(page, /^Delete,/);
    },
    expectedText: 'Delete Desmopressin?',
  },
  {
    name: 'medication-add',
    url: '/medication?sample=new',
    runSteps: (page) => page.getByLabel('Name', { exact: true }).fill('Desmo'),
    expectedText: 'DesmoMelt',
  },
  {
    name: 'medication-errors',
    url: '/medication?sample=child',
    async runSteps(page) {
      await pickValue(page, 'End date', '2027-01-03');
      await pressButton(page, 'Save');
    },
    expectedText: 'The end date cannot be before',
  },
  {
    name: 'medication-edit',
    url: '/more/medications?sample=child',
    async runSteps(page) {
      await pressButton(page, /^Options for/);
      await pressButton(page, /^Edit,/);
    },
    expectedText: 'Check-ins have recorded this dose',
  },
  {
    name: 'medication-change-dose',
    url: '/more/medications?sample=child',
    async runSteps(page) {
      await pressButton(page, /^Options for/);
      await pressButton(page, /^Change dose,/);
    },
    expectedText: 'First night of the new dose',
  },
  {
    name: 'medication-change-dose-backdated',
    url: '/more/medications?sample=child',
    async runSteps(page) {
      await pressButton(page, /^Options for/);
      await pressButton(page, /^Change dose,/);
      await pickValue(page, 'First night of the new dose', '2027-01-06');
    },
    expectedText: 'will show the new dose',
  },
  {
    name: 'medication-stop',
    url: '/more/medications?sample=child',
    async runSteps(page) {
      await pressButton(page, /^Options for/);
      await pressButton(page, /^Stop,/);
    },
    expectedText: 'Final night',
  },
  {
    name: 'medication-restart',
    url: '/more/medications?sample=child',
    async runSteps(page) {
      for (const name of [/^Options for/, /^Stop,/, 'Save', /^Options for/, /^Start again,/]) {
        await pressButton(page, name);
      }
    },
    expectedText: 'Dose (optional)',
  },
  {
    name: 'medication-not-found',
    url: '/medication?sample=child&id=unknown',
    expectedText: 'That medication is not in this diary',
  },
];
