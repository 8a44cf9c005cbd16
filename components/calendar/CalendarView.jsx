import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { TabScreen } from '@/components/ui/TabScreen';
import { useNow } from '@/context/ClockContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useDiaryRange } from '@/hooks/useDiaryRange';
import { getMonth, getMonthRange } from '@/lib/dates/months';
import { buildCalendarMonth } from '@/lib/figures/calendarMonth';
import { CalendarLegend } from './CalendarLegend';
import { MissingNightsRow } from './MissingNightsRow';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthTotals } from './MonthTotals';
import { useMonthNavigation } from './useMonthNavigation';

function MonthContent({ range, nightRecords, medications, navigation }) {
  const now = useNow();
  const { treatmentStart } = useActiveProfile();
  const month = getMonth(range.from);
  const { nights, stats, missingDates } = buildCalendarMonth({
    month,
    nightRecords,
    treatmentStart,
    now,
  });
  const hasMedication = medications.length > 0 || nights.some(({ doses }) => doses.length > 0);

  return (
    <>
      <Card className="gap-1 overflow-hidden px-2 pt-2">
        <MonthHeader firstDate={range.from} navigation={navigation} />
        <MonthGrid key={month} nights={nights} navigation={navigation} />
        <CalendarLegend hasMedication={hasMedication} />
      </Card>
      <MonthTotals
        firstDate={range.from}
        isCurrentMonth={month === navigation.currentMonth}
        stats={stats}
      />
      {missingDates.length > 0 && <MissingNightsRow missingDates={missingDates} />}
    </>
  );
}

export function CalendarView() {
  const navigation = useMonthNavigation();
  const monthQuery = useDiaryRange(getMonthRange(navigation.month));

  return (
    <TabScreen
      title="Calendar"
      action={
        navigation.hasNextMonth && (
          <Button
            label="This month"
            variant="soft"
            className="-my-1 min-h-11 rounded-full"
            onPress={navigation.showCurrentMonth}
          />
        )
      }
    >
      <QueryState queries={[monthQuery]}>
        {(monthData) => <MonthContent {...monthData} navigation={navigation} />}
      </QueryState>
    </TabScreen>
  );
}
