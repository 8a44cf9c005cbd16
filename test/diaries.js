import { getNightRecord } from '@/db/nightRecords';
import { buildMedicationFields, buildNightRecords } from './builders';

export const DESMOPRESSIN = buildMedicationFields({ id: '5f0c2f0e-6a53-4c0b-9d55-0d6c1b6f7a01' });

/** The `diaries` option of `renderApp` for one diary with the nights of `pattern`. */
export function buildDiaries(firstDate, pattern) {
  return [{ nightRecords: buildNightRecords(firstDate, pattern) }];
}

/** @param {{ database: object, profileIds: string[] }} app The result of `renderApp`. */
export function readNightRecord({ database, profileIds }, nightDate = '2027-01-10') {
  return database.read((connection) => getNightRecord(connection, profileIds.at(-1), nightDate));
}

/** Makes the next SQL statement that writes fail, as a full disk would. */
export async function failNextWrite({ adapters }) {
  const connection = await adapters.sqlite.openDatabase();
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
}
