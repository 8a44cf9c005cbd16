import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useNow } from '@/context/ClockContext';
import { useDateFormats } from '@/context/LocaleContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { getMonth, getMonthRange, shiftMonth } from '@/lib/dates/months';
import { getEarlierDate, getLaterDate } from '@/lib/dates/plainDates';
import { getTonightDate } from '@/lib/nightDates';

/** The selected month, between the treatment's first month and the current one. */
export function useMonthNavigation() {
  const { formatDate } = useDateFormats();
  const firstMonth = getMonth(useActiveProfile().treatmentStart);
  const currentMonth = getMonth(getTonightDate(useNow()));
  // A `month` of null follows the clock. `direction` is that of the latest change: -1, 0 or 1.
  const [selection, setSelection] = useState({ month: null, direction: 0 });

  const clampMonth = (month) => getEarlierDate(getLaterDate(month, firstMonth), currentMonth);
  const month = clampMonth(selection.month ?? currentMonth);

  function selectMonth(nextMonth) {
    if (nextMonth === month) return;
    setSelection({
      month: nextMonth === currentMonth ? null : nextMonth,
      direction: nextMonth > month ? 1 : -1,
    });
    const title = formatDate(getMonthRange(nextMonth).from, 'monthYear');
    AccessibilityInfo.announceForAccessibility(title);
  }

  return {
    month,
    currentMonth,
    direction: selection.direction,
    hasPreviousMonth: month > firstMonth,
    hasNextMonth: month < currentMonth,
    showPreviousMonth: () => selectMonth(clampMonth(shiftMonth(month, -1))),
    showNextMonth: () => selectMonth(clampMonth(shiftMonth(month, 1))),
    showCurrentMonth: () => selectMonth(currentMonth),
  };
}
