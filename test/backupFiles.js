import { listBackupRecords } from '@/db/backupFileRecords';
import { matchDiaries, restoreDiaries } from '@/db/backupFileRestore';
import { seedDiary } from '@/dev/samples/seedDiary';
import { groupByDiary } from '@/lib/backupFile/diaries';
import { parseBackupText } from '@/lib/backupFile/parsing';
import { buildBackupFile } from '@/lib/backupFile/serialization';
import { buildDose, buildNightRecords, buildProfileFields } from './builders';
import { DESMOPRESSIN } from './diaries';
import { createTestDatabase } from './testDatabase';

const SAVED_AT = new Date('2027-01-09T12:00:00.000Z');

/** Three nights from 2027-01-05, each with a dose. */
export const SMALL_DIARY = {
  profile: { nickname: 'Zoë' },
  medications: [DESMOPRESSIN],
  nightRecords: buildNightRecords('2027-01-05', 'DWD').map((nightRecord) => ({
    ...nightRecord,
    doses: [buildDose(DESMOPRESSIN)],
  })),
};

export async function readBackupText(database) {
  return buildBackupFile(await database.read(listBackupRecords), SAVED_AT).text;
}

/** The backup file of another phone that holds `diaries`, whose `profile` holds overrides. */
export async function createBackupText(diaries = [SMALL_DIARY]) {
  const database = await createTestDatabase();
  for (const [index, diary] of diaries.entries()) {
    const createdAt = new Date(SAVED_AT.getTime() + index);
    await seedDiary(database, { ...diary, profile: buildProfileFields(diary.profile) }, createdAt);
  }
  return readBackupText(database);
}

/** Restores on a test device. `targetProfileId` answers "same person" for the first diary. */
export async function restoreBackupText(device, text, targetProfileId) {
  const diaries = groupByDiary(parseBackupText(text).records);
  const { targetProfileIds } = await device.write(matchDiaries, diaries);
  if (targetProfileId) targetProfileIds[diaries[0].profile.id] = targetProfileId;
  return device.write(restoreDiaries, { diaries, targetProfileIds });
}
