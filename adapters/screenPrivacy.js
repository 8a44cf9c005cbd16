import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** The blur covers the root view only, not a sheet that is presented above it. */
function setBlurEnabled(isEnabled) {
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** `FLAG_SECURE` blanks the app switcher's preview and also blocks screenshots. */
function setSecureFlagEnabled(isEnabled) {
  return isEnabled
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export const screenPrivacy = {
  /** Hides the app's content in the app switcher. */
  setEnabled: Platform.select({ ios: setBlurEnabled, android: setSecureFlagEnabled }),
};
