import { View } from 'react-native';
import { NIGHT_STATE_STYLES } from '@/components/ui/nightStateStyles';
import { Text } from '@/components/ui/Text';
import { useDateFormats } from '@/context/LocaleContext';
import { useThemeColors } from '@/hooks/useThemeColors';
import { CALENDAR_LEGEND, formatCellSymbols } from '@/lib/report/reportCalendar';
import { PagedCard } from './PagedCard';

const MAX_CELL_FONT_SCALE = 1.3;

function NightCell({ cell }) {
  const colors = useThemeColors();
  const { formatNight } = useDateFormats();
  const { label, className, color } = NIGHT_STATE_STYLES[cell.state];
  const doseLabel = cell.isDoseTaken ? ', medication taken' : '';
  const textProps = {
    variant: 'caption',
    maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
    style: { color: colors[color] },
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatNight(cell.nightDate)}, ${label}${doseLabel}`}
      className={`flex-1 items-center rounded-xl py-0.5 ${className}`}
    >
      <Text {...textProps}>{cell.dayOfMonth}</Text>
      <Text {...textProps} className="font-heading">
        {formatCellSymbols(cell)}
      </Text>
    </View>
  );
}

export function CalendarPreview({ calendar: { months, weekdayLabels } }) {
  return (
    <PagedCard
      pageName="month"
      pageCount={months.length}
      initialIndex={months.length - 1}
      getTitle={(monthIndex) => months[monthIndex].title}
    >
      {(monthIndex) => (
        <View className="gap-1">
          <View aria-hidden className="flex-row gap-1">
            {weekdayLabels.map((label, dayIndex) => (
              <Text
                key={dayIndex}
                variant="caption"
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                className="flex-1 text-center"
              >
                {label}
              </Text>
            ))}
          </View>
          {months[monthIndex].weeks.map((week, weekIndex) => (
            <View key={weekIndex} className="flex-row gap-1">
              {week.map((cell, dayIndex) =>
                cell ? (
                  <NightCell key={dayIndex} cell={cell} />
                ) : (
                  <View key={dayIndex} className="flex-1" />
                ),
              )}
            </View>
          ))}
          <Text variant="caption" className="pt-2">
            {CALENDAR_LEGEND}
          </Text>
        </View>
      )}
    </PagedCard>
  );
}
