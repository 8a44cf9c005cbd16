import { selectRecords } from './recordTables';

const HAS_PROFILE = 'profileId IN (SELECT id FROM profiles WHERE deleted = 0)';

/** After concurrent edits a record can outlive its parent; no screen shows it, so it is left out. */
const BACKUP_CLAUSES = {
  profile: 'WHERE deleted = 0 ORDER BY createdAt, id',
  medication: `WHERE deleted = 0 AND ${HAS_PROFILE} ORDER BY id`,
  nightRecord: `WHERE deleted = 0 AND ${HAS_PROFILE} ORDER BY profileId, nightDate`,
  medicationDose: `WHERE deleted = 0 AND nightRecordId IN
    (SELECT id FROM nightRecords WHERE deleted = 0 AND ${HAS_PROFILE}) ORDER BY id`,
  achievement: `WHERE deleted = 0 AND ${HAS_PROFILE} ORDER BY id`,
};

/** @returns {Promise<import('@/schemas/backupFile').BackupRecords>} Every diary's records. */
export async function listBackupRecords(connection) {
  const records = {};
  for (const [recordType, clause] of Object.entries(BACKUP_CLAUSES)) {
    const rows = await selectRecords(connection, recordType, clause);
    records[recordType] = rows.map(({ syncState, ...fields }) => fields);
  }
  return records;
}
