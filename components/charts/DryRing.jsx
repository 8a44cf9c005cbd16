import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useAnimatedValue } from '@/components/ui/useAnimatedValue';
import { useThemeColors } from '@/hooks/useThemeColors';
import { getRingGeometry } from '@/lib/figures/chartGeometry';

const BASE_SIZE = 116;
const STROKE_WIDTH = 13;
const MAX_SCALE = 1.5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function DryRing({ percent }) {
  const colors = useThemeColors();
  const size = BASE_SIZE * Math.min(useWindowDimensions().fontScale, MAX_SCALE);
  const { center, radius, circumference, arcLength } = getRingGeometry({
    size,
    strokeWidth: STROKE_WIDTH,
    percent,
  });
  const animatedLength = useAnimatedValue(arcLength);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference - animatedLength.get(),
  }));
  const circle = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View accessible role="img" aria-label={`${percent}% dry`}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.wet} />
        {percent > 0 && (
          <AnimatedCircle
            {...circle}
            stroke={colors.dry}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="title" maxFontSizeMultiplier={MAX_SCALE}>
          {percent}%
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_SCALE} className="-mt-1">
          dry
        </Text>
      </View>
    </View>
  );
}
