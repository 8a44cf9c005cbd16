import { View } from 'react-native';
import { Figure } from '@/components/charts/Figure';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useDateFormats } from '@/context/LocaleContext';
import { pluralize } from '@/lib/text';

export function MonthTotals({ firstDate, isCurrentMonth, stats }) {
  const { formatDate } = useDateFormats();
  const { nightCount, recordedCount, dryPercent, dryCount, wetCount, unrecordedCount } = stats;

  return (
    <Card className="gap-2">
      <Text role="heading" variant="subheading">
        {formatDate(firstDate, 'month')} {isCurrentMonth ? 'so far' : 'in total'}
      </Text>
      {recordedCount > 0 ? (
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
          <Figure value={`${dryPercent}%`} label="dry" />
          <Figure value={dryCount} label={pluralize(dryCount, 'dry night')} />
          <Figure value={wetCount} label={pluralize(wetCount, 'wet night')} />
          <Figure value={unrecordedCount} label="not recorded" />
        </View>
      ) : (
        <Text variant="secondary">
          {nightCount > 0
            ? 'No nights recorded. Tap a grey night to fill it in.'
            : 'Nothing to count yet. Check in tomorrow morning.'}
        </Text>
      )}
    </Card>
  );
}
