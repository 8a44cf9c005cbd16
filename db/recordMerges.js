/** Merges records that were written elsewhere: the latest `updatedAt` wins, and is kept as it is. */
import { unlockAchievements } from './achievements';
import { getUnsyncedState } from './localEdits';
import { mergeDuplicateMedications } from './medicationMerges';
import { getFirstNightDate } from './nightRecords';
import { extendTreatmentStart, listProfiles } from './profiles';
import { getRecordsById, putRecords } from './recordTables';

async function mergeRecords(connection, recordType, records, { syncState, shouldReplace }) {
  if (records.length === 0) return [];
  const ids = records.map((record) => record.id);
  const localRecords = await getRecordsById(connection, recordType, ids);
  const winningRecords = records
    .filter((record) => {
      const localRecord = localRecords.get(record.id);
      return !localRecord || shouldReplace(record, localRecord);
    })
    .map((record) => ({ ...record, syncState }));
  await putRecords(connection, recordType, winningRecords);
  return winningRecords;
}

/**
 * Merges records from the server and resolves to those that it stored. The server wins a tie,
 * which is how an uploaded record becomes `synced`.
 */
export function mergeRemoteRecords(connection, recordType, records) {
  return mergeRecords(connection, recordType, records, {
    syncState: 'synced',
    shouldReplace: (record, localRecord) => record.updatedAt >= localRecord.updatedAt,
  });
}

/**
 * Merges records that the server may lack, marks them for upload and resolves to those that it
 * stored. The local record wins a tie, so merging the same records twice changes nothing.
 */
export async function mergeUnsyncedRecords(connection, recordType, records) {
  return mergeRecords(connection, recordType, records, {
    syncState: await getUnsyncedState(connection),
    shouldReplace: (record, localRecord) => record.updatedAt > localRecord.updatedAt,
  });
}

/**
 * Restores, after a merge, what the forms guarantee: no night precedes `treatmentStart`, where no
 * screen would show it, no medication is listed twice, and each earned badge is unlocked.
 */
export async function reconcileDiaries(connection, now) {
  for (const profile of await listProfiles(connection)) {
    const firstNightDate = await getFirstNightDate(connection, profile.id);
    if (firstNightDate) await extendTreatmentStart(connection, profile, firstNightDate, now);
    await mergeDuplicateMedications(connection, { profileId: profile.id }, now);
    await unlockAchievements(connection, profile.id, now);
  }
}
