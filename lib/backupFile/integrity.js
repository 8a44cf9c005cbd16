import { getDoseId, getNightRecordId } from '@/lib/records/recordIds';
import { BackupFileError } from './BackupFileError';

const PROFILE_REFERENCE = { parentType: 'profile', parentField: 'profileId' };

/** A dose outlives its medication, so `medicationId` need not be in the file. */
const RELATIONS = {
  profile: {},
  medication: PROFILE_REFERENCE,
  nightRecord: {
    ...PROFILE_REFERENCE,
    deriveId: ({ profileId, nightDate }) => getNightRecordId(profileId, nightDate),
  },
  medicationDose: {
    parentType: 'nightRecord',
    parentField: 'nightRecordId',
    deriveId: ({ nightRecordId, medicationId }) => getDoseId(nightRecordId, medicationId),
  },
  achievement: PROFILE_REFERENCE,
};

/** @param {Map<string, string>} typesById The records before this one. */
function findViolation(record, { parentType, parentField, deriveId }, typesById) {
  if (record.deleted) return { code: 'invalidField', field: 'deleted' };
  // The server refuses an uppercase id, and SQLite would store it as another record.
  for (const field of ['id', 'medicationId']) {
    if (record[field] !== record[field]?.toLowerCase()) return { code: 'invalidField', field };
  }
  if (typesById.has(record.id)) return { code: 'duplicateId', field: 'id' };
  if (parentType && typesById.get(record[parentField]) !== parentType) {
    return { code: 'missingParent', field: parentField };
  }
  if (deriveId && record.id !== deriveId(record)) return { code: 'mismatchedId', field: 'id' };
  return null;
}

/**
 * Throws for the first record that breaks a rule that its schema does not cover.
 *
 * @param {import('@/schemas/backupFile').BackupRecords} records
 */
export function assertRecordIntegrity(records) {
  const typesById = new Map();
  for (const [recordType, relation] of Object.entries(RELATIONS)) {
    records[recordType].forEach((record, index) => {
      const violation = findViolation(record, relation, typesById);
      if (violation) {
        const { code, field } = violation;
        const path = ['records', recordType, index, field];
        throw new BackupFileError(code, `${path.join('.')} (${record[field]}): ${code}`, { path });
      }
      typesById.set(record.id, recordType);
    });
  }
}
