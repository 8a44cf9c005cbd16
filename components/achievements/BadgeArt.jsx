import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import Mountain from 'lucide-react-native/icons/mountain';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Rocket from 'lucide-react-native/icons/rocket';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Telescope from 'lucide-react-native/icons/telescope';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { BADGE_COLORS, BADGE_GLYPH_COLOR } from '@/constants/badgeColors';
import { useThemeColors } from '@/hooks/useThemeColors';

const ART_BY_CODE = {
  'checkins-1': { Glyph: Sprout, color: BADGE_COLORS.indigo },
  'checkins-7': { Glyph: Star, color: BADGE_COLORS.blue },
  'checkins-30': { Glyph: Telescope, color: BADGE_COLORS.magenta },
  'checkins-100': { Glyph: Rocket, color: BADGE_COLORS.violet },
  'check-in-streak-7': { Glyph: Flame, color: BADGE_COLORS.orange },
  'check-in-streak-28': { Glyph: Mountain, color: BADGE_COLORS.teal },
  'dry-streak-3': { Glyph: Sunrise, color: BADGE_COLORS.green },
  'dry-streak-7': { Glyph: Rainbow, color: BADGE_COLORS.blue },
  'dry-streak-14': { Glyph: Trophy, color: BADGE_COLORS.teal },
  'dry-streak-28': { Glyph: Crown, color: BADGE_COLORS.gold },
};

export function BadgeArt({ code, size, isLocked = false }) {
  const colors = useThemeColors();
  const { Glyph, color } = ART_BY_CODE[code];
  const fill = isLocked ? colors.muted : color;
  const glyphColor = isLocked ? colors.mutedForeground : BADGE_GLYPH_COLOR;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Path
          d="M36 5l27 15.5v31L36 67 9 51.5v-31z"
          fill={fill}
          stroke={fill}
          strokeWidth={8}
          strokeLinejoin="round"
        />
        <Circle
          cx={36}
          cy={36}
          r={23}
          fill={glyphColor}
          fillOpacity={isLocked ? 0 : 0.18}
          stroke={glyphColor}
          strokeOpacity={isLocked ? 0.15 : 0.5}
          strokeWidth={1.5}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Glyph color={glyphColor} size={size * 0.4} />
      </View>
    </View>
  );
}
