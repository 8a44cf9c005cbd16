import { completeSetup, openMoreScreen, pressButton } from '../support/app';
import { chooseBackupFile, saveBackupFile } from '../support/backupFiles';

const FOREIGN_FILE = {
  name: 'other.json',
  mimeType: 'application/json',
  buffer: Buffer.from('{}'),
};

async function openBackupFile(page, path) {
  await pressButton(page, /^Restore from a file/);
  await chooseBackupFile(page, path);
}

async function openOwnBackupFile(page) {
  await openBackupFile(page, await saveBackupFile(page));
}

async function replaceDiary(page) {
  await pressButton(page, 'Back');
  await openMoreScreen(page, 'Diaries');
  await pressButton(page, 'Remove Robin’s diary');
  await pressButton(page, 'Remove diary');
  await completeSetup(page);
}

export const RESTORE_STATES = [
  { name: 'restore-from-setup', url: '/restore', expectedText: 'Bring your diary with you' },
  {
    name: 'restore',
    url: '/restore?sample=child',
    expectedText: 'You will see what the file holds',
  },
  {
    name: 'restore-file-error',
    url: '/restore?sample=child',
    runSteps: (page) => chooseBackupFile(page, FOREIGN_FILE),
    expectedText: 'This is not a Morrow backup',
  },
  {
    name: 'restore-preview',
    url: '/more/settings?sample=adult&sample=child',
    runSteps: openOwnBackupFile,
    expectedText: 'This file holds 2 diaries',
  },
  {
    name: 'restore-same-person',
    url: '/more/settings?sample=child',
    async runSteps(page) {
      const path = await saveBackupFile(page);
      await replaceDiary(page);
      await openMoreScreen(page, 'Settings');
      await openBackupFile(page, path);
      await pressButton(page, 'Continue');
    },
    expectedText: 'Who is Robin?',
  },
  {
    name: 'restore-complete',
    url: '/more/settings?sample=child',
    async runSteps(page) {
      await openOwnBackupFile(page);
      await pressButton(page, 'Restore');
    },
    expectedText: 'Already up to date',
  },
];
