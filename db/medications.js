import { selectRecords } from './recordTables';

export function listMedications(connection, profileId) {
  return selectRecords(
    connection,
    'medication',
    'WHERE profileId = ? AND deleted = 0 ORDER BY name COLLATE NOCASE, startDate',
    [profileId],
  );
}
