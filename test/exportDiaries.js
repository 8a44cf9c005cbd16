import { shiftPlainDate } from '@/lib/dates/plainDates';
import { buildDose, buildNightRecords, buildProfileFields } from './builders';
import { DESMOPRESSIN } from './diaries';

/** A `Diary` whose range is the nights of `pattern` from 2027-01-01. */
export function buildExportDiary(pattern, { profile, medications = [], getFields } = {}) {
  const from = '2027-01-01';
  return {
    profile: buildProfileFields(profile),
    range: { from, to: shiftPlainDate(from, pattern.length - 1) },
    medications,
    nightRecords: buildNightRecords(from, pattern).map((record, index) => ({
      ...record,
      ...getFields?.(index),
    })),
  };
}

/** 10 nights of one medication: "120 mcg" taken to 01-07, then "240 mcg" from 01-08. */
export function buildDoseChangeDiary() {
  const medications = [
    { ...DESMOPRESSIN, endDate: '2027-01-07' },
    {
      ...DESMOPRESSIN,
      id: '5f0c2f0e-6a53-4c0b-9d55-0d6c1b6f7a02',
      doseText: '240 mcg',
      startDate: '2027-01-08',
    },
  ];
  return buildExportDiary('D'.repeat(10), {
    medications,
    getFields: (index) => ({ doses: [buildDose(medications[index < 7 ? 0 : 1])] }),
  });
}
