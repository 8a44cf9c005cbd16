import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/IconChip';
import { Text } from '@/components/ui/Text';

export function TopicCard({ icon, tone, title, paragraphs }) {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconChip icon={icon} tone={tone} />
        <Text role="heading" variant="subheading" className="flex-1">
          {title}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="secondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
