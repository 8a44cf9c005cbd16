import { createNicknameRedactor } from './nicknameRedaction';

/**
 * @typedef {object} ExportDiary
 * @property {object} profile
 * @property {import('@/lib/dates/plainDates').DateRange} range
 * @property {object[]} nightRecords The range's records, oldest first, each with its `doses`.
 * @property {object[]} medications
 */

function omitNotes(diary) {
  return { ...diary, nightRecords: diary.nightRecords.map((record) => ({ ...record, note: '' })) };
}

function omitNickname({ profile, range, nightRecords, medications }) {
  const redactText = createNicknameRedactor(profile.nickname);
  return {
    profile: { ...profile, nickname: null },
    range,
    nightRecords: nightRecords.map((record) => ({
      ...record,
      note: redactText(record.note),
      doses: record.doses.map((dose) => ({
        ...dose,
        medicationNameSnapshot: redactText(dose.medicationNameSnapshot),
        doseTextSnapshot: redactText(dose.doseTextSnapshot),
      })),
    })),
    medications: medications.map((medication) => ({
      ...medication,
      name: redactText(medication.name),
      doseText: redactText(medication.doseText),
    })),
  };
}

/**
 * The part of `diary` that may leave the phone. The preview and both formats read nothing else.
 *
 * @param {ExportDiary} diary
 * @returns {ExportDiary} Its `profile.nickname` is `null` without `includeNickname`.
 */
export function getSharedDiary(diary, { includeNickname, includeNotes }) {
  const notedDiary = includeNotes ? diary : omitNotes(diary);
  return includeNickname ? notedDiary : omitNickname(notedDiary);
}
