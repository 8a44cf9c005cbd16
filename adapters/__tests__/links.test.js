import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { links } from '../links';

jest.mock('expo-linking');
jest.mock('expo-web-browser');

beforeEach(() => jest.resetAllMocks());

it('opens a web page in the in-app browser', async () => {
  await links.openWebPage('https://example.com/help');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/help');
});

it('dials a number without its spaces', async () => {
  await links.dialNumber('1800 33 00 66');

  expect(openURL).toHaveBeenCalledWith('tel:1800330066');
});

it("opens the app's system settings", async () => {
  await links.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['openWebPage', openBrowserAsync, 'https://example.com'],
  ['dialNumber', openURL, '0800 650 659'],
  ['openSystemSettings', openSettings, undefined],
])('%s rejects when no app handles the request', async (methodName, nativeMethod, argument) => {
  nativeMethod.mockRejectedValue(new Error('No matching activity'));

  await expect(links[methodName](argument)).rejects.toThrow('No matching activity');
});
