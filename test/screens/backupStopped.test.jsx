import { screen } from '@testing-library/react-native';
import { selectRecords } from '@/db/recordTables';
import { startFakeServer } from '@/test/fakeServer';
import { press } from '@/test/renderApp';
import { renderSignedInApp, submitCredentials } from '@/test/renderAppWithServer';
import { EMAIL } from '@/test/testDevice';

let server, app;

beforeEach(async () => {
  server = startFakeServer();
  app = await renderSignedInApp(server);
  server.expireSessions();
  await press('Dry');
});
afterEach(() => server.stop());

it('keeps the night pending after a 401 and says on Today that backup has stopped', async () => {
  expect(
    await app.database.read((connection) => selectRecords(connection, 'nightRecord', '')),
  ).toMatchObject([{ syncState: 'pending' }]);
  expect(screen.getByText(/^Backup has stopped/)).toBeOnTheScreen();
});

it('backs the night up once after signing in again', async () => {
  await press('Sign in again');
  await submitCredentials(server);
  await press('Done');

  expect(server.listRecords(EMAIL).filter(({ type }) => type === 'nightRecord')).toHaveLength(1);
  expect(screen.queryByText(/^Backup has stopped/)).not.toBeOnTheScreen();
});
