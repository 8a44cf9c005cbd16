import { screen } from '@testing-library/react-native';
import { listProfiles } from '@/db/profiles';
import { signOut } from '@/sync/session';
import { buildNightRecords } from '@/test/builders';
import { startFakeServer } from '@/test/fakeServer';
import { changeAppState, enterText, press } from '@/test/renderApp';
import {
  backUpFromOtherDevice,
  openRoute,
  renderAppWithServer,
  renderSignedInApp,
  submitCredentials,
  waitForSyncRetries,
} from '@/test/renderAppWithServer';
import { EMAIL } from '@/test/testDevice';

const ACCOUNT_DIARY = { nightRecords: buildNightRecords('2027-01-08', 'DDD') };

let server;

async function listNicknames(database) {
  return (await database.read(listProfiles)).map(({ nickname }) => nickname).sort();
}

async function answerQuestion(optionName) {
  await press(optionName, 'radio');
  await press('Continue');
}

beforeEach(() => {
  server = startFakeServer();
});
afterEach(() => server.stop());

it('does not offer one account diary to two diaries of this phone', async () => {
  await backUpFromOtherDevice(server, ACCOUNT_DIARY);
  const { database } = await renderAppWithServer(server, {
    diaries: [{ profile: { nickname: 'Sammy' } }, { profile: { nickname: 'Robin' } }],
  });
  await openRoute('/sign-in');
  await submitCredentials(server);

  await answerQuestion(/^Same person as Sam/);

  expect(await listNicknames(database)).toEqual(['Robin', 'Sam']);
});

describe('from Setup', () => {
  beforeEach(async () => {
    await renderAppWithServer(server, { diaries: [] });
    await openRoute('/sign-in');
  });

  it('restores the diary without Setup', async () => {
    await backUpFromOtherDevice(server, ACCOUNT_DIARY);
    await submitCredentials(server);

    await press('Done');

    expect(screen.getByRole('button', { name: 'Dry streak: 3 nights' })).toBeOnTheScreen();
  });

  it('resumes an interrupted restore on retry', async () => {
    await backUpFromOtherDevice(server, ACCOUNT_DIARY);
    const syncFault = { status: 503 };
    [{}, {}, syncFault, syncFault, syncFault].forEach(server.queueFault);
    await submitCredentials(server);
    await waitForSyncRetries();

    await press('Try again');

    expect(screen.getByText(/This phone holds 3 nights/)).toBeOnTheScreen();
  });

  it('continues to Setup, signed in, for an account without a diary', async () => {
    await submitCredentials(server);
    await press('Set up a diary');

    await enterText('What should we call you?', 'Robin');
    await press('Get started');

    expect(server.listRecords(EMAIL)).toMatchObject([{ nickname: 'Robin' }]);
  });
});

describe('with a diary that the account lacks', () => {
  let app;

  beforeEach(async () => {
    await backUpFromOtherDevice(server, ACCOUNT_DIARY);
    const nightRecords = buildNightRecords('2027-01-07', 'D');
    const diaries = [{ profile: { nickname: 'Sammy' }, nightRecords }];
    app = await renderAppWithServer(server, { url: '/sign-in', diaries });
    await submitCredentials(server);
  });

  it('joins the nights of the same person', async () => {
    await answerQuestion(/^Same person as Sam/);
    await press('Done');

    expect(screen.getByRole('button', { name: 'Dry streak: 4 nights' })).toBeOnTheScreen();
  });

  it('keeps both diaries for someone else', async () => {
    await answerQuestion(/^Someone else/);

    expect(await listNicknames(app.database)).toEqual(['Sam', 'Sammy']);
  });

  it('changes nothing and revokes the session on Cancel', async () => {
    await press('Cancel');

    expect(await listNicknames(app.database)).toEqual(['Sammy']);
    expect(await app.adapters.secureStore.getToken()).toBeNull();
    expect(server.requests.at(-1).route).toBe('DELETE /auth/session');
  });
});

describe('after backing up to another account', () => {
  let app;

  beforeEach(async () => {
    app = await renderSignedInApp(server);
    await signOut({ database: app.database, secureStore: app.adapters.secureStore });
    await changeAppState('active');
    await press('Dry');
    await openRoute('/sign-in');
    await submitCredentials(server, 'alex@example.com');
  });

  it('says how many records were never backed up', () => {
    expect(screen.getByText(/^2 records never reached that backup/)).toBeOnTheScreen();
  });

  it('copies the diary into the new account', async () => {
    await answerQuestion(/^Copy into this account/);

    expect(server.listRecords('alex@example.com')).toHaveLength(3);
  });

  it('removes the diary from the phone and continues to Setup', async () => {
    await answerQuestion(/^Remove from this phone/);
    await press('Set up a diary');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(server.listRecords('alex@example.com')).toEqual([]);
  });
});
