import { selectRecords } from './recordTables';

/** The doses of a date range. After concurrent edits, a dose's night can be a tombstone. */
export function listDoses(connection, profileId, { from, to }) {
  return selectRecords(
    connection,
    'medicationDose',
    `JOIN nightRecords ON nightRecords.id = nightRecordId
     WHERE profileId = ? AND nightDate BETWEEN ? AND ? AND medicationDoses.deleted = 0
     ORDER BY nightDate, medicationNameSnapshot, medicationId`,
    [profileId, from, to],
  );
}
