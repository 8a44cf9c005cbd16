import { getDoseId, getNightRecordId } from './recordIds';

/**
 * The records of one diary, without its profile, keyed by record type.
 *
 * @typedef {Record<'medication' | 'nightRecord' | 'medicationDose' | 'achievement', object[]>} DiaryRecords
 */

/**
 * The same records as they are under `profileId`: nights and doses get the ids that derive from
 * it, and `updatedAt` is kept. A dose whose night is not in `records` is left out.
 *
 * @param {DiaryRecords} records
 * @returns {DiaryRecords}
 */
export function reassignRecords(
  { medication, nightRecord, medicationDose, achievement },
  profileId,
) {
  const newNightIds = new Map(
    nightRecord.map(({ id, nightDate }) => [id, getNightRecordId(profileId, nightDate)]),
  );
  const reassignDose = (dose) => {
    const nightRecordId = newNightIds.get(dose.nightRecordId);
    return { ...dose, nightRecordId, id: getDoseId(nightRecordId, dose.medicationId) };
  };
  return {
    medication: medication.map((record) => ({ ...record, profileId })),
    nightRecord: nightRecord.map((record) => ({
      ...record,
      profileId,
      id: newNightIds.get(record.id),
    })),
    medicationDose: medicationDose
      .filter((dose) => newNightIds.has(dose.nightRecordId))
      .map(reassignDose),
    achievement: achievement.map((record) => ({ ...record, profileId })),
  };
}
