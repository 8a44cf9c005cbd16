import { useNow } from '@/context/ClockContext';
import { useReminderRangeNights } from '@/hooks/useReminderRangeNights';
import { getLastNightDate } from '@/lib/nightDates';
import { getCheckInStatus } from '@/lib/reminders';

/** The `getCheckInStatus` of last night, or `null` until it has been read. */
export function useCheckInStatus(profile) {
  const lastNightDate = getLastNightDate(useNow());
  const { data: recordedNights } = useReminderRangeNights();

  return recordedNights ? getCheckInStatus(profile, lastNightDate, recordedNights) : null;
}
