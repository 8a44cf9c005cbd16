import { View } from 'react-native';
import { DiaryOwnerLabel } from './DiaryOwnerLabel';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A centred title beside a Back or Close button. `children` go below the title. */
export function HeaderBar({
  title,
  buttonIcon,
  buttonLabel,
  onButtonPress,
  showsDiaryOwner,
  children,
}) {
  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <IconButton
        icon={buttonIcon}
        label={buttonLabel}
        onPress={onButtonPress}
        className="bg-card"
      />
      <View className="flex-1 items-center">
        {showsDiaryOwner && <DiaryOwnerLabel className="text-center" />}
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4} className="text-center">
          {title}
        </Text>
        {children}
      </View>
      <View className="w-11" />
    </View>
  );
}
