/** Hands saved doses to another entry of the same medicine, so that no night lists it twice. */
import { getDoseId } from '@/lib/records/recordIds';
import { deleteRecords, saveRecords } from './localEdits';
import { getRecordsById, selectRecords } from './recordTables';

/** The doses of `medicationId`, optionally only those from the night `fromDate` on. */
export function listMedicationDoses(connection, medicationId, fromDate = '') {
  return selectRecords(
    connection,
    'medicationDose',
    `JOIN nightRecords ON nightRecords.id = nightRecordId
     WHERE medicationId = ? AND nightDate >= ? AND medicationDoses.deleted = 0`,
    [medicationId, fromDate],
  );
}

/** Snapshots are kept. Where the night already has a dose of `medicationId`, the later edit wins. */
export async function transferDoses(connection, doses, medicationId, now) {
  const movedDoses = doses.map((dose) => ({
    ...dose,
    medicationId,
    id: getDoseId(dose.nightRecordId, medicationId),
  }));
  const storedDoses = await getRecordsById(
    connection,
    'medicationDose',
    movedDoses.map(({ id }) => id),
  );
  const winningDoses = movedDoses.filter(({ id, updatedAt }) => {
    const storedDose = storedDoses.get(id);
    return !storedDose || storedDose.deleted || storedDose.updatedAt < updatedAt;
  });
  await deleteRecords(connection, 'medicationDose', doses, now);
  await saveRecords(connection, 'medicationDose', winningDoses, now);
}

/**
 * Gives `medication` the doses of the same medicine, within its dates, that no entry covers: those
 * of a deleted entry, or of one whose dates were shortened afterwards. It takes one a night at most.
 */
export async function adoptOrphanedDoses(connection, medication, now) {
  const { id, profileId, name, timeOfDay, startDate, endDate } = medication;
  const doses = await selectRecords(
    connection,
    'medicationDose',
    `JOIN nightRecords ON nightRecords.id = nightRecordId AND nightRecords.deleted = 0
     LEFT JOIN medications AS owner ON owner.id = medicationId AND owner.deleted = 0
     WHERE nightRecords.profileId = ? AND medicationDoses.deleted = 0
       AND nightDate BETWEEN ? AND coalesce(?, nightDate)
       AND coalesce(owner.name, medicationNameSnapshot) = ? COLLATE NOCASE
       AND (owner.id IS NULL OR (owner.timeOfDay = ?
         AND nightDate NOT BETWEEN owner.startDate AND coalesce(owner.endDate, nightDate)))
       AND nightRecordId NOT IN
         (SELECT nightRecordId FROM medicationDoses WHERE medicationId = ? AND deleted = 0)
     GROUP BY nightRecordId`,
    [profileId, startDate, endDate, name, timeOfDay, id],
  );
  await transferDoses(connection, doses, id, now);
}
