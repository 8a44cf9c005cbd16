import { clampDate, getDoseChangeLimits } from '@/lib/medicationPeriods';
import { shiftPlainDate } from '@/lib/plainDates';
import { createRecordId, deleteRecords, saveRecords } from './localEdits';
import { selectRecords } from './recordTables';

export function listMedications(connection, profileId) {
  return selectRecords(
    connection,
    'medication',
    'WHERE profileId = ? AND deleted = 0 ORDER BY name COLLATE NOCASE, startDate',
    [profileId],
  );
}

/** @returns {Promise<import('@/lib/medicationPeriods').DoseRange[]>} Deleted medications included. */
function listDoseRanges(connection, profileId) {
  return connection.getAllAsync(
    `SELECT medicationId, MIN(nightDate) AS "from", MAX(nightDate) AS "to",
       COALESCE(medications.name, MAX(medicationNameSnapshot)) AS name
     FROM nightRecords
     JOIN medicationDoses ON nightRecordId = nightRecords.id AND medicationDoses.deleted = 0
     LEFT JOIN medications ON medications.id = medicationId AND medications.deleted = 0
     WHERE nightRecords.profileId = ? AND nightRecords.deleted = 0
     GROUP BY medicationId`,
    [profileId],
  );
}

/**
 * Everything that a medication's forms start from. `medication` is `undefined` unless the profile
 * has one with `id`, and `doseRange` unless it has doses.
 *
 * @typedef {Awaited<ReturnType<typeof getMedicationSource>>} MedicationSource
 */
export async function getMedicationSource(connection, profileId, id) {
  const medications = await listMedications(connection, profileId);
  const doseRanges = await listDoseRanges(connection, profileId);
  return {
    profileId,
    medications,
    doseRanges,
    medication: medications.find((medication) => medication.id === id),
    doseRange: doseRanges.find(({ medicationId }) => medicationId === id),
  };
}

async function getMedication(connection, id) {
  const clause = 'WHERE id = ? AND deleted = 0';
  const [medication] = await selectRecords(connection, 'medication', clause, [id]);
  if (!medication) throw new Error(`No medication has id ${id}`);
  return medication;
}

/** Resolves to the new id. */
export async function createMedication(connection, fields, now) {
  const id = await createRecordId(connection);
  await saveRecords(connection, 'medication', [{ externalRef: null, ...fields, id }], now);
  return id;
}

export async function updateMedication(connection, { id, ...changedFields }, now) {
  const medication = await getMedication(connection, id);
  await saveRecords(connection, 'medication', [{ ...medication, ...changedFields }], now);
}

/** Its doses stay, with their snapshots. */
export async function deleteMedication(connection, id, now) {
  await deleteRecords(connection, 'medication', [await getMedication(connection, id)], now);
}

/** Ends the medication on the night before `fromDate` and continues it as a new entry. */
export async function changeDose(connection, { id, doseText, fromDate }, now) {
  const medication = await getMedication(connection, id);
  const { doseRange } = await getMedicationSource(connection, medication.profileId, id);
  // A sync can add a dose while the form is open.
  const limits = getDoseChangeLimits(medication, doseRange);
  if (!limits || clampDate(fromDate, limits) !== fromDate) {
    throw new RangeError(`fromDate (${fromDate}) is outside the limits ${JSON.stringify(limits)}`);
  }

  // The old entry would be left with no night.
  if (fromDate === medication.startDate) {
    await updateMedication(connection, { id, doseText }, now);
    return;
  }

  await updateMedication(connection, { id, endDate: shiftPlainDate(fromDate, -1) }, now);
  const newFields = { ...medication, doseText, startDate: fromDate };
  const newId = await createMedication(connection, newFields, now);
  // An evening draft holds its ticks by medication id.
  await connection.runAsync(
    `UPDATE nightDrafts SET draftJson = replace(draftJson, ?, ?)
     WHERE profileId = ? AND nightDate >= ?`,
    [id, newId, medication.profileId, fromDate],
  );
}
