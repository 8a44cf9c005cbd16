import { View } from 'react-native';
import { IconChip } from './IconChip';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Steps replace each other within one sheet, so a screen reader is told of each new title. */
export function StepHeading({ icon, tone, title, message }) {
  useAnnouncement(title);

  return (
    <View className="items-center gap-1 px-2 pb-2 pt-1">
      <View className="pb-2">
        <IconChip icon={icon} tone={tone} isLarge />
      </View>
      <Text role="heading" variant="figure" maxFontSizeMultiplier={1.4} className="text-center">
        {title}
      </Text>
      <Text variant="secondary" className="max-w-full text-center">
        {message}
      </Text>
    </View>
  );
}
