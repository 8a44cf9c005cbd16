import { screen } from '@testing-library/react-native';
import { countNightRecords } from '@/db/nightRecords';
import { buildNightRecords } from '@/test/builders';
import { startFakeServer } from '@/test/fakeServer';
import { enterText, press } from '@/test/renderApp';
import {
  openRoute,
  renderAppWithServer,
  renderSignedInApp,
  submitCredentials,
} from '@/test/renderAppWithServer';
import { EMAIL } from '@/test/testDevice';

const diaries = [{ nightRecords: buildNightRecords('2027-01-08', 'DWD') }];

let server, app;

const countNights = () => app.database.read(countNightRecords);
const getSetupButton = () => screen.getByRole('button', { name: 'Get started' });

async function confirmDeletion(text = 'DELETE') {
  await enterText('Type DELETE', text);
  await press('Delete everything');
}

beforeEach(() => {
  server = startFakeServer();
});
afterEach(() => server.stop());

describe('without an account', () => {
  beforeEach(async () => {
    app = await renderAppWithServer(server, { url: '/delete-data', diaries });
  });

  it('accepts the word in any letter case, with spaces, and sends no request', async () => {
    await confirmDeletion(' delete ');

    expect(getSetupButton()).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('deletes nothing for another word', async () => {
    await confirmDeletion('DELET');

    expect(screen.getByRole('alert', { name: 'Type DELETE to confirm' })).toBeOnTheScreen();
    expect(await countNights()).toBe(3);
  });

  it('removes export files and reminders', async () => {
    const { files, notifications } = app.adapters;
    await files.shareText({ fileName: 'diary.csv', text: 'nightDate' });
    await notifications.schedule({ id: 'reminder' });

    await confirmDeletion();

    expect([files.contents.size, notifications.scheduled.size]).toEqual([0, 0]);
  });
});

describe('while signed in', () => {
  beforeEach(async () => {
    app = await renderSignedInApp(server, { diaries });
    await openRoute('/delete-data');
  });

  it('acceptance check 12: returns to Setup with no records, locally or on the server', async () => {
    await confirmDeletion();

    expect(getSetupButton()).toBeOnTheScreen();
    expect(await countNights()).toBe(0);
    expect(server.listRecords(EMAIL)).toEqual([]);
    expect(await app.adapters.secureStore.getToken()).toBeNull();
  });

  it('keeps the diary while the backup is not deleted', async () => {
    server.isReachable = false;

    await confirmDeletion();

    expect(screen.getByText('The backup is not deleted yet')).toBeOnTheScreen();
    expect(await countNights()).toBe(3);
  });

  it('deletes the backup on retry', async () => {
    server.queueFault({ status: 503 });
    await confirmDeletion();

    await press('Try again');

    expect(server.listRecords(EMAIL)).toEqual([]);
  });

  it('can delete from this phone only', async () => {
    server.isReachable = false;
    await confirmDeletion();

    await press('Delete from this phone only');

    expect(getSetupButton()).toBeOnTheScreen();
    expect(server.listRecords(EMAIL)).toHaveLength(5);
  });

  it('deletes the backup after a new sign-in when the session had expired', async () => {
    server.expireSessions();
    await confirmDeletion();
    await press('Sign in');
    await submitCredentials(server);
    await press('Done');

    await press('Delete everything');

    expect(server.listRecords(EMAIL)).toEqual([]);
  });

  it('finishes on retry when the phone failed after the backup was deleted', async () => {
    app.adapters.files.removeSharedFiles.mockRejectedValueOnce(new Error('Directory is busy'));
    await confirmDeletion();
    expect(
      screen.getByRole('alert', { name: /Not everything could be deleted/ }),
    ).toBeOnTheScreen();

    await press('Delete everything');

    expect(getSetupButton()).toBeOnTheScreen();
  });
});
