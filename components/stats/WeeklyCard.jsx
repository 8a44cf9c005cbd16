import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { WeeklyBarChart } from '@/components/charts/WeeklyBarChart';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useDateFormats } from '@/context/LocaleContext';
import { joinCaption } from '@/lib/text';

const TITLE = 'Dry nights per week';
const AXIS_LABEL_WIDTHS = { dayMonthShort: 46, dateShort: 74 };

function listCounts({ dryCount, wetCount, unrecordedCount }) {
  const counts = [`${dryCount} dry`, `${wetCount} wet`];
  return unrecordedCount > 0 ? [...counts, `${unrecordedCount} not recorded`] : counts;
}

/** A bar can be narrower than a thumb, so two full-size buttons also step through the weeks. */
export function WeeklyCard({ bars, dateStyle }) {
  const { formatDate, formatRange } = useDateFormats();
  const lastIndex = bars.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const selectedBar = bars[selectedIndex];

  const describeBar = (bar) => [formatRange(bar, dateStyle), ...listCounts(bar)].join(', ');

  function shiftSelection(weekCount) {
    setSelectedIndex(selectedIndex + weekCount);
    AccessibilityInfo.announceForAccessibility(describeBar(bars[selectedIndex + weekCount]));
  }

  return (
    <Card>
      <Text role="heading" variant="subheading">
        {TITLE}
      </Text>
      <WeeklyBarChart
        label={TITLE}
        bars={bars}
        describeBar={describeBar}
        axisLabel={{
          width: AXIS_LABEL_WIDTHS[dateStyle],
          format: (plainDate) => formatDate(plainDate, dateStyle),
        }}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <View className="flex-row items-center rounded-2xl bg-background py-1.5">
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          disabled={selectedIndex === 0}
          onPress={() => shiftSelection(-1)}
        />
        <View className="flex-1">
          <Text variant="label" className="text-center text-[15px]">
            {formatRange(selectedBar, dateStyle)}
          </Text>
          <Text variant="caption" className="text-center">
            {joinCaption(listCounts(selectedBar))}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label="Next week"
          disabled={selectedIndex === lastIndex}
          onPress={() => shiftSelection(1)}
        />
      </View>
    </Card>
  );
}
