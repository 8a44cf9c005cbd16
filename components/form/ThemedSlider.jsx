import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import { useThemeColors } from '@/hooks/useThemeColors';

/** Hidden from screen readers, which use the buttons that accompany every slider. */
export function ThemedSlider(props) {
  const colors = useThemeColors();

  return (
    <View aria-hidden className="grow">
      <Slider
        minimumValue={0}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={{ height: 44 }}
        {...props}
      />
    </View>
  );
}
