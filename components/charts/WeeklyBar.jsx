import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { twMerge } from 'tailwind-merge';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/hooks/useThemeColors';
import { listBarLayers } from '@/lib/figures/chartGeometry';

export const PLOT_HEIGHT = 126;
const CORNER_RADIUS = 6;

/**
 * @param {object} props
 * @param {import('@/lib/figures/weeklyBars').WeeklyBar} props.bar
 * @param {import('react-native-reanimated').SharedValue<number>} props.growth From 0 to 1.
 */
export function WeeklyBar({ bar, label, width, growth, isSelected, onPress }) {
  const colors = useThemeColors();
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growth.get() }] }));

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="items-center gap-1 active:opacity-60"
    >
      <Animated.View style={[{ transformOrigin: 'bottom' }, growthStyle]}>
        <Svg width={width} height={PLOT_HEIGHT}>
          {listBarLayers(bar, PLOT_HEIGHT).map(({ state, y, height }) => (
            <Rect
              key={state}
              y={y}
              width={width}
              height={height}
              rx={CORNER_RADIUS}
              fill={colors[state]}
            />
          ))}
        </Svg>
        {bar.dryCount > 0 && (
          <Text
            variant="subheading"
            allowFontScaling={false}
            className="absolute inset-x-0 bottom-px text-center text-xs text-dry-foreground"
          >
            {bar.dryCount}
          </Text>
        )}
      </Animated.View>
      <View className={twMerge('h-1 rounded-full', isSelected && 'bg-primary')} style={{ width }} />
    </Pressable>
  );
}
