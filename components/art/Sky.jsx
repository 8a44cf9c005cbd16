import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useColorSchemeName, useThemeColors } from '@/hooks/useThemeColors';

const STARS = [
  [24, 198, 1.2],
  [62, 208, 1.6],
  [120, 92, 1.5],
  [172, 200, 1],
  [214, 106, 1],
  [236, 208, 1],
  [270, 88, 1.6],
  [318, 108, 1],
  [354, 188, 1.5],
];

function Sun({ colors }) {
  return (
    <G>
      <Circle cx={296} cy={226} r={60} fill={colors.card} opacity={0.25} />
      <Circle cx={296} cy={226} r={46} fill={colors.card} opacity={0.4} />
      <Circle cx={296} cy={226} r={32} fill={colors.accent} />
    </G>
  );
}

function MoonAndStars({ colors }) {
  return (
    <G>
      {STARS.map(([cx, cy, r]) => (
        <Circle key={cx} cx={cx} cy={cy} r={r} fill={colors.foreground} opacity={0.6} />
      ))}
      <Path d="M306 192a20 20 0 1 0 19 29a16.5 16.5 0 0 1 -19 -29z" fill={colors.accent} />
    </G>
  );
}

/** Fills its parent with the sky and hills, anchored at the bottom so that a taller parent adds sky. */
export function Sky() {
  const colors = useThemeColors();
  const gradientId = useId();
  const isDark = useColorSchemeName() === 'dark';

  return (
    <View aria-hidden className="absolute inset-0 justify-end overflow-hidden bg-sky-top">
      <View className="aspect-[390/310] w-full">
        <Svg width="100%" height="100%" viewBox="0 0 390 310" preserveAspectRatio="xMidYMax slice">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0.36" stopColor={colors.skyTop} />
              <Stop offset="0.78" stopColor={colors.skyBottom} />
            </LinearGradient>
          </Defs>
          <Rect width={390} height={310} fill={`url(#${gradientId})`} />
          {isDark ? <MoonAndStars colors={colors} /> : <Sun colors={colors} />}
          <Path d="M0 226C50 204 110 206 170 224S310 250 390 220V310H0z" fill={colors.hillFar} />
          <Path d="M0 260C70 238 130 254 200 246S330 236 390 250V310H0z" fill={colors.hillNear} />
        </Svg>
      </View>
    </View>
  );
}
