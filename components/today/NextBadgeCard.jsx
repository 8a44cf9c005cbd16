import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import { View } from 'react-native';
import { BadgeArt } from '@/components/achievements/BadgeArt';
import { PressableCard } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';

const openAchievements = () => router.navigate('/achievements');

/** @param {{ badge: import('@/lib/achievements').Badge | null }} props */
export function NextBadgeCard({ badge }) {
  if (!badge) {
    return (
      <RowGroup>
        <Row
          icon={Award}
          tone="accent"
          title="Every badge earned"
          caption="They are all yours to keep."
          onPress={openAchievements}
        />
      </RowGroup>
    );
  }

  const { code, title, progressCount, threshold } = badge;
  return (
    <PressableCard
      aria-label={`Next: ${title}, ${progressCount} of ${threshold}`}
      onPress={openAchievements}
      className="flex-row items-center py-3"
    >
      <BadgeArt code={code} size={54} />
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="subheading" className="shrink grow">
            Next: {title}
          </Text>
          <Text variant="caption" className="font-label">
            {progressCount}/{threshold}
          </Text>
        </View>
        <ProgressBar fraction={progressCount / threshold} color="accent" />
      </View>
    </PressableCard>
  );
}
