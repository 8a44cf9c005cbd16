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
