import { useNow } from '@/context/ClockContext';
import { listRecordedNights } from '@/db/nightRecords';
import { getReminderRange } from '@/lib/reminders';
import { useDiaryQuery } from './useDiaryQuery';

/** The recorded nights of every diary, from last night on. */
export function useReminderRangeNights() {
  const range = getReminderRange(useNow());
  return useDiaryQuery(['recordedNights', range], (connection) =>
    listRecordedNights(connection, range),
  );
}
