import { useActiveProfile, useProfiles } from '@/context/ProfilesContext';
import { Text } from './Text';

/** Says whose diary a screen shows, once the phone holds more than one. */
export function DiaryOwnerLabel({ className }) {
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  if (profiles.length < 2) return null;

  return (
    <Text variant="caption" className={className}>
      {activeProfile.nickname}’s diary
    </Text>
  );
}
