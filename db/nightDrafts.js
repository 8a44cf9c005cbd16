/**
 * What was noted about a night that has no outcome yet. A draft is never synced.
 *
 * @typedef {object} NightDraft
 * @property {number | null} fluidsMl
 * @property {string | null} lastDrinkTime
 * @property {string} note
 * @property {boolean} wokeToToilet
 * @property {string[]} takenMedicationIds
 */

/** @returns {Promise<NightDraft | null>} */
export async function getNightDraft(connection, profileId, nightDate) {
  const row = await connection.getFirstAsync(
    'SELECT draftJson FROM nightDrafts WHERE profileId = ? AND nightDate = ?',
    [profileId, nightDate],
  );
  return row ? JSON.parse(row.draftJson) : null;
}

export async function saveNightDraft(connection, { profileId, nightDate, draft }) {
  await connection.runAsync(
    'INSERT OR REPLACE INTO nightDrafts (profileId, nightDate, draftJson) VALUES (?, ?, ?)',
    [profileId, nightDate, JSON.stringify(draft)],
  );
}

export async function deleteNightDraft(connection, profileId, nightDate) {
  await connection.runAsync('DELETE FROM nightDrafts WHERE profileId = ? AND nightDate = ?', [
    profileId,
    nightDate,
  ]);
}

export async function deleteProfileDrafts(connection, profileId) {
  await connection.runAsync('DELETE FROM nightDrafts WHERE profileId = ?', [profileId]);
}

/** Where both profiles have a draft of one night, the target's is kept. */
export async function moveNightDrafts(connection, sourceProfileId, targetProfileId) {
  await connection.runAsync('UPDATE OR IGNORE nightDrafts SET profileId = ? WHERE profileId = ?', [
    targetProfileId,
    sourceProfileId,
  ]);
  await deleteProfileDrafts(connection, sourceProfileId);
}

/** Moves a medication's ticks to its successor, optionally only from the night `fromDate` on. */
export async function replaceDraftMedicationId(connection, { oldId, newId, fromDate = '' }) {
  await connection.runAsync(
    'UPDATE nightDrafts SET draftJson = replace(draftJson, ?, ?) WHERE nightDate >= ?',
    [oldId, newId, fromDate],
  );
}
