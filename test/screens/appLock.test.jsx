import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { isAppLockEnabled, setAppLockEnabled } from '@/db/appLock';
import { prepareDatabase } from '@/db/database';
import { createFakeAdapters } from '@/test/fakeAdapters';
import {
  changeAppState,
  enterText,
  press,
  renderApp,
  returnToApp,
  waitUntilSettled,
} from '@/test/renderApp';

const queryLockScreen = () => screen.queryByRole('heading', { name: 'Morrow is locked' });
const queryGreeting = () => screen.queryByRole('heading', { name: 'Good morning, Sam' });
const toggleLock = () => press(/^Lock Morrow/, 'switch');

/** Launches with the lock on. Every prompt has `result`. */
async function renderWithLock(result, options) {
  const adapters = createFakeAdapters();
  const database = await prepareDatabase(await adapters.sqlite.openDatabase());
  await database.write((connection) => setAppLockEnabled(connection, true));
  adapters.authentication.setResult(result);
  return { ...(await renderApp({ adapters, ...options })), ...adapters };
}

/** Unlocks at launch; every later prompt is cancelled. */
async function renderUnlocked(options) {
  const app = await renderWithLock('success', options);
  app.authentication.setResult('cancelled');
  app.authentication.authenticate.mockClear();
  return app;
}

afterEach(() => changeAppState('active'));

describe('the setting', () => {
  it('is off by default, and nothing is asked', async () => {
    const { adapters } = await renderApp();

    await returnToApp('2027-01-11T09:00');

    expect(adapters.authentication.authenticate).not.toHaveBeenCalled();
  });

  it('is confirmed once when switched on', async () => {
    const { adapters, database } = await renderApp({ url: '/more/settings' });

    await toggleLock();

    expect(await database.read(isAppLockEnabled)).toBe(true);
    expect(adapters.authentication.authenticate).toHaveBeenCalledTimes(1);
  });

  it.each(['cancelled', 'failed', 'unavailable'])('stays off after a %s prompt', async (result) => {
    const { adapters } = await renderApp({ url: '/more/settings' });
    adapters.authentication.setResult(result);

    await toggleLock();

    expect(screen.getByRole('switch', { name: /^Lock Morrow/ })).not.toBeChecked();
  });

  it('is switched off without a prompt', async () => {
    const { authentication, database } = await renderUnlocked({ url: '/more/settings' });

    await toggleLock();

    expect(await database.read(isAppLockEnabled)).toBe(false);
    expect(authentication.authenticate).not.toHaveBeenCalled();
  });

  it('hides the app in the switcher for as long as it is on', async () => {
    const { screenPrivacy } = await renderUnlocked({ url: '/more/settings' });

    await toggleLock();

    expect(screenPrivacy.setEnabled.mock.calls).toEqual([[true], [false]]);
  });
});

describe('at launch', () => {
  it('hides the diary from screen readers while locked', async () => {
    await renderWithLock('cancelled');

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(queryGreeting()).toBeNull();
  });

  it('opens the linked screen only after Unlock', async () => {
    const { authentication } = await renderWithLock('cancelled', { url: '/check-in' });
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    authentication.setResult('success');

    await press('Unlock');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('stays locked, and says so, when the prompt throws', async () => {
    const { authentication } = await renderWithLock('cancelled');
    authentication.authenticate.mockRejectedValueOnce(new Error('no current activity'));

    await press('Unlock');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not confirm/);
  });

  it('opens Settings with a warning on a phone whose passcode was removed', async () => {
    await renderWithLock('unavailable', { url: '/more/settings' });

    expect(screen.getByText(/This phone has no passcode now/)).toBeOnTheScreen();
  });

  it.each(['inactive', 'background'])(
    'does not prompt again after its own prompt made the app %s',
    async (state) => {
      const { authentication } = await renderWithLock('cancelled');

      await changeAppState(state);
      await changeAppState('active');

      expect(authentication.authenticate).toHaveBeenCalledTimes(1);
    },
  );

  it('does not count the time spent in the passcode screen', async () => {
    const { authentication } = await renderWithLock('cancelled');
    let resolvePrompt;
    authentication.authenticate.mockReturnValueOnce(
      new Promise((resolve) => (resolvePrompt = resolve)),
    );
    await press('Unlock');
    await changeAppState('background');
    jest.setSystemTime(new Date('2027-01-11T07:35'));

    resolvePrompt('success');
    await waitUntilSettled();
    await changeAppState('active');

    expect(queryGreeting()).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('leaves the app on Back', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      await renderWithLock('cancelled');

      screen.UNSAFE_getByType(Modal).props.onRequestClose();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  }
});

describe('after the background', () => {
  it('stays unlocked within a minute', async () => {
    await renderUnlocked();

    await returnToApp('2027-01-11T07:30:59');

    expect(queryGreeting()).toBeOnTheScreen();
  });

  it('locks and prompts once after a minute', async () => {
    const { authentication } = await renderUnlocked();

    await returnToApp('2027-01-11T07:31:01');

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(authentication.authenticate).toHaveBeenCalledTimes(1);
  });

  it('locks when the clock was set back', async () => {
    await renderUnlocked();

    await returnToApp('2027-01-11T07:00');

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  it('covers the screen without locking while inactive', async () => {
    await renderUnlocked();

    await changeAppState('inactive');

    expect(screen.getByText('Morrow')).toBeOnTheScreen();
    expect(queryLockScreen()).toBeNull();
  });

  it('covers a sheet that a link opens while locked', async () => {
    await renderUnlocked();
    await returnToApp('2027-01-11T08:00');

    act(() => router.navigate('/check-in'));
    await waitUntilSettled();

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
  });

  it('closes the keyboard', async () => {
    await renderUnlocked({ url: '/check-in' });
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await returnToApp('2027-01-11T08:00');

    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  it('keeps the input of an open form', async () => {
    const { authentication } = await renderUnlocked({ url: '/check-in' });
    await enterText('Note', 'Sleepover');
    await returnToApp('2027-01-11T08:00');
    authentication.setResult('success');

    await press('Unlock');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Sleepover');
  });
});
