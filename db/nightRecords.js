import { listDoses } from './medicationDoses';
import { selectRecords } from './recordTables';

const DATE_LENGTH = 'YYYY-MM-DD'.length;

/**
 * The whole history in the smallest form that streaks and badges need, oldest first. It is read
 * as one string, since converting ten years of rows one by one would delay every check-in.
 *
 * @returns {Promise<{ nightDate: string, outcome: 'dry' | 'wet' }[]>}
 */
export async function listNightOutcomes(connection, profileId) {
  const { history } = await connection.getFirstAsync(
    `SELECT group_concat(nightDate || outcome, ',' ORDER BY nightDate) AS history
     FROM nightRecords WHERE profileId = ? AND deleted = 0`,
    [profileId],
  );
  return (history?.split(',') ?? []).map((entry) => ({
    nightDate: entry.slice(0, DATE_LENGTH),
    outcome: entry.slice(DATE_LENGTH),
  }));
}

/** The whole records of a date range, oldest first, each with its `doses`. */
export async function listNightRecords(connection, profileId, range) {
  const nightRecords = await selectRecords(
    connection,
    'nightRecord',
    'WHERE profileId = ? AND deleted = 0 AND nightDate BETWEEN ? AND ? ORDER BY nightDate',
    [profileId, range.from, range.to],
  );
  const dosesByNightId = new Map();
  for (const nightRecord of nightRecords) {
    nightRecord.doses = [];
    dosesByNightId.set(nightRecord.id, nightRecord.doses);
  }
  for (const dose of await listDoses(connection, profileId, range)) {
    dosesByNightId.get(dose.nightRecordId)?.push(dose);
  }
  return nightRecords;
}

/** Resolves to the record with its `doses`, or to `null` for an unrecorded night. */
export async function getNightRecord(connection, profileId, nightDate) {
  const range = { from: nightDate, to: nightDate };
  const [nightRecord] = await listNightRecords(connection, profileId, range);
  return nightRecord ?? null;
}

/** Resolves to `null` for a diary without records. */
export async function getFirstNightDate(connection, profileId) {
  const { firstNightDate } = await connection.getFirstAsync(
    'SELECT min(nightDate) AS firstNightDate FROM nightRecords WHERE profileId = ? AND deleted = 0',
    [profileId],
  );
  return firstNightDate;
}

/** Counts the recorded nights of every diary, as the measure of a restore's progress. */
export async function countNightRecords(connection) {
  const row = await connection.getFirstAsync(
    'SELECT count(*) AS nightCount FROM nightRecords WHERE deleted = 0',
    [],
  );
  return row.nightCount;
}

/**
 * Which nights of `range` are recorded, in every diary. Listing the profile ids lets SQLite seek in
 * the `nightOutcomes` index instead of scanning the history.
 *
 * @returns {Promise<import('@/lib/reminders').RecordedNight[]>}
 */
export function listRecordedNights(connection, { from, to }) {
  return connection.getAllAsync(
    `SELECT profileId, nightDate FROM nightRecords
     WHERE profileId IN (SELECT id FROM profiles WHERE deleted = 0)
       AND deleted = 0 AND nightDate BETWEEN ? AND ?`,
    [from, to],
  );
}
