import { twMerge } from 'tailwind-merge';
import { Card } from '@/components/ui/Card';
import { useActiveProfile, useProfiles } from '@/context/ProfilesContext';
import { DiaryOption } from './DiaryOption';

/** Wraps instead of scrolling, so that nobody who needs a check-in is out of view. */
export function DiarySwitcher() {
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  if (profiles.length < 2) return null;

  return (
    <Card role="radiogroup" aria-label="Diaries" className="flex-row flex-wrap gap-0 p-1.5">
      {profiles.map((profile) => (
        <DiaryOption
          key={profile.id}
          profile={profile}
          avatarSize="small"
          className={twMerge(
            'min-w-[50%] max-w-full grow gap-2 rounded-2xl border-2 p-1.5',
            profile.id === activeProfile.id ? 'border-primary' : 'border-card',
          )}
        />
      ))}
    </Card>
  );
}
