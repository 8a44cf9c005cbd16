import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { screenPrivacy } from '../screenPrivacy';

jest.mock('expo-screen-capture');

/** The app switcher functions throw `UnavailabilityError` on Android, so every call is compared. */
function listNativeCalls() {
  return Object.entries(ScreenCapture)
    .filter(([, member]) => jest.isMockFunction(member))
    .flatMap(([name, method]) => method.mock.calls.map((parameters) => [name, ...parameters]));
}

beforeEach(() => jest.clearAllMocks());

it('hides the content in the app switcher', async () => {
  await screenPrivacy.setEnabled(true);

  expect(listNativeCalls()).toEqual(
    Platform.select({
      ios: [['enableAppSwitcherProtectionAsync', 1]],
      android: [['preventScreenCaptureAsync']],
    }),
  );
});

it('shows the content again', async () => {
  await screenPrivacy.setEnabled(false);

  expect(listNativeCalls()).toEqual(
    Platform.select({
      ios: [['disableAppSwitcherProtectionAsync']],
      android: [['allowScreenCaptureAsync']],
    }),
  );
});
