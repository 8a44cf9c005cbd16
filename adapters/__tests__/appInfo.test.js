import { appInfo } from '../appInfo';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.4.1' } }));

it('reads the version from the app config', () => {
  expect(appInfo.version).toBe('2.4.1');
});
