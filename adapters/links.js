import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

/** Each method rejects when no app on the phone can handle the request. */
export const links = {
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
  async dialNumber(phoneNumber) {
    await openURL(`tel:${phoneNumber.replace(/\s/g, '')}`);
  },
  async openSystemSettings() {
    await openSettings();
  },
};
