import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useAnimatedValue } from '@/components/ui/useAnimatedValue';
import { DAYS_PER_WEEK } from '@/lib/dates/plainDates';
import { getAxisLabelOffset, getBarLayout, hasAxisLabel } from '@/lib/figures/chartGeometry';
import { PLOT_HEIGHT, WeeklyBar } from './WeeklyBar';

// The 14 weeks that 90 days can touch fit a 390 pt screen.
const MIN_SLOT_WIDTH = 21;
const AXIS_LINE_HEIGHT = 15;
const INITIAL_BAR_COUNT = 18;
// Leaves room for a label at either end, which is moved inward.
const LABEL_SPACING_RATIO = 1.4;

function AxisText({ children }) {
  return (
    <Text aria-hidden variant="caption" allowFontScaling={false} className="font-label text-xs">
      {children}
    </Text>
  );
}

/**
 * A virtualised, stacked bar chart. The list is inverted, so that it opens on the latest week
 * without rendering the earlier ones.
 *
 * @param {object} props
 * @param {import('@/lib/figures/weeklyBars').WeeklyBar[]} props.bars Oldest first.
 * @param {(bar: object) => string} props.describeBar The text alternative of a bar.
 * @param {{ width: number, format: (plainDate: string) => string }} props.axisLabel
 */
export function WeeklyBarChart({ label, bars, describeBar, axisLabel, selectedIndex, onSelect }) {
  const listRef = useRef(null);
  const [width, setWidth] = useState(0);
  const growth = useAnimatedValue(1);
  const barCount = bars.length;
  const { slotWidth, barWidth } = getBarLayout({ barCount, width, minSlotWidth: MIN_SLOT_WIDTH });
  const labelLayout = { barCount, slotWidth, labelWidth: axisLabel.width };
  const labelSpacing = { ...labelLayout, labelWidth: axisLabel.width * LABEL_SPACING_RATIO };
  const reverseIndex = (index) => barCount - 1 - index;
  const selectedListIndex = reverseIndex(selectedIndex);

  useEffect(() => {
    if (width === 0) return;
    const centeringOffset = (selectedListIndex + 0.5) * slotWidth - width / 2;
    listRef.current.scrollToOffset({ offset: Math.max(0, centeringOffset) });
  }, [selectedListIndex, slotWidth, width]);

  function renderBar({ item: bar, index: listIndex }) {
    const index = reverseIndex(listIndex);
    return (
      <View className="pb-5" style={{ width: slotWidth }}>
        <WeeklyBar
          bar={bar}
          label={describeBar(bar)}
          width={barWidth}
          growth={growth}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
        {hasAxisLabel(index, labelSpacing) && (
          <View
            className="absolute bottom-0 items-center"
            style={{ width: axisLabel.width, left: getAxisLabelOffset(index, labelLayout) }}
          >
            <AxisText>{axisLabel.format(bar.from)}</AxisText>
          </View>
        )}
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-1.5">
      <View className="-mt-2 justify-between" style={{ height: PLOT_HEIGHT + AXIS_LINE_HEIGHT }}>
        <AxisText>{DAYS_PER_WEEK}</AxisText>
        <AxisText>0</AxisText>
      </View>
      <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View
          className="absolute inset-x-0 border-y border-border"
          style={{ height: PLOT_HEIGHT }}
        />
        <FlatList
          ref={listRef}
          horizontal
          inverted
          data={[...bars].reverse()}
          renderItem={renderBar}
          keyExtractor={(bar) => bar.from}
          getItemLayout={(_, index) => ({ length: slotWidth, offset: slotWidth * index, index })}
          initialNumToRender={INITIAL_BAR_COUNT}
          windowSize={5}
          showsHorizontalScrollIndicator={false}
        />
      </View>
    </View>
  );
}
