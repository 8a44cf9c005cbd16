import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureStore } from '../secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores the token for this device only', async () => {
  await secureStore.setToken('token-1');

  expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('reads the token from the same key', async () => {
  getItemAsync.mockImplementation(async (key) => (key === 'sessionToken' ? 'token-1' : null));

  expect(await secureStore.getToken()).toBe('token-1');
});

it('deletes the token from the same key', async () => {
  await secureStore.deleteToken();

  expect(deleteItemAsync).toHaveBeenCalledWith('sessionToken', expect.anything());
});
