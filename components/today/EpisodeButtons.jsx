import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatCount } from '@/lib/text';
import { MAX_WET_EPISODES } from '@/schemas/nightRecord';

const EPISODE_COUNTS = Array.from({ length: MAX_WET_EPISODES }, (_, index) => index + 1);
const QUESTION = 'How many times?';

export function EpisodeButtons({ onSelect }) {
  useAnnouncement(QUESTION);

  return (
    <View className="gap-2">
      <Text variant="subheading">{QUESTION}</Text>
      <View className="flex-row gap-2">
        {EPISODE_COUNTS.map((count) => (
          <Button
            key={count}
            label={String(count)}
            aria-label={formatCount(count, 'time')}
            variant="wet"
            className="flex-1 px-0"
            onPress={() => onSelect(count)}
          />
        ))}
      </View>
    </View>
  );
}
