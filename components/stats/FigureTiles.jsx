import { useWindowDimensions, View } from 'react-native';
import { Figure } from '@/components/charts/Figure';
import { Card } from '@/components/ui/Card';
import { useNow } from '@/context/ClockContext';
import { useDateFormats } from '@/context/LocaleContext';
import { formatWeeklyRate } from '@/lib/figures/rates';
import { getCurrentDryStreak, getStaleStreakEndDate } from '@/lib/streaks';

const MIN_TILE_WIDTH = 84;

function FigureTile(figure) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card className="grow p-3" style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}>
      <Figure {...figure} />
    </Card>
  );
}

/** The current streak comes from `nightOutcomes`, the whole history, since it ignores the range. */
export function FigureTiles({ summary, nightOutcomes }) {
  const { formatDate } = useDateFormats();
  const staleEndDate = getStaleStreakEndDate(nightOutcomes, useNow());
  const dryStreak = getCurrentDryStreak(nightOutcomes);
  const endCaption =
    staleEndDate && dryStreak > 0 ? `, up to ${formatDate(staleEndDate, 'dayMonthShort')}` : '';

  return (
    <View className="flex-row flex-wrap gap-3">
      <FigureTile value={dryStreak} label={`Current dry streak${endCaption}`} />
      <FigureTile value={summary.longestDryStreak} label="Longest dry streak" />
      <FigureTile
        value={formatWeeklyRate(summary.wetEpisodesPerWeek)}
        label="Wet episodes a week"
      />
    </View>
  );
}
