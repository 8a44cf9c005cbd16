import { getEarlierDate, getLaterDate } from '@/lib/dates/plainDates';

/** @typedef {{ profile: object, records: import('@/lib/records/reassignRecords').DiaryRecords }} BackupDiary */

/**
 * @param {import('@/schemas/backupFile').BackupRecords} records With every parent present.
 * @returns {BackupDiary[]}
 */
export function groupByDiary({ profile: profiles, ...childRecords }) {
  const diaries = profiles.map((profile) => ({
    profile,
    records: { medication: [], nightRecord: [], medicationDose: [], achievement: [] },
  }));
  const diariesByParentId = new Map(diaries.map((diary) => [diary.profile.id, diary]));
  for (const { id, profileId } of childRecords.nightRecord) {
    diariesByParentId.set(id, diariesByParentId.get(profileId));
  }
  for (const [recordType, records] of Object.entries(childRecords)) {
    for (const record of records) {
      const diary = diariesByParentId.get(record.profileId ?? record.nightRecordId);
      diary.records[recordType].push(record);
    }
  }
  return diaries;
}

/** @param {BackupDiary} diary */
export function summarizeDiary({ records: { nightRecord, medication, achievement } }) {
  const nightDates = nightRecord.map(({ nightDate }) => nightDate);
  return {
    nightCount: nightDates.length,
    nightRange:
      nightDates.length > 0
        ? { from: nightDates.reduce(getEarlierDate), to: nightDates.reduce(getLaterDate) }
        : null,
    medicationCount: medication.length,
    // Two phones can each unlock the same badge.
    badgeCount: new Set(achievement.map(({ code }) => code)).size,
  };
}
