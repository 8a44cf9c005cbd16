const toJsonBoolean = (column) => `json(CASE ${column} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;

/**
 * The fields of a range's records that Calendar and Stats use, oldest first, each with its `doses`.
 * They are read as one JSON string, since converting ten years of rows one by one would delay
 * "All time".
 */
export async function listNightSummaries(connection, profileId, { from, to }) {
  const { summaries } = await connection.getFirstAsync(
    `SELECT json_group_array(json_object(
       'nightDate', nightDate,
       'outcome', outcome,
       'wetEpisodes', wetEpisodes,
       'wetPatchSize', wetPatchSize,
       'wokeToToilet', ${toJsonBoolean('wokeToToilet')},
       'wokeToAlarm', ${toJsonBoolean('wokeToAlarm')},
       'doses', json((
         SELECT json_group_array(json_object(
           'medicationId', medicationId,
           'medicationNameSnapshot', medicationNameSnapshot,
           'taken', ${toJsonBoolean('taken')}
         ) ORDER BY medicationNameSnapshot)
         FROM medicationDoses WHERE nightRecordId = nightRecords.id AND deleted = 0
       ))
     ) ORDER BY nightDate) AS summaries
     FROM nightRecords WHERE profileId = ? AND deleted = 0 AND nightDate BETWEEN ? AND ?`,
    [profileId, from, to],
  );
  return JSON.parse(summaries);
}
