import { useNow } from '@/context/ClockContext';
import { listRecordedNights } from '@/db/nightRecords';
import { getReminderRange } from '@/lib/reminders';
import { useDiaryQuery } from './useDiaryQuery';

/** The recorded nights of every diary, from last night on. */
export function useRecentNights() {
  const range = getReminderRange(useNow());
  return useDiaryQuery(['recentNights', range], (connection) =>
    listRecordedNights(connection, range),
  );
}
