import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Avatar } from './Avatar';
import { useCheckInStatus } from './useCheckInStatus';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/ToastHost';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useSwitchDiary } from '@/hooks/useProfileMutations';
import { useThemeColors } from '@/hooks/useThemeColors';

function showSwitchError() {
  showToast({ title: 'That diary could not be opened', message: 'Please try again.' });
}

/** A radio button that switches to the diary of `profile`, and says whether it needs a check-in. */
export function DiaryOption({ profile, avatarSize, className }) {
  const colors = useThemeColors();
  const isActive = useActiveProfile().id === profile.id;
  const status = useCheckInStatus(profile);
  const switching = useSwitchDiary();

  return (
    <Pressable
      role="radio"
      aria-label={status ? `${profile.nickname}, ${status.label}` : profile.nickname}
      aria-checked={isActive}
      onPress={() => switching.mutate(profile.id, { onError: showSwitchError })}
      className={twMerge('flex-row items-center active:opacity-70', className)}
    >
      <Avatar profile={profile} size={avatarSize} />
      <View className="shrink">
        <Text variant="subheading">{profile.nickname}</Text>
        {status && (
          <View className="flex-row items-center gap-1">
            <Icon as={status.icon} color={status.color} size={14} />
            <Text variant="caption" className="shrink" style={{ color: colors[status.color] }}>
              {status.label}
            </Text>
          </View>
        )}
      </View>
    </Pressable>
  );
}
