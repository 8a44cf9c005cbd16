import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

/** Whether the phone has a passcode or biometrics. */
async function isAvailable() {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** @returns {Promise<'success' | 'cancelled' | 'unavailable' | 'failed'>} */
async function authenticate(promptMessage) {
  const { success, error } = await authenticateAsync({
    promptMessage,
    disableDeviceFallback: false,
  });
  if (success) return 'success';
  if (CANCELLATION_ERRORS.includes(error)) return 'cancelled';
  // Android also reports `not_available` for a busy sensor, so `error` cannot prove that the
  // passcode was removed.
  return (await isAvailable()) ? 'failed' : 'unavailable';
}

export const authentication = { isAvailable, authenticate };
