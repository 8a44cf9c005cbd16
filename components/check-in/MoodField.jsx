import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Field } from '@/components/form/Field';
import { MOOD_LABELS } from '@/constants/nightLabels';
import { useThemeColors } from '@/hooks/useThemeColors';

/** Indexed by `mood - 1`. */
const MOUTH_PATHS = [
  'M17 36q9 -11 18 0',
  'M18 35q8 -5 16 0',
  'M18 33h16',
  'M17 31q9 9 18 0',
  'M16 29h20a10 10 0 0 1 -20 0z',
];

function MoodFace({ mouthPath, isSelected }) {
  const colors = useThemeColors();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 52 52">
      <Circle cx={26} cy={26} r={26} fill={isSelected ? colors.accent : colors.muted} />
      <Path
        d={`M19 19v3M33 19v3${mouthPath}`}
        fill="none"
        stroke={isSelected ? colors.accentForeground : colors.mutedForeground}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function MoodField({ control, label }) {
  const { field } = useController({ control, name: 'mood' });

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row justify-between gap-1 pt-1">
        {MOOD_LABELS.map((moodLabel, index) => {
          const mood = index + 1;
          const isSelected = field.value === mood;
          return (
            <Pressable
              key={mood}
              role="radio"
              aria-label={moodLabel}
              aria-checked={isSelected}
              onPress={() => field.onChange(isSelected ? null : mood)}
              className="size-[52px] shrink active:opacity-60"
            >
              <MoodFace mouthPath={MOUTH_PATHS[index]} isSelected={isSelected} />
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
