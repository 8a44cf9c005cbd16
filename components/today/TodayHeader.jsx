import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { openMoreScreen } from '@/components/ui/moreShortcuts';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/ClockContext';
import { useDateFormats } from '@/context/LocaleContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { formatPlainDate } from '@/lib/dates/plainDates';
import { MORNING_START_HOUR } from '@/lib/nightDates';

function getGreeting(now) {
  const hour = now.getHours();
  if (hour < MORNING_START_HOUR) return 'Hello';
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function TodayHeader() {
  const now = useNow();
  const { formatDate } = useDateFormats();
  const { nickname, completedBy } = useActiveProfile();

  return (
    <View>
      <View className="flex-row items-end gap-2">
        <Text variant="label" maxFontSizeMultiplier={1.4} className="flex-1 text-[15px]">
          {formatDate(formatPlainDate(now), 'weekdayDayMonth')}
        </Text>
        <IconButton
          icon={Settings}
          label="Settings"
          className="-mr-1 -mt-3 bg-overlay-button"
          onPress={() => openMoreScreen('/more/settings', 'today')}
        />
      </View>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {completedBy === 'self' ? `${getGreeting(now)}, ${nickname}` : getGreeting(now)}
      </Text>
    </View>
  );
}
