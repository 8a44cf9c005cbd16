import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { seedDiary } from '@/dev/samples/seedDiary';
import { buildProfileFields } from './builders';
import { createFakeAdapters } from './fakeAdapters';
import { enterText, press, renderApp, waitUntilSettled } from './renderApp';
import { createTestDevice, EMAIL } from './testDevice';

const RETRY_PERIOD_MS = 3000;

/** `renderApp` in a build whose backup server is `server`. */
export function renderAppWithServer(server, options) {
  return renderApp({
    adapters: { ...createFakeAdapters(), api: { baseUrl: server.baseUrl } },
    ...options,
  });
}

export async function openRoute(href) {
  act(() => router.navigate(href));
  await waitUntilSettled();
}

export async function requestCode(email = EMAIL) {
  await enterText('Email address', email);
  await press('Send me a code');
}

/** One change event, as from autofill: a right code unmounts the input before it could blur. */
export async function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
  await waitUntilSettled();
}

/** Fills in the email and the code on the open sign-in sheet. */
export async function submitCredentials(server, email = EMAIL) {
  await requestCode(email);
  await enterCode(server.getLatestCode(email));
}

export async function renderSignedInApp(server, options) {
  const app = await renderAppWithServer(server, options);
  await openRoute('/sign-in');
  await submitCredentials(server);
  await press('Done');
  return app;
}

/** Backs up a diary from another phone, and resolves to that phone with the `profileId`. */
export async function backUpFromOtherDevice(server, { profile, nightRecords }) {
  const device = await createTestDevice(server);
  const diary = { profile: buildProfileFields(profile), nightRecords };
  const profileId = await seedDiary(device.database, diary, device.now);
  await device.signIn();
  await device.sync();
  return { ...device, profileId };
}

/** Lets a failing sync use up its retries. */
export async function waitForSyncRetries() {
  await act(() => jest.advanceTimersByTimeAsync(RETRY_PERIOD_MS));
  await waitUntilSettled();
}
