import { findNewlyEarnedDefinitions } from '@/lib/achievements';
import { createRecordId, saveRecords } from './localEdits';
import { listNightOutcomes } from './nightRecords';
import { selectRecords } from './recordTables';

export function listAchievements(connection, profileId) {
  return selectRecords(connection, 'achievement', 'WHERE profileId = ? AND deleted = 0', [
    profileId,
  ]);
}

/** Judges the whole history, stores each badge that it newly earns and resolves to their definitions. */
export async function unlockAchievements(connection, profileId, now) {
  const definitions = findNewlyEarnedDefinitions(
    await listNightOutcomes(connection, profileId),
    await listAchievements(connection, profileId),
  );
  for (const { code } of definitions) {
    const id = await createRecordId(connection);
    const achievement = { id, profileId, code, unlockedAt: now.toISOString() };
    await saveRecords(connection, 'achievement', [achievement], now);
  }
  return definitions;
}
