import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** A number above its label, which a screen reader speaks as one item. */
export function Figure({ value, label }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="figure">{value}</Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}
