import { useNow } from '@/context/ClockContext';
import { useRecentNights } from '@/hooks/useRecentNights';
import { getLastNightDate } from '@/lib/nightDates';
import { getCheckInStatus } from '@/lib/reminders';

/** The `getCheckInStatus` of last night, or `null` until it has been read. */
export function useCheckInStatus(profile) {
  const lastNightDate = getLastNightDate(useNow());
  const { data: recentNights } = useRecentNights();

  return recentNights ? getCheckInStatus(profile, lastNightDate, recentNights) : null;
}
