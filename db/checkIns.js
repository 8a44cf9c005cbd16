/** A check-in spans a night, its doses, its draft and its badges; call these inside one `write`. */
import { getDoseId, getNightRecordId } from '@/lib/records/recordIds';
import { unlockAchievements } from './achievements';
import { deleteRecords, saveRecords } from './localEdits';
import { listDoses } from './medicationDoses';
import { listMedications } from './medications';
import { deleteNightDraft, getNightDraft } from './nightDrafts';
import { getNightRecord } from './nightRecords';

/**
 * Everything that a check-in of `nightDate` starts from.
 *
 * @typedef {Awaited<ReturnType<typeof getCheckInSource>>} CheckInSource
 */
export async function getCheckInSource(connection, profileId, nightDate) {
  return {
    profileId,
    nightDate,
    nightRecord: await getNightRecord(connection, profileId, nightDate),
    draft: await getNightDraft(connection, profileId, nightDate),
    medications: await listMedications(connection, profileId),
  };
}

/**
 * Creates or updates the record of a night and resolves to the definitions of the new badges.
 *
 * @param {{ profileId: string, nightDate: string, doses: import('@/lib/medications/doses').DoseEntry[] }} checkIn
 *   With the fields of `nightAnswerFields`.
 */
export async function saveCheckIn(connection, { doses, ...fields }, now) {
  const { profileId, nightDate } = fields;
  const id = getNightRecordId(profileId, nightDate);
  const previousRecord = await getNightRecord(connection, profileId, nightDate);
  // A cleared night can still have doses that another phone wrote; they must not reappear.
  if (!previousRecord) await deleteNightDoses(connection, fields, now);

  const createdAt = previousRecord?.createdAt ?? now.toISOString();
  await saveRecords(connection, 'nightRecord', [{ ...fields, id, createdAt }], now);
  const doseRecords = doses.map((dose) => ({
    ...dose,
    id: getDoseId(id, dose.medicationId),
    nightRecordId: id,
  }));
  await saveRecords(connection, 'medicationDose', doseRecords, now);
  await deleteNightDraft(connection, profileId, nightDate);
  return unlockAchievements(connection, profileId, now);
}

export async function clearCheckIn(connection, { profileId, nightDate }, now) {
  const nightRecord = await getNightRecord(connection, profileId, nightDate);
  if (nightRecord) await deleteRecords(connection, 'nightRecord', [nightRecord], now);
  await deleteNightDoses(connection, { profileId, nightDate }, now);
  await deleteNightDraft(connection, profileId, nightDate);
}

async function deleteNightDoses(connection, { profileId, nightDate }, now) {
  const doses = await listDoses(connection, profileId, { from: nightDate, to: nightDate });
  await deleteRecords(connection, 'medicationDose', doses, now);
}
