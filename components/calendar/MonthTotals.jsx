import { useWindowDimensions, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Figure } from '@/components/charts/Figure';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useDateFormats } from '@/context/LocaleContext';
import { pluralize } from '@/lib/text';

const MIN_PAIR_WIDTH = 155;

/** The figures wrap in pairs, so that a narrow screen shows two rows of two. */
function FigurePair({ figures }) {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  return (
    <View
      className={twMerge('shrink grow flex-row', hasLargeText && 'gap-3')}
      style={{ flexBasis: MIN_PAIR_WIDTH * fontScale }}
    >
      {figures.map((figure) => (
        <View key={figure.label} className="flex-1">
          <Figure {...figure} />
        </View>
      ))}
    </View>
  );
}

export function MonthTotals({ firstDate, isCurrentMonth, stats }) {
  const { formatDate } = useDateFormats();
  const { nightCount, recordedCount, dryPercent, dryCount, wetCount, unrecordedCount } = stats;

  return (
    <Card className="gap-2">
      <Text role="heading" variant="subheading">
        {formatDate(firstDate, 'month')} {isCurrentMonth ? 'so far' : 'in total'}
      </Text>
      {recordedCount > 0 ? (
        <View className="flex-row flex-wrap gap-y-2">
          <FigurePair
            figures={[
              { value: `${dryPercent}%`, label: 'dry' },
              { value: dryCount, label: pluralize(dryCount, 'dry night') },
            ]}
          />
          <FigurePair
            figures={[
              { value: wetCount, label: pluralize(wetCount, 'wet night') },
              { value: unrecordedCount, label: 'not recorded' },
            ]}
          />
        </View>
      ) : (
        <Text variant="secondary">
          {nightCount > 0
            ? 'None recorded. Tap a grey night to add it.'
            : 'Nothing to count yet. Check in tomorrow morning.'}
        </Text>
      )}
    </Card>
  );
}
