import { View } from 'react-native';
import { Text } from './Text';

export function Section({ title, children }) {
  return (
    <View className="gap-2.5 pt-1">
      <Text role="heading" variant="label" className="px-1 text-muted-foreground">
        {title}
      </Text>
      {children}
    </View>
  );
}
