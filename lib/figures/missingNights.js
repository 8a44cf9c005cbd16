import { listPlainDates } from '@/lib/dates/plainDates';
import { isNightInProgress } from '@/lib/nightDates';

/** The nights of `range` that are over and have no record, oldest first. */
export function listMissingDates(nightRecords, range, now) {
  const recordedDates = new Set(nightRecords.map(({ nightDate }) => nightDate));
  return listPlainDates(range).filter(
    (nightDate) => !recordedDates.has(nightDate) && !isNightInProgress(nightDate, now),
  );
}
