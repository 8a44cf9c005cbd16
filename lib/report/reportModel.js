import { compareProgress, summarizePeriod } from '@/lib/figures/progress';
import { listWeeklyBars } from '@/lib/figures/weeklyBars';
import { formatCount, joinCaption } from '@/lib/text';
import { listMedicationRows } from './medicationRows';
import { buildReportCalendar } from './reportCalendar';
import { describeReduction, listHeadlineFigures } from './reportFigures';
import { buildSignsTable } from './signsTable';

const AUTHOR_LABELS = { self: 'filled in by the patient', carer: 'filled in by a carer' };

function describePatient({ profile, range }, { formatDate }) {
  const age = profile.birthYear && Number(range.to.slice(0, 'YYYY'.length)) - profile.birthYear;
  return joinCaption([
    `Treatment started ${formatDate(profile.treatmentStart, 'dateShort')}`,
    profile.usesAlarm ? 'uses an alarm' : 'does not use an alarm',
    age > 0 && `about ${formatCount(age, 'year')} old`,
    AUTHOR_LABELS[profile.completedBy],
  ]);
}

/**
 * Everything that the preview and the PDF show.
 *
 * @param {import('./sharedDiary').ExportDiary} diary Holds at least one record.
 * @param {{ locale: import('@/lib/dates/dateFormats').Locale, dateFormats: object }} localization
 */
export function buildReport(diary, { locale: { firstWeekday }, dateFormats }) {
  const { profile, range, nightRecords } = diary;
  const totals = summarizePeriod(nightRecords, range);
  const progress = compareProgress(nightRecords, range);
  return {
    title: profile.nickname ? `Night diary: ${profile.nickname}` : 'Night diary',
    rangeLabel: dateFormats.formatRange(range, 'dateShort'),
    patientCaption: describePatient(diary, dateFormats),
    recordedCount: totals.recordedCount,
    figures: listHeadlineFigures(totals, progress),
    reduction: describeReduction(diary),
    weeklyBars: listWeeklyBars(nightRecords, range, firstWeekday),
    signs: buildSignsTable(totals, progress),
    medicationRows: listMedicationRows(diary, dateFormats),
    calendar: buildReportCalendar(diary, firstWeekday, dateFormats),
    notedNights: nightRecords.filter(({ note }) => note !== ''),
  };
}

/** The heading of a note: "Tue 5 to Wed 6 Jan 2027 · dry". */
export function formatNoteLabel({ nightDate, outcome }, { formatNight }) {
  return joinCaption([formatNight(nightDate, 'dateShort'), outcome]);
}
