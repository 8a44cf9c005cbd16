/**
 * What was noted on the evening of a night that has no outcome yet. A draft is never synced.
 *
 * @typedef {object} NightDraft
 * @property {number | null} fluidsMl
 * @property {string | null} lastDrinkTime
 * @property {string} note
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
