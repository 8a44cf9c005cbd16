import { View } from 'react-native';
import { Card } from './Card';
import { IconChip } from './IconChip';
import { Text } from './Text';

/** An empty or error state, headed by `illustration` or `icon`. `children` offer the next step. */
export function StateMessage({ icon, tone, illustration, title, message, children }) {
  return (
    <Card className="gap-4 px-5 py-7">
      <View className="items-center gap-2">
        <View className="pb-2">{illustration ?? <IconChip icon={icon} tone={tone} isLarge />}</View>
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text variant="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
