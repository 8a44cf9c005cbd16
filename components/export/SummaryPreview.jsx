import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/text';

export function SummaryPreview({ report, format }) {
  const { title, rangeLabel, patientCaption, recordedCount, figures, reduction } = report;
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
          >
            <Text variant="heading" maxFontSizeMultiplier={1.4}>
              {value}
            </Text>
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
