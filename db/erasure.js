/** Removes rows outright, leaving no tombstone. `PRAGMA secure_delete` overwrites their bytes. */
import { RECORD_TABLES } from './recordTables';

export async function eraseDiaries(connection) {
  for (const { name } of Object.values(RECORD_TABLES)) {
    await connection.runAsync(`DELETE FROM ${name}`, []);
  }
  await connection.runAsync('DELETE FROM nightDrafts', []);
}

export async function eraseDatabase(connection) {
  await eraseDiaries(connection);
  await connection.runAsync('DELETE FROM settings', []);
}
