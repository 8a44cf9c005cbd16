/** Reads and writes rows of the synced tables as they are. Edits by the user go through localEdits. */
import { RECORD_SCHEMAS } from '@/schemas/records';

/** @type {Record<import('@/schemas/records').RecordType, { name: string, booleanColumns: string[] }>} */
export const RECORD_TABLES = {
  profile: { name: 'profiles', booleanColumns: ['deleted', 'usesAlarm'] },
  medication: { name: 'medications', booleanColumns: ['deleted'] },
  nightRecord: {
    name: 'nightRecords',
    booleanColumns: ['deleted', 'wokeToToilet', 'alarmTriggered', 'wokeToAlarm'],
  },
  medicationDose: { name: 'medicationDoses', booleanColumns: ['deleted', 'taken'] },
  achievement: { name: 'achievements', booleanColumns: ['deleted'] },
};

/** @param {string} clause The SQL after `FROM <table>`, with `?` for each of `parameters`. */
export async function selectRecords(connection, recordType, clause, parameters = []) {
  const { name, booleanColumns } = RECORD_TABLES[recordType];
  const rows = await connection.getAllAsync(`SELECT ${name}.* FROM ${name} ${clause}`, parameters);
  for (const row of rows) {
    for (const column of booleanColumns) {
      if (row[column] !== null) row[column] = row[column] === 1;
    }
  }
  return rows;
}

/** Resolves to a Map from id to record, tombstones included. */
export async function getRecordsById(connection, recordType, ids) {
  const records = await selectRecords(
    connection,
    recordType,
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return new Map(records.map((record) => [record.id, record]));
}

/**
 * Inserts or replaces whole records, each with its `syncState`. They travel as one JSON parameter,
 * because each statement is a round trip to the native thread.
 */
export async function putRecords(connection, recordType, records) {
  if (records.length === 0) return;
  const columns = [...Object.keys(RECORD_SCHEMAS[recordType].shape), 'syncState'];
  await connection.runAsync(
    `INSERT OR REPLACE INTO ${RECORD_TABLES[recordType].name} (${columns.join(', ')})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(records)],
  );
}
