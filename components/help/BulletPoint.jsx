import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function BulletPoint({ text }) {
  return (
    <View className="flex-row gap-2 pl-1">
      <Text aria-hidden variant="secondary">
        •
      </Text>
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
