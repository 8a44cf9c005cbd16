import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDateFormats } from '@/context/LocaleContext';
import { BadgeArt } from './BadgeArt';

/** @param {{ badge: import('@/lib/achievements').Badge }} props */
export function BadgeTile({ badge, onPress }) {
  const { formatTimestamp } = useDateFormats();
  const { code, title, shortTitle, unlockedAt, progressCount, threshold } = badge;
  const status = unlockedAt
    ? formatTimestamp(unlockedAt, 'dateShort')
    : `${progressCount} of ${threshold}`;

  return (
    <PressableCard
      aria-label={`${title}, ${unlockedAt ? 'earned' : 'locked,'} ${status}`}
      onPress={onPress}
      className="grow items-center gap-0 px-1 py-3"
    >
      <BadgeArt code={code} size={68} isLocked={!unlockedAt} />
      <Text variant="subheading" className="pt-1.5 text-center text-[15px]">
        {shortTitle}
      </Text>
      <View className="flex-row items-center gap-1">
        {!unlockedAt && <Icon as={Lock} size={12} />}
        <Text variant="caption" className="shrink text-center">
          {status}
        </Text>
      </View>
    </PressableCard>
  );
}
