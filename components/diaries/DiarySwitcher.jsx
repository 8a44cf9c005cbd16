import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { DiaryOption } from './DiaryOption';
import { useActiveProfile, useProfiles } from '@/context/ProfilesContext';

/** Wraps instead of scrolling, so that nobody who needs a check-in is out of view. */
export function DiarySwitcher() {
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  if (profiles.length < 2) return null;

  return (
    <View role="radiogroup" aria-label="Diaries" className="flex-row flex-wrap gap-2">
      {profiles.map((profile) => (
        <DiaryOption
          key={profile.id}
          profile={profile}
          avatarSize="small"
          className={twMerge(
            'max-w-full grow gap-2 rounded-3xl border-2 bg-card p-2',
            profile.id === activeProfile.id ? 'border-primary' : 'border-card',
          )}
        />
      ))}
    </View>
  );
}
