import { act, screen } from '@testing-library/react-native';
import { selectRecords } from '@/db/recordTables';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { startFakeServer } from '@/test/fakeServer';
import { press, renderApp, returnToApp, waitUntilSettled } from '@/test/renderApp';
import {
  renderAppWithServer,
  renderSignedInApp,
  waitForSyncRetries,
} from '@/test/renderAppWithServer';
import { createTestDevice, EMAIL } from '@/test/testDevice';

let server;

const listNights = (database) =>
  database.read((connection) => selectRecords(connection, 'nightRecord', ''));
const listServerNights = () =>
  server.listRecords(EMAIL).filter(({ type }) => type === 'nightRecord');

async function setOnline({ network }, isOnline) {
  server.isReachable = isOnline;
  act(() => network.setOnline(isOnline));
  await waitUntilSettled();
}

beforeEach(() => {
  server = startFakeServer();
});
afterEach(() => server.stop());

it('acceptance check 10: saves a night as pending offline and syncs it on reconnect', async () => {
  const { adapters, database } = await renderSignedInApp(server);
  await setOnline(adapters, false);

  await press('Dry');
  expect(await listNights(database)).toMatchObject([{ syncState: 'pending' }]);

  await setOnline(adapters, true);
  expect(await listNights(database)).toMatchObject([{ syncState: 'synced' }]);
  expect(listServerNights()).toMatchObject([{ nightDate: '2027-01-10', outcome: 'dry' }]);
});

it('sends no request before sign-in', async () => {
  await renderAppWithServer(server);

  await press('Dry');
  await returnToApp('2027-01-11T09:00');

  expect(server.requests).toEqual([]);
});

it('shows a check-in while its sync is still waiting for the server', async () => {
  const { database } = await renderSignedInApp(server);
  server.queueFault({ delayMs: 9000 });

  await press('Dry');

  expect(screen.getByRole('heading', { name: 'Last night was dry' })).toBeOnTheScreen();
  expect(await listNights(database)).toMatchObject([{ syncState: 'pending' }]);
});

it('shows a night from another phone on foreground', async () => {
  const { profileIds } = await renderSignedInApp(server);
  const otherDevice = await createTestDevice(server);
  await otherDevice.signIn();
  await otherDevice.saveNight(profileIds[0]);
  await otherDevice.sync();

  await returnToApp('2027-01-11T09:00');

  expect(screen.getByRole('heading', { name: 'Last night was dry' })).toBeOnTheScreen();
});

it('sends pending records at launch', async () => {
  const { adapters } = await renderSignedInApp(server);
  server.isReachable = false;
  await press('Dry');
  await waitForSyncRetries();
  screen.unmount();
  server.isReachable = true;

  await renderApp({ adapters, diaries: [] });

  expect(listServerNights()).toHaveLength(1);
});

it('deletes a token that outlasted a reinstall', async () => {
  const adapters = createFakeAdapters();
  await adapters.secureStore.setToken('old token');

  await renderApp({ adapters, diaries: [] });

  expect(await adapters.secureStore.getToken()).toBeNull();
});
