import { RECORD_TABLES, selectRecords } from './recordTables';

const TABLE_NAMES = Object.values(RECORD_TABLES).map(({ name }) => name);

/** Up to `limit` pending records in wire format, parents first. */
export async function listPendingChanges(connection, { limit, excludedIds }) {
  const changes = [];
  for (const type of Object.keys(RECORD_TABLES)) {
    const records = await selectRecords(
      connection,
      type,
      "WHERE syncState = 'pending' AND id NOT IN (SELECT value FROM json_each(?)) LIMIT ?",
      [JSON.stringify(excludedIds), limit - changes.length],
    );
    changes.push(...records.map(({ syncState, ...fields }) => ({ type, ...fields })));
  }
  return changes;
}

/** Counts the records, tombstones included, that the server lacks in their present form. */
export async function countUnsyncedRecords(connection) {
  const counts = TABLE_NAMES.map(
    (name) => `(SELECT count(*) FROM ${name} WHERE syncState IN ('local', 'pending'))`,
  );
  const row = await connection.getFirstAsync(`SELECT ${counts.join(' + ')} AS recordCount`, []);
  return row.recordCount;
}

export async function markAllRecordsPending(connection) {
  for (const name of TABLE_NAMES) {
    await connection.runAsync(`UPDATE ${name} SET syncState = 'pending'`, []);
  }
}
