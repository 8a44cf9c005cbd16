import { isNightInProgress } from './nightDates';
import { listPlainDates } from './plainDates';

/** The nights of `range` that are over and have no record, oldest first. */
export function listMissingDates(nightRecords, range, now) {
  const recordedDates = new Set(nightRecords.map(({ nightDate }) => nightDate));
  return listPlainDates(range).filter(
    (nightDate) => !recordedDates.has(nightDate) && !isNightInProgress(nightDate, now),
  );
}
