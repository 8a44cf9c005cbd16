import { reassignRecords } from '@/lib/records/reassignRecords';
import { moveNightDrafts } from './nightDrafts';
import { DIARY_CONDITIONS, extendTreatmentStart, setActiveProfile } from './profiles';
import { mergeUnsyncedRecords } from './recordMerges';
import { getRecordsById, RECORD_TABLES, selectRecords } from './recordTables';
import { getSetting } from './settings';

/** Removes every row of a diary, leaving no tombstone, and resolves to its undeleted records. */
async function extractDiary(connection, profileId) {
  const records = {};
  for (const [recordType, condition] of Object.entries(DIARY_CONDITIONS)) {
    const clause = `WHERE ${condition} AND deleted = 0`;
    records[recordType] = await selectRecords(connection, recordType, clause, [profileId]);
    const tableName = RECORD_TABLES[recordType].name;
    await connection.runAsync(`DELETE FROM ${tableName} WHERE ${condition}`, [profileId]);
  }
  await connection.runAsync('DELETE FROM profiles WHERE id = ?', [profileId]);
  return records;
}

/**
 * Joins two stored profiles of one person: the source's records and drafts move to the target,
 * which takes the earlier `treatmentStart`. The source leaves no tombstone, so it must be a
 * profile that the account does not hold.
 */
export async function moveProfile(connection, { sourceProfileId, targetProfileId }, now) {
  const profiles = await getRecordsById(connection, 'profile', [sourceProfileId, targetProfileId]);
  const { treatmentStart } = profiles.get(sourceProfileId);

  const records = reassignRecords(await extractDiary(connection, sourceProfileId), targetProfileId);
  for (const [recordType, typeRecords] of Object.entries(records)) {
    await mergeUnsyncedRecords(connection, recordType, typeRecords);
  }
  await moveNightDrafts(connection, sourceProfileId, targetProfileId);

  await extendTreatmentStart(connection, profiles.get(targetProfileId), treatmentStart, now);
  if ((await getSetting(connection, 'activeProfileId')) === sourceProfileId) {
    await setActiveProfile(connection, targetProfileId);
  }
}
