import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { ADHERENCE_NIGHT_COUNT } from '@/hooks/useMedications';
import { describeUnansweredNights } from '@/lib/medications/adherence';
import { formatCount } from '@/lib/text';

/**
 * @param {object} props
 * @param {import('@/lib/medications/adherence').Adherence} [props.adherence]
 * @param {boolean} props.isTruncated Whether the medication started before the counted nights.
 */
export function AdherenceSummary({ adherence, status, isTruncated }) {
  const rangeSuffix = isTruncated ? ` in the last ${ADHERENCE_NIGHT_COUNT} days` : '';

  if (!adherence?.nightCount) {
    if (status !== 'active') return null;
    return <Text variant="caption">No recorded nights{rangeSuffix || ' yet'}</Text>;
  }

  const { takenCount, nightCount, unansweredCount, percent } = adherence;
  return (
    <View className="gap-2">
      <ProgressBar
        fraction={takenCount / nightCount}
        color={status === 'stopped' ? 'mutedForeground' : 'medication'}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text variant="caption">
            Taken on {takenCount} of {formatCount(nightCount, 'recorded night')}
            {rangeSuffix}
          </Text>
          {unansweredCount > 0 && (
            <Text variant="caption">{describeUnansweredNights(unansweredCount)}</Text>
          )}
        </View>
        <Text variant="caption" className="font-heading text-foreground">
          {percent}%
        </Text>
      </View>
    </View>
  );
}
