import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { openCheckIn } from '@/components/check-in/openCheckIn';
import { Icon } from '@/components/ui/Icon';
import { NIGHT_STATE_STYLES } from '@/components/ui/nightStateStyles';
import { Text } from '@/components/ui/Text';
import { useDateFormats } from '@/context/LocaleContext';
import { useThemeColors } from '@/hooks/useThemeColors';

function describeDose({ medicationNameSnapshot, taken }) {
  return `${medicationNameSnapshot} ${taken ? 'taken' : 'not taken'}`;
}

/** The `dayComponent` of react-native-calendars; `marking` is a night of `buildCalendarMonth`. */
export function CalendarDay({ date, marking: { nightDate, state, doses } }) {
  const colors = useThemeColors();
  const { formatNight } = useDateFormats();
  const { label, className, icon, color } = NIGHT_STATE_STYLES[state];
  const isUnavailable = state === 'unavailable';

  return (
    <Pressable
      role="button"
      aria-label={[formatNight(nightDate), label, ...doses.map(describeDose)].join(', ')}
      disabled={isUnavailable}
      onPress={() => openCheckIn(nightDate)}
      className={twMerge('w-full px-0.5 active:opacity-60', isUnavailable && 'opacity-50')}
    >
      <View
        className={twMerge('min-h-[50px] items-center justify-center rounded-[14px]', className)}
      >
        <Text variant="subheading" maxFontSizeMultiplier={1.4} style={{ color: colors[color] }}>
          {date.day}
        </Text>
        <View className="h-4">{icon && <Icon as={icon} color={color} size={15} />}</View>
      </View>
      <View className="h-[15px] items-center pt-0.5">
        {doses.some(({ taken }) => taken) && (
          <View className="size-[7px] rounded-full bg-medication" />
        )}
      </View>
    </Pressable>
  );
}
