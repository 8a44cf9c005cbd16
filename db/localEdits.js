/** Saves and deletions made on this phone: validated, timestamped and marked for upload. */
import { v4 as createRandomUuid } from 'uuid';
import { toTombstone } from '@/lib/records/tombstones';
import { RECORD_SCHEMAS } from '@/schemas/records';
import { getRecordsById, putRecords } from './recordTables';
import { getSetting } from './settings';

/** Hermes has no `crypto`, so the random bytes come from SQLite. */
export async function createRecordId(connection) {
  const { bytes } = await connection.getFirstAsync('SELECT randomblob(16) AS bytes', []);
  return createRandomUuid({ random: bytes });
}

/** The `syncState` of a record that the server does not have in its present form. */
export async function getUnsyncedState(connection) {
  return (await getSetting(connection, 'sessionId')) ? 'pending' : 'local';
}

/** Later than the previous version even if the phone's clock is behind the one that wrote it. */
function getNextUpdatedAt(previousRecord, now) {
  const earliestTime = previousRecord ? Date.parse(previousRecord.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}

/** @param {object[]} records Whole records; `updatedAt` and `syncState` are set here. */
export async function saveRecords(connection, recordType, records, now) {
  if (records.length === 0) return;
  const ids = records.map((record) => record.id);
  const previousRecords = await getRecordsById(connection, recordType, ids);
  const syncState = await getUnsyncedState(connection);
  const validRecords = records.map((record) => ({
    ...RECORD_SCHEMAS[recordType].parse({
      deleted: false,
      ...record,
      updatedAt: getNextUpdatedAt(previousRecords.get(record.id), now),
    }),
    syncState,
  }));
  await putRecords(connection, recordType, validRecords);
}

export function deleteRecords(connection, recordType, records, now) {
  const tombstones = records.map((record) => toTombstone(recordType, record));
  return saveRecords(connection, recordType, tombstones, now);
}
