import { act, screen } from '@testing-library/react-native';
import { listProfiles } from '@/db/profiles';
import { startFakeServer } from '@/test/fakeServer';
import { press, renderApp, waitUntilSettled } from '@/test/renderApp';
import {
  openRoute,
  renderAppWithServer,
  renderSignedInApp,
  waitForSyncRetries,
} from '@/test/renderAppWithServer';

const SETTINGS_URL = '/more/settings';

let server;

async function openSettingsAfterFailedSync() {
  await renderSignedInApp(server);
  server.isReachable = false;
  await press('Dry');
  await waitForSyncRetries();
  await openRoute(SETTINGS_URL);
}

beforeEach(() => {
  server = startFakeServer();
});
afterEach(() => server.stop());

it('says when the build has no backup server', async () => {
  await renderApp({ url: SETTINGS_URL });

  expect(screen.getByText('This build of Morrow has no backup server.')).toBeOnTheScreen();
});

it('leads to sign-in while signed out', async () => {
  await renderAppWithServer(server, { url: SETTINGS_URL });

  await press(/^Sign in to back up/);

  expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
});

it('shows the account and the time of the last backup', async () => {
  await renderSignedInApp(server);

  await openRoute(SETTINGS_URL);

  expect(screen.getByText('sam@example.com')).toBeOnTheScreen();
  expect(screen.getByText(/^Last backup today at 0?7:30$/)).toBeOnTheScreen();
});

it('counts the changes that a failed sync left waiting', async () => {
  await openSettingsAfterFailedSync();

  expect(screen.getByText('2 changes waiting')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /did not finish/ })).toBeOnTheScreen();
});

it('backs up on request', async () => {
  await openSettingsAfterFailedSync();
  server.isReachable = true;

  await press('Back up now');

  expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
});

it('says when the phone is offline', async () => {
  const { adapters } = await renderSignedInApp(server);
  await openRoute(SETTINGS_URL);

  act(() => adapters.network.setOnline(false));
  await waitUntilSettled();

  expect(screen.getByText(/^This phone is offline/)).toBeOnTheScreen();
});

it.each([true, false])(
  'signs out and keeps the diary when isReachable is %p',
  async (isReachable) => {
    const { adapters, database } = await renderSignedInApp(server);
    await openRoute(SETTINGS_URL);
    server.isReachable = isReachable;

    await press('Sign out');
    await press('Yes, sign out');

    expect(screen.getByRole('button', { name: /^Sign in to back up/ })).toBeOnTheScreen();
    expect(await adapters.secureStore.getToken()).toBeNull();
    expect(await database.read(listProfiles)).toHaveLength(1);
    expect(server.requests.at(-1).route).toBe('DELETE /auth/session');
  },
);
