import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Avatar } from '@/components/diaries/Avatar';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDateFormats } from '@/context/LocaleContext';
import { useActiveProfile } from '@/context/ProfilesContext';

export function ProfileCard() {
  const profile = useActiveProfile();
  const { formatDate } = useDateFormats();

  return (
    <PressableCard
      aria-label={`Edit profile, ${profile.nickname}`}
      className="flex-row items-center"
      onPress={() => router.navigate('/edit-profile')}
    >
      <Avatar profile={profile} size="large" />
      <View className="flex-1">
        <Text variant="heading">{profile.nickname}</Text>
        <Text variant="caption">
          Treatment started {formatDate(profile.treatmentStart, 'dateShort')}
        </Text>
      </View>
      <Icon as={Pencil} color="primary" />
    </PressableCard>
  );
}
