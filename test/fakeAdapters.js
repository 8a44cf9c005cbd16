import { medicationSuggestions } from '@/adapters/medicationSuggestions';
import { EN_GB } from './builders';
import { createFakeAuthentication } from './fakes/authentication';
import { createFakeDateTimePicker } from './fakes/dateTimePicker';
import { createFakeFiles } from './fakes/files';
import { createFakeNetwork } from './fakes/network';
import { createFakeNotifications } from './fakes/notifications';
import { createFakeSecureStore } from './fakes/secureStore';
import { openSqliteConnection } from './sqliteConnection';

const createAsyncMock = () => jest.fn(async () => {});

/**
 * An in-memory phone. Every contract method is a `jest.fn`, so a test can inspect it or make it
 * fail. Rendering the app again with the same adapters simulates a restart.
 *
 * @returns {import('@/adapters').Adapters} With the controls that each file in fakes/ describes.
 */
export function createFakeAdapters() {
  const connection = openSqliteConnection();
  return {
    api: { baseUrl: null },
    appInfo: { version: '1.2.3' },
    authentication: createFakeAuthentication(),
    dateTimePicker: createFakeDateTimePicker(),
    files: createFakeFiles(),
    haptics: { playSuccess: createAsyncMock() },
    links: {
      openWebPage: createAsyncMock(),
      dialNumber: createAsyncMock(),
      openSystemSettings: createAsyncMock(),
    },
    localization: { getLocale: jest.fn(() => EN_GB) },
    medicationSuggestions: { suggest: jest.fn(medicationSuggestions.suggest) },
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    screenPrivacy: { setEnabled: createAsyncMock() },
    secureStore: createFakeSecureStore(),
    sqlite: { openDatabase: jest.fn(async () => connection) },
  };
}
