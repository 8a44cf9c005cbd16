import { screen } from '@testing-library/react-native';
import { startFakeServer } from '@/test/fakeServer';
import { press, renderApp } from '@/test/renderApp';
import { enterCode, renderAppWithServer, requestCode } from '@/test/renderAppWithServer';
import { EMAIL } from '@/test/testDevice';

let server;

const openSignIn = () => renderAppWithServer(server, { url: '/sign-in' });
const getAlert = (name) => screen.getByRole('alert', { name });

beforeEach(() => {
  server = startFakeServer();
});
afterEach(() => server.stop());

it('normalises the spaces and letter case of an email', async () => {
  await openSignIn();

  await requestCode(' Sam@Example.com ');

  expect(screen.getByText('We sent a code to sam@example.com')).toBeOnTheScreen();
});

it('accepts a pasted code with a space', async () => {
  await openSignIn();
  await requestCode('sam@example.com');

  await enterCode('123 456');

  expect(screen.getByRole('heading', { name: 'Backup is on' })).toBeOnTheScreen();
});

it.each(['', 'sam', 'sam@example', 'sam @example.com'])('refuses the email %p', async (email) => {
  await openSignIn();

  await requestCode(email);

  expect(getAlert('Enter an email address, like name@example.com')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

it('says when the server cannot be reached', async () => {
  await openSignIn();
  server.isReachable = false;

  await requestCode();

  expect(getAlert(/Check your internet connection/)).toBeOnTheScreen();
});

it.each([
  [429, /Too many codes/],
  [503, /The email could not be sent/],
  [500, /Something went wrong/],
])('explains status %i of a code request', async (status, message) => {
  await openSignIn();
  server.queueFault({ status });

  await requestCode();

  expect(getAlert(message)).toBeOnTheScreen();
});

describe('after a code was sent', () => {
  beforeEach(async () => {
    await openSignIn();
    await requestCode();
  });

  it('asks for all 6 digits', async () => {
    await enterCode('123');

    await press('Sign in');

    expect(getAlert('Enter the 6 digits from the email')).toBeOnTheScreen();
  });

  it('says that a code is wrong, after one attempt', async () => {
    await enterCode('000000');

    expect(getAlert(/That code is not right/)).toBeOnTheScreen();
    expect(server.requests.filter(({ route }) => route === 'POST /auth/verify')).toHaveLength(1);
  });

  it('says that a code has expired after 10 minutes', async () => {
    jest.setSystemTime(Date.now() + 10 * 60_000);

    await enterCode(server.getLatestCode(EMAIL));

    expect(getAlert(/That code has expired/)).toBeOnTheScreen();
  });

  it('says when there were too many tries', async () => {
    server.queueFault({ status: 429 });

    await enterCode('000000');

    expect(getAlert(/too many tries/)).toBeOnTheScreen();
  });

  it('signs in with a resent code', async () => {
    await press('Send a new code');

    await enterCode('123457');

    expect(screen.getByRole('heading', { name: 'Backup is on' })).toBeOnTheScreen();
  });

  it('keeps the email for correction', async () => {
    await press('Use a different email');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@example.com');
  });
});

it('offers a retry when the token cannot be saved', async () => {
  const { adapters } = await openSignIn();
  adapters.secureStore.setToken.mockRejectedValueOnce(new Error('Keychain is locked'));
  await requestCode();
  await enterCode(server.getLatestCode(EMAIL));

  await press('Try again');

  expect(screen.getByRole('heading', { name: 'Backup is on' })).toBeOnTheScreen();
});

it('says when the build has no backup server', async () => {
  await renderApp({ url: '/sign-in' });

  expect(screen.getByText(/This build of Morrow has no backup server/)).toBeOnTheScreen();
});
