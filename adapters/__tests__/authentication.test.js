import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { authentication } from '../authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });
});

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_WEAK', true],
  ['BIOMETRIC_STRONG', true],
])('at security level %s, isAvailable is %p', async (levelName, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

  expect(await authentication.isAvailable()).toBe(expected);
});

it('prompts with the passcode fallback allowed', async () => {
  await authentication.authenticate('Unlock Morrow');

  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock Morrow',
    disableDeviceFallback: false,
  });
});

it('reports success', async () => {
  expect(await authentication.authenticate('Unlock Morrow')).toBe('success');
});

it.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['authentication_failed', 'failed'],
  ['lockout', 'failed'],
  ['not_available', 'failed'],
])('reports the error %s as %s on a phone with a passcode', async (error, expected) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await authentication.authenticate('Unlock Morrow')).toBe(expected);
});

it.each(['passcode_not_set', 'not_enrolled'])(
  'reports the error %s as unavailable once the passcode is removed',
  async (error) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await authentication.authenticate('Unlock Morrow')).toBe('unavailable');
  },
);
