import Heart from 'lucide-react-native/icons/heart';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';
import { Sky } from '@/components/art/Sky';
import { TopicCard } from '@/components/settings/TopicCard';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/context/AdaptersContext';

export default function AboutScreen() {
  const { appInfo } = useAdapters();

  return (
    <StackScreen title="About" showsDiaryOwner={false}>
      <View className="overflow-hidden rounded-3xl px-5 pb-[116px] pt-5">
        <Sky />
        <Text variant="title" maxFontSizeMultiplier={1.4} className="text-3xl">
          Morrow
        </Text>
        <Text variant="label">Version {appInfo.version}</Text>
      </View>
      <TopicCard
        icon={Heart}
        tone="medication"
        title="A kind diary for bedwetting treatment"
        paragraphs={[
          'Morrow is free, for children, teenagers, adults and the people who care for them. Dry or wet, every night you record counts.',
        ]}
      />
      <TopicCard
        icon={Stethoscope}
        tone="wet"
        title="Not medical advice"
        paragraphs={[
          'Morrow keeps a record. It does not diagnose or suggest doses. Ask your doctor or nurse before changing any treatment.',
        ]}
      />
    </StackScreen>
  );
}
