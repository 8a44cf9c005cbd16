import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Sun from 'lucide-react-native/icons/sun';
import { useWindowDimensions, View } from 'react-native';
import { PressableCard } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/IconChip';
import { Text } from '@/components/ui/Text';
import { useDateFormats } from '@/context/LocaleContext';
import { formatCount, pluralize } from '@/lib/text';

const MIN_CARD_WIDTH = 156;

function StreakCard({ icon, tone, label, nightCount, endCaption, href }) {
  const { fontScale } = useWindowDimensions();

  return (
    <PressableCard
      aria-label={[`${label}: ${formatCount(nightCount, 'night')}`, endCaption]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(href)}
      className="grow flex-row items-center gap-2.5 p-3"
      style={{ flexBasis: Math.min(MIN_CARD_WIDTH * fontScale, 280) }}
    >
      <IconChip icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="figure">
          {nightCount}{' '}
          <Text variant="caption" className="font-label">
            {pluralize(nightCount, 'night')}
          </Text>
        </Text>
        <Text variant="caption">{label}</Text>
        {Boolean(endCaption) && <Text variant="caption">{endCaption}</Text>}
      </View>
    </PressableCard>
  );
}

export function StreakCards({ dryStreak, checkInStreak, staleStreakEndDate }) {
  const { formatDate } = useDateFormats();
  const endCaption =
    staleStreakEndDate && `up to ${formatDate(staleStreakEndDate, 'dayMonthShort')}`;

  return (
    <View className="flex-row flex-wrap gap-3">
      <StreakCard
        icon={Sun}
        tone="dry"
        label="Dry streak"
        nightCount={dryStreak}
        endCaption={dryStreak > 0 && endCaption}
        href="/stats"
      />
      <StreakCard
        icon={Flame}
        tone="accent"
        label="Check-in streak"
        nightCount={checkInStreak}
        endCaption={endCaption}
        href="/calendar"
      />
    </View>
  );
}
