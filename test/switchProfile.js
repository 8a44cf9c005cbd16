import { press } from './renderApp';
import { setActiveProfile } from '@/db/profiles';

/** Activates a profile, then saves last night from Today so that every query is read again. */
export async function switchProfile({ database }, profileId) {
  await press('Today', 'tab');
  await database.write((connection) => setActiveProfile(connection, profileId));
  await press('Dry');
}
