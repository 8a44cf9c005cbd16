import { listMedications } from '@/db/medications';
import { shiftPlainDate } from '@/lib/dates/plainDates';
import { buildDose, buildNightRecord } from './builders';
import { DESMOPRESSIN } from './diaries';
import { press } from './renderApp';

/**
 * The `diaries` option of `renderApp` for one diary with DESMOPRESSIN.
 *
 * @param {string} pattern One character a night from `firstDate`: T taken, N not taken, ? no dose row.
 */
export function buildMedicatedDiaries(firstDate, pattern, overrides) {
  const nightRecords = [...pattern].map((symbol, index) =>
    buildNightRecord({
      nightDate: shiftPlainDate(firstDate, index),
      doses: symbol === '?' ? [] : [buildDose(DESMOPRESSIN, symbol === 'T')],
    }),
  );
  return [{ medications: [{ ...DESMOPRESSIN, ...overrides }], nightRecords }];
}

export function readMedications({ database, profileIds }, profileId = profileIds.at(-1)) {
  return database.read((connection) => listMedications(connection, profileId));
}

export async function chooseMenuAction(title) {
  await press('Options for Desmopressin 120 mcg');
  await press(new RegExp(`^${title},`));
}
