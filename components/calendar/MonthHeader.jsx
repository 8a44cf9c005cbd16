import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useDateFormats, useLocale } from '@/context/LocaleContext';
import { getWeekRange, listPlainDates } from '@/lib/dates/plainDates';

export function MonthHeader({ firstDate, navigation }) {
  const { formatDate } = useDateFormats();
  const { firstWeekday } = useLocale();

  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          disabled={!navigation.hasPreviousMonth}
          onPress={navigation.showPreviousMonth}
        />
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={1.5}
          className="flex-1 text-center"
        >
          {formatDate(firstDate, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={!navigation.hasNextMonth}
          onPress={navigation.showNextMonth}
        />
      </View>
      <View aria-hidden className="flex-row">
        {listPlainDates(getWeekRange(firstDate, firstWeekday)).map((plainDate) => (
          <Text
            key={plainDate}
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {formatDate(plainDate, 'weekdayShort')}
          </Text>
        ))}
      </View>
    </View>
  );
}
