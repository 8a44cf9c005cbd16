import { expect } from '@playwright/test';
import { completeSetup, openApp, openMoreScreen, pressButton } from './support/app';
import { EMAIL, listServerNights, requestCode, signIn, test, verifyEmail } from './support/sync';

const getDryHeading = (page) => page.getByRole('heading', { name: 'Last night was dry' });

async function setUpDiary(page) {
  await openApp(page);
  await completeSetup(page);
}

/** Leaves the phone signed in, on Today. */
async function setUpBackedUpDiary(page, server) {
  await setUpDiary(page);
  await openApp(page, '/sign-in');
  await signIn(page, server);
}

async function restoreFromSetup(page, server) {
  await openApp(page);
  await pressButton(page, 'Back up or restore a diary');
  await pressButton(page, /^Sign in with email/);
  await signIn(page, server);
}

test('acceptance check 10: a night saved offline syncs on reconnect', async ({
  page,
  otherPage,
  server,
}) => {
  await setUpBackedUpDiary(page, server);
  await page.context().setOffline(true);

  await pressButton(page, 'Dry');
  await openMoreScreen(page, 'Settings');
  await expect(page.getByText('2 changes waiting')).toBeVisible();
  expect(await listServerNights(server)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await restoreFromSetup(otherPage, server);
  await expect(getDryHeading(otherPage)).toBeVisible();
});

test('acceptance check 12: Delete all data empties the phone and the server', async ({
  page,
  otherPage,
  server,
}) => {
  await setUpBackedUpDiary(page, server);
  await pressButton(page, 'Dry');
  await expect.poll(() => listServerNights(server)).toHaveLength(1);

  await openMoreScreen(page, 'Settings');
  await pressButton(page, /^Delete all data/);
  await page.getByLabel('Type DELETE').fill('DELETE');
  await pressButton(page, 'Delete everything');

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(await server.listRecords(EMAIL)).toEqual([]);
  await setUpDiary(page);
  await expect(page.getByText('No nights recorded yet.')).toBeVisible();
  await openApp(otherPage, '/sign-in');
  await verifyEmail(otherPage, server);
  await expect(otherPage.getByText(/has no diary yet/)).toBeVisible();
});

test('after a 401 and a new sign-in, both phones hold the night once', async ({
  page,
  otherPage,
  server,
}) => {
  await setUpBackedUpDiary(page, server);
  await server.expireSessions();

  await pressButton(page, 'Dry');
  await expect(page.getByText(/^Backup has stopped/)).toBeVisible();
  await pressButton(page, 'Sign in again');
  await signIn(page, server);
  await restoreFromSetup(otherPage, server);

  expect(await listServerNights(server)).toMatchObject([{ nightDate: '2027-01-10' }]);
  for (const phonePage of [page, otherPage]) {
    await expect(phonePage.getByRole('button', { name: 'Dry streak: 1 night' })).toBeVisible();
  }
});

test('joins a diary that a second phone began for the same person', async ({
  page,
  otherPage,
  server,
}) => {
  await setUpBackedUpDiary(page, server);
  await setUpDiary(otherPage);
  await pressButton(otherPage, 'Dry');
  await expect(getDryHeading(otherPage)).toBeVisible();

  await openApp(otherPage, '/sign-in');
  await verifyEmail(otherPage, server);
  await otherPage.getByRole('radio', { name: /^Same person as Sam/ }).click();
  await pressButton(otherPage, 'Continue');
  await pressButton(otherPage, 'Done');
  await page.reload();

  await expect(getDryHeading(page)).toBeVisible();
});

test('accepts an email with capitals and a code with a space', async ({ page, server }) => {
  await openApp(page, '/sign-in?sample=ten-nights');

  await requestCode(page, ' Sam@Example.com ');
  await page.getByLabel('6-digit code').fill(server.getLatestCode(EMAIL).replace(/^.../, '$& '));

  await expect(page.getByRole('heading', { name: 'Backup is on' })).toBeVisible();
});
