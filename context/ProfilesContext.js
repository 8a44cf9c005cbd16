import { createContext, use } from 'react';

export const ProfilesContext = createContext(null);

export function useProfiles() {
  return use(ProfilesContext).profiles;
}

/** `null` only on the routes that open before Setup. */
export function useActiveProfile() {
  return use(ProfilesContext).activeProfile;
}
