import { unlockAchievements } from '@/db/achievements';
import { saveRecords } from '@/db/localEdits';
import { createProfile } from '@/db/profiles';
import { getDoseId, getNightRecordId } from '@/lib/records/recordIds';

/**
 * Stores a whole diary in one transaction, makes it the active one and resolves to its profile id.
 *
 * @param {object} diary
 * @param {object} diary.profile The fields of the profile form.
 * @param {object[]} [diary.medications] The fields of the medication form, each with an `id`.
 * @param {object[]} [diary.nightRecords] Each with `nightDate`, its answers and `doses`.
 */
export function seedDiary(database, { profile, medications = [], nightRecords = [] }, now) {
  return database.write(async (connection) => {
    const profileId = await createProfile(connection, profile, now);
    const nights = nightRecords.map((nightRecord) => ({
      ...nightRecord,
      id: getNightRecordId(profileId, nightRecord.nightDate),
      profileId,
      createdAt: now.toISOString(),
    }));
    const doses = nights.flatMap((night) =>
      night.doses.map((dose) => ({
        ...dose,
        id: getDoseId(night.id, dose.medicationId),
        nightRecordId: night.id,
      })),
    );
    const ownedMedications = medications.map((medication) => ({ ...medication, profileId }));
    await saveRecords(connection, 'medication', ownedMedications, now);
    await saveRecords(connection, 'nightRecord', nights, now);
    await saveRecords(connection, 'medicationDose', doses, now);
    await unlockAchievements(connection, profileId, now);
    return profileId;
  });
}
