import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useAnimatedValue } from './useAnimatedValue';

/**
 * Decorative: the figure that it shows must also be on screen as text.
 *
 * @param {{ fraction: number, color: string }} props `fraction` is 0 to 1; `color` is a token name.
 */
export function ProgressBar({ fraction, color }) {
  const colors = useThemeColors();
  const animatedFraction = useAnimatedValue(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));

  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-muted">
      <Animated.View
        style={[{ height: '100%', borderRadius: 4, backgroundColor: colors[color] }, widthStyle]}
      />
    </View>
  );
}
