import { requestCode, signIn, verifyEmail } from '@/e2e/support/sync';
import { openMoreScreen, pressButton } from '../support/app';

async function openSignedInSettings(page, server) {
  await signIn(page, server);
  await openMoreScreen(page, 'Settings');
}

export const ACCOUNT_STATES = [
  {
    name: 'sign-in',
    url: '/sign-in?sample=ten-nights',
    expectedText: 'What the backup server stores',
  },
  {
    name: 'sign-in-offline',
    url: '/sign-in?sample=ten-nights',
    async runSteps(page) {
      await page.context().setOffline(true);
      await page.getByLabel('Email address', { exact: true }).fill('sam@example.com');
      await pressButton(page, 'Send me a code');
    },
    expectedText: 'could not reach the backup server',
  },
  {
    name: 'sign-in-code',
    url: '/sign-in?sample=ten-nights',
    async runSteps(page) {
      await requestCode(page);
      await pressButton(page, 'Sign in');
    },
    expectedText: 'Enter the 6 digits',
  },
  {
    name: 'sign-in-complete',
    url: '/sign-in?sample=ten-nights',
    runSteps: verifyEmail,
    expectedText: 'Backup is on',
  },
  {
    name: 'sign-in-empty-account',
    url: '/sign-in',
    runSteps: verifyEmail,
    expectedText: 'has no diary yet',
  },
  {
    name: 'sign-in-other-account',
    url: '/sign-in?sample=ten-nights',
    async runSteps(page, server) {
      await openSignedInSettings(page, server);
      await pressButton(page, 'Sign out');
      await pressButton(page, 'Yes, sign out');
      await pressButton(page, /^Sign in to back up/);
      await verifyEmail(page, server, 'alex@example.com');
    },
    expectedText: 'This is a different account',
  },
  {
    name: 'settings-signed-in',
    url: '/sign-in?sample=ten-nights',
    runSteps: openSignedInSettings,
    expectedText: 'Everything is backed up',
  },
  {
    name: 'settings-offline',
    url: '/sign-in?sample=ten-nights',
    async runSteps(page, server) {
      await openSignedInSettings(page, server);
      await page.context().setOffline(true);
    },
    expectedText: 'This phone is offline',
  },
  {
    name: 'settings-sign-out-dialog',
    url: '/sign-in?sample=ten-nights',
    async runSteps(page, server) {
      await openSignedInSettings(page, server);
      await pressButton(page, 'Sign out');
    },
    expectedText: 'Sign out?',
  },
  {
    name: 'today-backup-stopped',
    url: '/sign-in?sample=ten-nights',
    async runSteps(page, server) {
      await signIn(page, server);
      await server.expireSessions();
      await pressButton(page, 'Dry');
    },
    expectedText: 'Backup has stopped',
  },
  {
    name: 'delete-data-offline-dialog',
    url: '/sign-in?sample=ten-nights',
    async runSteps(page, server) {
      await openSignedInSettings(page, server);
      await page.context().setOffline(true);
      await pressButton(page, 'Delete all data');
      await page.getByLabel('Type DELETE', { exact: true }).fill('DELETE');
      await pressButton(page, 'Delete everything');
    },
    expectedText: 'The backup is not deleted yet',
  },
];
