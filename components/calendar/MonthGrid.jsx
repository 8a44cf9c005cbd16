import { useEffect } from 'react';
import { Calendar } from 'react-native-calendars';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useLocale } from '@/context/LocaleContext';
import { CalendarDay } from './CalendarDay';

const SLIDE_DISTANCE = 40;

// The library reads its theme once, so the theme holds no colour that could go out of date.
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CONTAINER_STYLE = { paddingLeft: 0, paddingRight: 0 };

// MonthHeader replaces the library's header, whose text is English only and does not scale. A
// `customHeader` would turn swiping off, since the library sends swipes to its own header's arrows.
const HEADER_STYLE = { display: 'none' };

/** Shows one month for as long as it is mounted: key it by the month. */
export function MonthGrid({ nights, navigation }) {
  const { firstWeekday } = useLocale();
  const offset = useSharedValue(navigation.direction * SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: 180 }));
  }, [offset]);

  return (
    <Animated.View style={slideStyle}>
      <Calendar
        current={nights[0].nightDate}
        firstDay={firstWeekday}
        markedDates={Object.fromEntries(nights.map((night) => [night.nightDate, night]))}
        dayComponent={CalendarDay}
        hideExtraDays
        hideArrows
        hideDayNames
        enableSwipeMonths
        onPressArrowLeft={navigation.showPreviousMonth}
        onPressArrowRight={navigation.showNextMonth}
        theme={THEME}
        style={CONTAINER_STYLE}
        headerStyle={HEADER_STYLE}
      />
    </Animated.View>
  );
}
