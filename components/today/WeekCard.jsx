import Plus from 'lucide-react-native/icons/plus';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { openCheckIn } from '@/components/check-in/openCheckIn';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { NIGHT_STATE_STYLES } from '@/components/ui/nightStateStyles';
import { Text } from '@/components/ui/Text';
import { useDateFormats } from '@/context/LocaleContext';
import { formatCount } from '@/lib/text';

function WeekNight({ nightDate, state }) {
  const { formatDate, formatNight } = useDateFormats();
  const { label, className, icon, color } = NIGHT_STATE_STYLES[state];
  const isUnavailable = state === 'unavailable';

  return (
    <Pressable
      role="button"
      aria-label={`${formatNight(nightDate)}, ${label}`}
      disabled={isUnavailable}
      onPress={() => openCheckIn(nightDate)}
      className="flex-1 gap-1 px-[3px] active:opacity-60"
    >
      <View
        className={twMerge(
          'h-10 items-center justify-center rounded-[14px]',
          className,
          isUnavailable && 'border border-border',
        )}
      >
        {!isUnavailable && <Icon as={icon ?? Plus} color={color} />}
      </View>
      <Text variant="caption" className="text-center">
        {formatDate(nightDate, 'weekdayNarrow')}
      </Text>
    </Pressable>
  );
}

export function WeekCard({ week }) {
  return (
    <Card className="pb-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="subheading">
          This week
        </Text>
        <Text variant="caption" className="font-label text-[15px]">
          {formatCount(week.dryCount, 'dry night')}
        </Text>
      </View>
      <View className="-mx-[3px] flex-row">
        {week.nights.map((night) => (
          <WeekNight key={night.nightDate} {...night} />
        ))}
      </View>
    </Card>
  );
}
