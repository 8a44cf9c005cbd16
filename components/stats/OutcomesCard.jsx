import { useWindowDimensions, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { DryRing } from '@/components/charts/DryRing';
import { Card } from '@/components/ui/Card';
import { NIGHT_STATE_STYLES } from '@/components/ui/nightStateStyles';
import { Text } from '@/components/ui/Text';
import { LEGEND_LABELS } from '@/constants/nightLabels';
import { useDateFormats } from '@/context/LocaleContext';

const MIN_LEGEND_WIDTH = 160;

function CountRow({ state, count }) {
  const label = LEGEND_LABELS[state];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${count}`}
      className="flex-row items-center gap-2"
    >
      <View className={twMerge('size-3 rounded', NIGHT_STATE_STYLES[state].className)} />
      <Text className="flex-1">{label}</Text>
      <Text variant="subheading">{count}</Text>
    </View>
  );
}

export function OutcomesCard({ summary, dateStyle }) {
  const { formatRange } = useDateFormats();
  const { fontScale } = useWindowDimensions();

  return (
    <Card className="flex-row flex-wrap items-center justify-center gap-x-5">
      <DryRing percent={summary.dryPercent} />
      <View className="shrink grow gap-1.5" style={{ flexBasis: MIN_LEGEND_WIDTH * fontScale }}>
        <Text variant="caption">{formatRange(summary.range, dateStyle)}</Text>
        <CountRow state="dry" count={summary.dryCount} />
        <CountRow state="wet" count={summary.wetCount} />
        <CountRow state="unrecorded" count={summary.unrecordedCount} />
        {summary.preTreatmentCount > 0 && (
          <Text variant="caption" className="-mt-1 pl-5">
            {summary.preTreatmentCount} of them before treatment started
          </Text>
        )}
      </View>
    </Card>
  );
}
