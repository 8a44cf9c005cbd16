import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/ToastHost';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useRemoveDiary } from '@/hooks/useProfileMutations';
import { useThemeColors } from '@/hooks/useThemeColors';
import { DiaryOption } from './DiaryOption';

export function DiaryCard({ profile }) {
  const colors = useThemeColors();
  const isActive = useActiveProfile().id === profile.id;
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useRemoveDiary(() => showToast({ title: 'Diary removed' }));
  const removalLabel = `Remove ${profile.nickname}’s diary`;

  return (
    <Card className={twMerge('border-2 p-3', isActive ? 'border-primary' : 'border-card')}>
      <View className="flex-row items-center gap-1">
        <DiaryOption profile={profile} avatarSize="large" className="flex-1 gap-3" />
        {removal.isPending ? (
          <ActivityIndicator aria-label="Removing" color={colors.primary} className="size-11" />
        ) : (
          <IconButton
            icon={Trash}
            label={removalLabel}
            color="mutedForeground"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      {removal.isError && (
        <Notice
          tone="error"
          message="This diary could not be removed. Nothing has been changed. Please try again."
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={`${removalLabel}?`}
          message="All of its nights, medications and badges are deleted. If you use online backup, they also go from there and from your other phones. This cannot be undone."
          confirmLabel="Remove diary"
          isDestructive
          onConfirm={() => removal.submit(profile.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
