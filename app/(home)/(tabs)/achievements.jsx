import { useState } from 'react';
import { BadgeDetailSheet } from '@/components/achievements/BadgeDetailSheet';
import { BadgeGrid } from '@/components/achievements/BadgeGrid';
import { QueryState } from '@/components/ui/QueryState';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { useAchievements } from '@/hooks/useAchievements';
import { useNightOutcomes } from '@/hooks/useNightOutcomes';
import { isCheckInBadge, listBadges } from '@/lib/achievements';

function BadgeCollection({ badges }) {
  const [selectedBadge, setSelectedBadge] = useState(null);
  const earnedCount = badges.filter((badge) => badge.unlockedAt).length;

  return (
    <>
      <Text variant="secondary" className="-mt-3 px-1">
        {earnedCount === 0
          ? 'Your first check-in earns your first badge.'
          : `${earnedCount} of ${badges.length} earned. Every badge is yours to keep.`}
      </Text>
      <BadgeGrid
        title="Checking in"
        badges={badges.filter(isCheckInBadge)}
        columnCount={3}
        onPressBadge={setSelectedBadge}
      />
      <BadgeGrid
        title="Dry nights in a row"
        badges={badges.filter((badge) => !isCheckInBadge(badge))}
        columnCount={4}
        onPressBadge={setSelectedBadge}
      />
      {selectedBadge && (
        <BadgeDetailSheet badge={selectedBadge} onClose={() => setSelectedBadge(null)} />
      )}
    </>
  );
}

export default function AchievementsScreen() {
  const outcomesQuery = useNightOutcomes();
  const achievementsQuery = useAchievements();

  return (
    <TabScreen title="Achievements">
      <QueryState queries={[outcomesQuery, achievementsQuery]}>
        {(nightOutcomes, achievements) => (
          <BadgeCollection badges={listBadges(nightOutcomes, achievements)} />
        )}
      </QueryState>
    </TabScreen>
  );
}
