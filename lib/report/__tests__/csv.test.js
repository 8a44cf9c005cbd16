import Papa from 'papaparse';
import { nightRecordSchema } from '@/schemas/nightRecord';
import { buildDose } from '@/test/builders';
import { DESMOPRESSIN } from '@/test/diaries';
import { buildDoseChangeDiary, buildExportDiary } from '@/test/exportDiaries';
import { buildCsv } from '../csv';

const parseRows = (diary) => Papa.parse(buildCsv(diary), { header: true }).data;
const parseNight = (fields, profile) =>
  parseRows(buildExportDiary('D', { profile, getFields: () => fields }))[0];

it('starts with a byte order mark', () => {
  expect(buildCsv(buildExportDiary('D'))).toMatch(/^\uFEFFnightDate,outcome,/);
});

it('separates rows with CRLF', () => {
  expect(buildCsv(buildExportDiary('DW')).match(/\r?\n/g)).toEqual(['\r\n', '\r\n']);
});

it('has one row for each recorded night, oldest first', () => {
  expect(parseRows(buildExportDiary('D-W'))).toMatchObject([
    { nightDate: '2027-01-01', outcome: 'dry' },
    { nightDate: '2027-01-03', outcome: 'wet' },
  ]);
});

it('has a column for every field of a night record', () => {
  expect(Object.keys(parseNight({}))).toEqual(
    expect.arrayContaining(Object.keys(nightRecordSchema.shape)),
  );
});

it('tells an unanswered field from no and from 0', () => {
  expect(
    parseNight({ alarmTriggered: false, wokeToAlarm: null, fluidsMl: 0, mood: null }),
  ).toMatchObject({
    alarmTriggered: 'false',
    wokeToAlarm: '',
    fluidsMl: '0',
    mood: '',
  });
});

it('lists taken and not taken medications apart', () => {
  const doses = [
    buildDose(DESMOPRESSIN),
    buildDose({ name: 'Macrogol', doseText: '' }),
    buildDose({ name: 'Oxybutynin', doseText: '5 mg' }, false),
  ];

  expect(parseNight({ doses })).toMatchObject({
    medicationsTaken: 'Desmopressin (120 mcg); Macrogol',
    medicationsNotTaken: 'Oxybutynin (5 mg)',
  });
});

it('keeps the earlier dose on the nights before a dose change', () => {
  const rows = parseRows(buildDoseChangeDiary());

  expect([rows[4], rows[7]]).toMatchObject([
    { nightDate: '2027-01-05', medicationsTaken: 'Desmopressin (120 mcg)' },
    { nightDate: '2027-01-08', medicationsTaken: 'Desmopressin (240 mcg)' },
  ]);
});

it('keeps accents, commas, quotes and line breaks intact in one cell', () => {
  const note = 'Late, "very" late\nand tired';
  const doses = [buildDose({ ...DESMOPRESSIN, doseText: '120 µg' })];

  expect(parseNight({ note, doses }, { nickname: 'Zoë' })).toMatchObject({
    note,
    medicationsTaken: 'Desmopressin (120 µg)',
    nickname: 'Zoë',
  });
});

it.each(['-2 drinks', '=1+1', '+1', '@home', '=1+1\nsecond line'])(
  'prefixes the note %j with an apostrophe',
  (note) => {
    expect(parseNight({ note }).note).toBe(`'${note}`);
  },
);

it('prefixes a nickname and a medication that start like a formula', () => {
  const doses = [buildDose({ name: '=A1', doseText: '' })];

  expect(parseNight({ doses }, { nickname: '=B1' })).toMatchObject({
    medicationsTaken: "'=A1",
    nickname: "'=B1",
  });
});
