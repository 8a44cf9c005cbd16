import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { View } from 'react-native';
import { DiaryCard } from '@/components/diaries/DiaryCard';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useActiveProfile, useProfiles } from '@/context/ProfilesContext';

export default function DiariesScreen() {
  const profiles = useProfiles();
  const { nickname } = useActiveProfile();

  return (
    <StackScreen title="Diaries" showsDiaryOwner={false}>
      <Section title="On this phone">
        <View role="radiogroup" aria-label="Diaries" className="gap-3">
          {profiles.map((profile) => (
            <DiaryCard key={profile.id} profile={profile} />
          ))}
        </View>
        {profiles.length > 1 && (
          <Text variant="caption" className="px-1">
            {nickname}’s diary is open. Tap a name to switch, here or on Today.
          </Text>
        )}
      </Section>
      <RowGroup>
        <Row
          icon={UserPlus}
          title="Add a diary"
          caption="Each person has their own nights, medications, badges and reminder."
          onPress={() => router.navigate('/add-diary')}
        />
      </RowGroup>
    </StackScreen>
  );
}
