import { sqlite } from '@/adapters/sqlite';
import packageJson from '@/package.json';
import { authentication } from './authentication';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { links } from './links';
import { localization } from './localization';
import { medicationSuggestions } from './medicationSuggestions';
import { network } from './network';
import { notifications } from './notifications';
import { secureStore } from './secureStore';

/** @type {import('@/adapters').Adapters} */
export const browserAdapters = {
  api: { baseUrl: process.env.EXPO_PUBLIC_API_URL || 'http://localhost:3000' },
  appInfo: { version: packageJson.version },
  authentication,
  dateTimePicker,
  files,
  haptics: { playSuccess: async () => {} },
  links,
  localization,
  medicationSuggestions,
  network,
  notifications,
  screenPrivacy: { setEnabled: async () => {} },
  secureStore,
  sqlite,
};
