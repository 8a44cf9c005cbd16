import { api } from './api';
import { appInfo } from './appInfo';
import { authentication } from './authentication';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { localization } from './localization';
import { medicationSuggestions } from './medicationSuggestions';
import { network } from './network';
import { notifications } from './notifications';
import { screenPrivacy } from './screenPrivacy';
import { secureStore } from './secureStore';
import { sqlite } from './sqlite';

/**
 * Everything that the app needs from the device. The entry point hands one implementation to
 * `AppRoot`. Each phone adapter documents the contract that its stand-ins follow.
 *
 * @typedef {object} Adapters
 * @property {typeof api} api
 * @property {typeof appInfo} appInfo
 * @property {typeof authentication} authentication
 * @property {typeof dateTimePicker} dateTimePicker
 * @property {typeof files} files
 * @property {typeof haptics} haptics
 * @property {typeof links} links
 * @property {typeof localization} localization
 * @property {typeof medicationSuggestions} medicationSuggestions
 * @property {typeof network} network
 * @property {typeof notifications} notifications
 * @property {typeof screenPrivacy} screenPrivacy
 * @property {typeof secureStore} secureStore
 * @property {typeof sqlite} sqlite
 */

/** @type {Adapters} */
export const nativeAdapters = {
  api,
  appInfo,
  authentication,
  dateTimePicker,
  files,
  haptics,
  links,
  localization,
  medicationSuggestions,
  network,
  notifications,
  screenPrivacy,
  secureStore,
  sqlite,
};
