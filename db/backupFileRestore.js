/**
 * @typedef {import('@/lib/backupFile/diaries').BackupDiary} BackupDiary
 *
 * @typedef {Record<string, string | null>} TargetProfileIds From the id of a profile in the file
 *   to that of the same person on this phone, or to `null` for someone else.
 */
import { reassignRecords } from '@/lib/records/reassignRecords';
import { saveRecords } from './localEdits';
import { mergeDuplicateMedications } from './medicationMerges';
import { extendTreatmentStart, listProfiles } from './profiles';
import { mergeUnsyncedRecords, reconcileDiaries } from './recordMerges';
import { getRecordsById } from './recordTables';

const listIds = (records) => records.map(({ id }) => id);

/** Medications and badges keep their ids when diaries are joined, so they reveal an earlier join. */
async function findOwnerProfileId(connection, { profile, records }, localProfileIds) {
  if (localProfileIds.includes(profile.id)) return profile.id;
  for (const recordType of ['achievement', 'medication']) {
    const localRecords = await getRecordsById(connection, recordType, listIds(records[recordType]));
    const ownedRecord = [...localRecords.values()].find(({ profileId }) =>
      localProfileIds.includes(profileId),
    );
    if (ownedRecord) return ownedRecord.profileId;
  }
  return null;
}

/**
 * Pairs each diary that this phone already holds with its local profile.
 *
 * @param {BackupDiary[]} diaries
 * @returns {Promise<{ targetProfileIds: TargetProfileIds, localProfiles: object[] }>}
 */
export async function matchDiaries(connection, diaries) {
  const localProfiles = await listProfiles(connection);
  const targetProfileIds = {};
  for (const diary of diaries) {
    const ownerProfileId = await findOwnerProfileId(connection, diary, listIds(localProfiles));
    if (ownerProfileId) targetProfileIds[diary.profile.id] = ownerProfileId;
  }
  return { targetProfileIds, localProfiles };
}

/**
 * Resolves to the number of records stored. One that replaces a later tombstone is saved as a new
 * edit, because the server and other phones would otherwise keep the tombstone.
 */
async function restoreRecords(connection, recordType, records, now) {
  const mergedIds = new Set(listIds(await mergeUnsyncedRecords(connection, recordType, records)));
  const olderRecords = records.filter(({ id }) => !mergedIds.has(id));
  const localRecords = await getRecordsById(connection, recordType, listIds(olderRecords));
  const deletedRecords = olderRecords.filter(({ id }) => localRecords.get(id).deleted);
  await saveRecords(connection, recordType, deletedRecords, now);
  return mergedIds.size + deletedRecords.length;
}

/** The target keeps its own profile but takes the earlier `treatmentStart`. */
async function joinProfile(connection, { treatmentStart }, targetProfileId, now) {
  const target = (await listProfiles(connection)).find(({ id }) => id === targetProfileId);
  if (!target) throw new Error(`No profile has targetProfileId (${targetProfileId})`);
  return (await extendTreatmentStart(connection, target, treatmentStart, now)) ? 1 : 0;
}

async function restoreDiary(connection, { profile, records }, targetProfileId, now) {
  const isJoin = targetProfileId !== profile.id;
  let storedCount = isJoin
    ? await joinProfile(connection, profile, targetProfileId, now)
    : await restoreRecords(connection, 'profile', [profile], now);
  const targetRecords = isJoin ? reassignRecords(records, targetProfileId) : records;
  for (const [recordType, typeRecords] of Object.entries(targetRecords)) {
    storedCount += await restoreRecords(connection, recordType, typeRecords, now);
  }
  // If the file's entry were the one removed, a second restore would bring it back.
  const preferredIds = listIds(records.medication);
  await mergeDuplicateMedications(connection, { profileId: targetProfileId, preferredIds }, now);
  return storedCount;
}

/**
 * Merges validated diaries; call it inside one `write`. Resolves to the number of records stored.
 *
 * @param {{ diaries: BackupDiary[], targetProfileIds: TargetProfileIds }} restore
 */
export async function restoreDiaries(connection, { diaries, targetProfileIds }, now) {
  let storedCount = 0;
  for (const diary of diaries) {
    const targetProfileId = targetProfileIds[diary.profile.id] ?? diary.profile.id;
    storedCount += await restoreDiary(connection, diary, targetProfileId, now);
  }
  await reconcileDiaries(connection, now);
  return storedCount;
}
