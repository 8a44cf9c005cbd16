import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

function Cells({ texts, className }) {
  return (
    <View className="flex-row gap-3">
      {texts.map((text, index) => (
        <Text
          key={index}
          variant="caption"
          maxFontSizeMultiplier={1.7}
          className={`flex-1 ${className}`}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

export function SignsPreview({ signs: { columnTitles, rows } }) {
  return (
    <Card className="gap-2">
      <Text role="heading" variant="subheading">
        Signs of progress
      </Text>
      <Cells texts={columnTitles} className="font-label text-primary" />
      {rows.map(({ label, cells }) => (
        <View
          key={label}
          accessible
          aria-label={[
            label,
            ...cells.map((cell, index) => `${columnTitles[index]}: ${cell}`),
          ].join('. ')}
          className="gap-0.5 border-t border-border pt-2"
        >
          <Text variant="caption">{label}</Text>
          <Cells texts={cells} className="font-label text-[14px] text-foreground" />
        </View>
      ))}
    </Card>
  );
}
