import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/ToastHost';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useSwitchDiary } from '@/hooks/useProfileMutations';
import { Avatar } from './Avatar';
import { useCheckInStatus } from './useCheckInStatus';

// The outcome is left out, so that one person's night never shows on another's screen.
const STATUS_LABELS = {
  recorded: 'Checked in',
  due: 'Check-in due',
  beforeTreatment: 'Starts tonight',
};

function showSwitchError() {
  showToast({ title: 'That diary could not be opened', message: 'Please try again.' });
}

function StatusMarker({ isRecorded }) {
  return (
    <View
      className={twMerge(
        'absolute -bottom-1 -right-1 items-center justify-center rounded-full border-2 border-card',
        isRecorded ? 'size-[19px] bg-primary' : 'size-4 bg-accent',
      )}
    >
      {isRecorded && <Icon as={Check} color="primaryForeground" strokeWidth={4} size={10} />}
    </View>
  );
}

/** A radio button that switches to the diary of `profile`, and says whether it needs a check-in. */
export function DiaryOption({ profile, avatarSize, className }) {
  const isActive = useActiveProfile().id === profile.id;
  const status = useCheckInStatus(profile);
  const switching = useSwitchDiary();

  return (
    <Pressable
      role="radio"
      aria-label={status ? `${profile.nickname}, ${STATUS_LABELS[status]}` : profile.nickname}
      aria-checked={isActive}
      onPress={() => switching.mutate(profile.id, { onError: showSwitchError })}
      className={twMerge('flex-row items-center active:opacity-70', className)}
    >
      <View>
        <Avatar profile={profile} size={avatarSize} />
        {(status === 'recorded' || status === 'due') && (
          <StatusMarker isRecorded={status === 'recorded'} />
        )}
      </View>
      <View className="shrink">
        <Text variant="subheading">{profile.nickname}</Text>
        <Text variant="caption" className={status === 'due' ? 'text-accent-text' : ''}>
          {STATUS_LABELS[status]}
        </Text>
      </View>
    </Pressable>
  );
}
