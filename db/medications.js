import { shiftPlainDate } from '@/lib/dates/plainDates';
import { isMedicationActive } from '@/lib/medications/doses';
import { adoptOrphanedDoses, listMedicationDoses, transferDoses } from './doseTransfers';
import { createRecordId, deleteRecords, saveRecords } from './localEdits';
import { replaceDraftMedicationId } from './nightDrafts';
import { selectRecords } from './recordTables';

export function listMedications(connection, profileId) {
  return selectRecords(
    connection,
    'medication',
    'WHERE profileId = ? AND deleted = 0 ORDER BY name COLLATE NOCASE, startDate',
    [profileId],
  );
}

async function getLastDoseDate(connection, medicationId) {
  const { lastDoseDate } = await connection.getFirstAsync(
    `SELECT max(nightDate) AS lastDoseDate FROM medicationDoses
     JOIN nightRecords ON nightRecords.id = nightRecordId AND nightRecords.deleted = 0
     WHERE medicationId = ? AND medicationDoses.deleted = 0`,
    [medicationId],
  );
  return lastDoseDate;
}

/**
 * Everything that a medication's forms start from. `medication` is `undefined` unless the profile
 * has one with `id`, and `lastDoseDate` is `null` unless it has doses.
 *
 * @typedef {Awaited<ReturnType<typeof getMedicationSource>>} MedicationSource
 */
export async function getMedicationSource(connection, profileId, id) {
  const medications = await listMedications(connection, profileId);
  const medication = medications.find((candidate) => candidate.id === id);
  const lastDoseDate = medication ? await getLastDoseDate(connection, id) : null;
  return { profileId, medications, medication, lastDoseDate };
}

async function getMedication(connection, id) {
  const clause = 'WHERE id = ? AND deleted = 0';
  const [medication] = await selectRecords(connection, 'medication', clause, [id]);
  if (!medication) throw new Error(`No medication has id ${id}`);
  return medication;
}

async function saveMedication(connection, medication, now) {
  await saveRecords(connection, 'medication', [medication], now);
  await adoptOrphanedDoses(connection, medication, now);
}

export async function createMedication(connection, fields, now) {
  const id = await createRecordId(connection);
  await saveMedication(connection, { externalRef: null, ...fields, id }, now);
}

export async function updateMedication(connection, { id, ...changedFields }, now) {
  const medication = await getMedication(connection, id);
  await saveMedication(connection, { ...medication, ...changedFields }, now);
}

/** Its doses stay, with their snapshots. */
export async function deleteMedication(connection, id, now) {
  await deleteRecords(connection, 'medication', [await getMedication(connection, id)], now);
}

/**
 * Ends the medication on the night before `fromDate` and continues it as a new entry. This is the
 * one edit that changes snapshots: doses already saved from `fromDate` on take the new dose text.
 */
export async function changeDose(connection, { id, doseText, fromDate }, now) {
  const medication = await getMedication(connection, id);
  const { startDate, endDate } = medication;
  // A sync can change the dates while the form is open.
  if (!isMedicationActive(medication, fromDate)) {
    throw new RangeError(`fromDate (${fromDate}) must be from ${startDate} to ${endDate}`);
  }
  const doses = await listMedicationDoses(connection, id, fromDate);
  const changedDoses = doses.map((dose) => ({ ...dose, doseTextSnapshot: doseText }));

  // The old entry would be left with no night.
  if (fromDate === startDate) {
    await saveRecords(connection, 'medication', [{ ...medication, doseText }], now);
    await saveRecords(connection, 'medicationDose', changedDoses, now);
    return;
  }

  const newId = await createRecordId(connection);
  const entries = [
    { ...medication, endDate: shiftPlainDate(fromDate, -1) },
    { ...medication, id: newId, doseText, startDate: fromDate },
  ];
  await saveRecords(connection, 'medication', entries, now);
  await transferDoses(connection, changedDoses, newId, now);
  await replaceDraftMedicationId(connection, { oldId: id, newId, fromDate });
}
