import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useDateFormats } from '@/context/LocaleContext';
import { countNightsToGo } from '@/lib/achievements';
import { formatCount } from '@/lib/text';
import { BadgeArt } from './BadgeArt';

const DESCRIPTIONS = {
  checkins: (count) => `Record ${formatCount(count, 'night')}. Dry or wet, every night counts.`,
  streakCheckins: (count) =>
    `Record ${count} nights in a row, dry or wet. Nights filled in later count too.`,
  dryStreak: (count) =>
    `For ${count} dry nights in a row. These come in their own time, so there is no hurry.`,
};

/** @param {{ badge: import('@/lib/achievements').Badge }} props */
export function BadgeDetailSheet({ badge, onClose }) {
  const { formatTimestamp } = useDateFormats();
  const { code, title, rule, threshold, progressCount, unlockedAt } = badge;

  return (
    <Dialog
      title={title}
      message={DESCRIPTIONS[rule](threshold)}
      placement="bottom"
      onClose={onClose}
    >
      <View className="items-center py-2">
        <BadgeArt code={code} size={132} isLocked={!unlockedAt} />
      </View>
      {!unlockedAt && <ProgressBar fraction={progressCount / threshold} color="accent" />}
      <Text variant="label" className="pb-3 text-center">
        {unlockedAt
          ? `Earned on ${formatTimestamp(unlockedAt, 'dateLong')}`
          : `${progressCount} of ${threshold} · ${formatCount(countNightsToGo(badge), 'night')} to go`}
      </Text>
      <Button label="Close" variant="soft" onPress={onClose} />
    </Dialog>
  );
}
