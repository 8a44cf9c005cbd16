import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { TAB_ROLE } from '@/components/root/TabBar';
import { AdaptersContext } from '@/context/AdaptersContext';
import { prepareDatabase } from '@/db/database';
import { seedDiary } from '@/dev/samples/seedDiary';
import { buildProfileFields } from './builders';
import { createFakeAdapters } from './fakeAdapters';

const SETTLE_ROUND_COUNT = 10;

/** Lets database tasks, and the renders and queries that follow from them, finish. */
export async function waitUntilSettled() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/**
 * Renders the real routes over real SQLite, with fake timers.
 *
 * @param {object} [options]
 * @param {string} [options.now] Local time; the default is a Monday morning.
 * @param {object[]} [options.diaries] Arguments of `seedDiary`, whose `profile` holds overrides. The
 *   last is the active one; `[]` is a fresh install.
 * @param {object} [options.adapters] Pass those of an earlier render, and no diaries, to restart.
 */
export async function renderApp({
  url = '/',
  now = '2027-01-11T07:30',
  diaries = [{}],
  adapters = createFakeAdapters(),
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  AppState.addEventListener.mockClear();

  const database = await prepareDatabase(await adapters.sqlite.openDatabase());
  const profileIds = [];
  for (const diary of diaries) {
    const profile = buildProfileFields(diary.profile);
    const createdAt = new Date(Date.now() - diaries.length + profileIds.length);
    profileIds.push(await seedDiary(database, { ...diary, profile }, createdAt));
  }

  renderRouter('app', {
    initialUrl: url,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  await waitUntilSettled();

  return { user: userEvent.setup(), adapters, database, profileIds };
}

/** Reports `state` to each AppState listener that is still subscribed. */
export async function changeAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(
      ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  AppState.currentState = state;
  await act(async () => listeners.forEach((listener) => listener(state)));
  await waitUntilSettled();
}

/** Leaves the app and returns to it at the local time `now`. */
export async function returnToApp(now) {
  await changeAppState('background');
  jest.setSystemTime(new Date(now));
  await changeAppState('active');
}

/** Presses an element and waits for the result. */
export async function press(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await waitUntilSettled();
}

/** Replaces the text of an input. */
export async function enterText(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await waitUntilSettled();
}

export function openTab(name) {
  return press(name, TAB_ROLE);
}

/** Sets the date or time of the row titled `title`. */
export async function pickValue(title, value) {
  await press(new RegExp(`^${title}`));
  await enterText(title, value);
  await press('Done');
}
