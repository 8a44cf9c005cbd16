import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/IconChip';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/ToastHost';
import { useDateFormats } from '@/context/LocaleContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import {
  useReminderPermission,
  useRequestPermission,
  useSavePermissionAnswer,
} from '@/hooks/useReminderPermission';

function showAnswerToast(answer) {
  showToast({
    title: answer === 'granted' ? 'Reminder on' : 'No reminder for now',
    message: 'You can change this in Settings.',
  });
}

/** Explains the reminder before the system asks for permission. Once answered, it stays away. */
export function ReminderOffer() {
  const { reminderTime } = useActiveProfile();
  const { formatTime } = useDateFormats();
  const { permission, isAnswered } = useReminderPermission();
  const request = useRequestPermission(showAnswerToast);
  const postponement = useSavePermissionAnswer();
  if (permission !== 'undetermined' || isAnswered || reminderTime === null) return null;

  return (
    <Card>
      <View className="flex-row gap-3">
        <IconChip icon={Bell} tone="accent" />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="subheading">
            Would a reminder help?
          </Text>
          <Text variant="caption">
            Each day at {formatTime(reminderTime)}, unless last night is already recorded. It never
            says what Morrow is for. Your phone will ask you to allow it.
          </Text>
        </View>
      </View>
      {(request.isError || postponement.isError) && (
        <Notice tone="error" message="That did not work. Please try again." />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label="Not now"
          variant="plain"
          className="grow"
          onPress={() => postponement.submit('postponed')}
        />
        <Button
          label="Remind me"
          variant="soft"
          className="min-h-12 grow"
          isBusy={request.isPending}
          onPress={() => request.mutate()}
        />
      </View>
    </Card>
  );
}
