import { Buffer } from 'node:buffer';
import { createBackupText, SMALL_DIARY } from '@/test/backupFiles';
import { buildNightRecord } from '@/test/builders';
import { parseBackupText, readBackupFile } from '../parsing';
import { buildBackupFile } from '../serialization';

const UNKNOWN_ID = '0b6f1c1e-2f0a-4d5b-8c7d-9e8f7a6b5c4d';
let text;

beforeAll(async () => {
  text = await createBackupText();
});

const readText = (content) => readBackupFile({ size: 1, readText: async () => content });

/** The file after `edit` has changed its parsed JSON in place. */
function editText(edit) {
  const content = JSON.parse(text);
  edit(content.records, content);
  return JSON.stringify(content);
}

it('names the file with the local date and says that it is not encrypted', () => {
  const { fileName } = buildBackupFile({}, new Date(2027, 0, 11, 23, 30));

  expect(fileName).toBe('morrow-backup-2027-01-11-not-encrypted.json');
});

it('keeps accents and emoji when the file is read in another code page', async () => {
  const nightRecords = [buildNightRecord({ note: 'Café 🌙\n"120 µg"' })];
  const bytes = Buffer.from(await createBackupText([{ ...SMALL_DIARY, nightRecords }]));

  const { records } = parseBackupText(bytes.toString('latin1'));

  expect(records.nightRecord[0].note).toBe('Café 🌙\n"120 µg"');
});

it.each([
  ['a byte order mark', () => `\uFEFF${text}`],
  ['a final line end', () => `${text}\r\n`],
  ['indentation', () => JSON.stringify(JSON.parse(text), null, '\t')],
  ['CRLF line ends', () => JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')],
])('reads the same records from a file with %s', (_description, getText) => {
  expect(parseBackupText(getText()).records).toEqual(JSON.parse(text).records);
});

it('reports a file that ends at any character as truncated', async () => {
  const codes = new Set();
  for (let length = 1; length < text.length; length += 1) {
    await readText(text.slice(0, length)).catch((error) => codes.add(error.code));
  }

  expect([...codes]).toEqual(['truncated']);
});

it.each([
  ['empty', ' \n'],
  ['foreign', 'nightDate,outcome\r\n2027-01-10,dry'],
  ['foreign', '%PDF-1.7'],
  ['foreign', 'null'],
  ['foreign', '{"format":"other","version":1}'],
  ['malformed', '{"format":"morrow-backup","records":{"profile":[,]}}'],
  ['malformed', '// copy\n{"format":"morrow-backup"}'],
  ['newerVersion', '{"format":"morrow-backup","version":2,"diaries":[]}'],
  ['invalidField', '{"format":"morrow-backup","version":"1"}'],
])('refuses as %s the text %j', async (code, content) => {
  await expect(readText(content)).rejects.toMatchObject({ code });
});

it.each([
  ['invalidField', 'nightRecord.1.mood', (records) => (records.nightRecord[1].mood = 9)],
  ['invalidField', 'profile.0.deleted', (records) => (records.profile[0].deleted = true)],
  [
    'invalidField',
    'achievement.0.id',
    (records) => (records.achievement[0].id = UNKNOWN_ID.toUpperCase()),
  ],
  ['duplicateId', 'nightRecord.3.id', ({ nightRecord }) => nightRecord.push(nightRecord[0])],
  [
    'duplicateId',
    'achievement.0.id',
    (records) => (records.achievement[0].id = records.medication[0].id),
  ],
  [
    'mismatchedId',
    'nightRecord.0.id',
    (records) => (records.nightRecord[0].nightDate = '2027-01-01'),
  ],
  ['mismatchedId', 'medicationDose.0.id', (records) => (records.medicationDose[0].id = UNKNOWN_ID)],
  ['missingParent', 'medication.0.profileId', (records) => records.profile.pop()],
  ['missingParent', 'medicationDose.0.nightRecordId', (records) => (records.nightRecord = [])],
])('reports %s at %s', async (code, path, edit) => {
  const error = await readText(editText(edit)).catch((rejection) => rejection);

  expect([error.code, error.path.join('.')]).toEqual([code, `records.${path}`]);
});

it('accepts the doses of a deleted medication', () => {
  const { records } = parseBackupText(editText(({ medication }) => medication.pop()));

  expect(records.medicationDose).toHaveLength(3);
});

it('refuses a file over 50 MB without reading it', async () => {
  const file = { size: 50_000_001, readText: jest.fn() };

  await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

it('reads a file of exactly 50 MB', async () => {
  const { savedAt } = await readBackupFile({ size: 50_000_000, readText: async () => text });

  expect(savedAt).toBe('2027-01-09T12:00:00.000Z');
});

it('reports a file that the phone cannot read', async () => {
  const file = { size: 1, readText: () => Promise.reject(new Error('not UTF-8')) };

  await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'unreadable' });
});
