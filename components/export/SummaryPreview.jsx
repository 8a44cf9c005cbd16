import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/text';

const MIN_FIGURE_WIDTH = 120;

export function SummaryPreview({ report, format }) {
  const { title, rangeLabel, patientCaption, recordedCount, figures, reduction } = report;
  const { fontScale } = useWindowDimensions();
  const isPdf = format === 'pdf';

  return (
    <Card>
      <View className="gap-0.5 border-b-2 border-primary pb-3">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="label">{rangeLabel}</Text>
        <Text variant="caption">
          {isPdf
            ? patientCaption
            : `${formatCount(recordedCount, 'row')}, one for each recorded night`}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {figures.map(({ value, label }) => (
          <View
            key={label}
            accessible
            className="grow basis-2/5 rounded-2xl border border-border p-3"
            style={{ minWidth: MIN_FIGURE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
          >
            <Text variant="heading">{value}</Text>
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </View>
      {isPdf && reduction && (
        <View accessible className="rounded-2xl bg-primary-soft p-3">
          <Text variant="label" className="text-[15px]">
            {reduction.headline}
          </Text>
          <Text variant="caption">{reduction.detail}</Text>
        </View>
      )}
    </Card>
  );
}
