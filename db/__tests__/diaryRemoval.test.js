import { seedDiary } from '@/dev/samples/seedDiary';
import { buildDose, buildNightRecord, buildProfileFields } from '@/test/builders';
import { DESMOPRESSIN } from '@/test/diaries';
import { createTestDatabase } from '@/test/testDatabase';
import { getNightDraft, saveNightDraft } from '../nightDrafts';
import { getProfileSelection, removeDiary } from '../profiles';
import { RECORD_TABLES, selectRecords } from '../recordTables';
import { setSetting } from '../settings';

const NOW = new Date('2027-01-11T07:30:00Z');
const DRAFT = { fluidsMl: 200, lastDrinkTime: null, note: '', takenMedicationIds: [] };
const OXYBUTYNIN = {
  ...DESMOPRESSIN,
  id: '5f0c2f0e-6a53-4c0b-9d55-0d6c1b6f7a02',
  name: 'Oxybutynin',
};

let database;

/** Stores one record of each type, and a draft. */
async function seedFullDiary(nickname, medication) {
  const diary = {
    profile: buildProfileFields({ nickname }),
    medications: [medication],
    nightRecords: [buildNightRecord({ note: `About ${nickname}`, doses: [buildDose(medication)] })],
  };
  const profileId = await seedDiary(database, diary, NOW);
  await database.write((connection) =>
    saveNightDraft(connection, { profileId, nightDate: '2027-01-11', draft: DRAFT }),
  );
  return profileId;
}

async function listAllRecords(clause = '') {
  const records = await Promise.all(
    Object.keys(RECORD_TABLES).map((recordType) =>
      database.read((connection) => selectRecords(connection, recordType, clause)),
    ),
  );
  return records.flat();
}

const removeProfileDiary = (profileId) =>
  database.write((connection) => removeDiary(connection, profileId, NOW));
const readDraft = (profileId) =>
  database.read((connection) => getNightDraft(connection, profileId, '2027-01-11'));

beforeEach(async () => {
  database = await createTestDatabase();
});

it('turns every record into a tombstone that is pending upload', async () => {
  const profileId = await seedFullDiary('Sam', DESMOPRESSIN);
  await database.write((connection) => setSetting(connection, 'sessionId', 'session-1'));

  await removeProfileDiary(profileId);

  expect(await listAllRecords()).toMatchObject(
    Array(5).fill({ deleted: true, syncState: 'pending' }),
  );
});

it('keeps no nickname, note or medication name', async () => {
  await removeProfileDiary(await seedFullDiary('Sam', DESMOPRESSIN));

  expect(JSON.stringify(await listAllRecords())).not.toMatch(/Sam|Desmopressin/);
});

it('leaves the records of another diary unchanged', async () => {
  await seedFullDiary('Sam', DESMOPRESSIN);
  const expectedRecords = await listAllRecords();

  await removeProfileDiary(await seedFullDiary('Robin', OXYBUTYNIN));

  expect(await listAllRecords('WHERE deleted = 0')).toEqual(expectedRecords);
});

it('deletes only the drafts of the removed diary', async () => {
  const samId = await seedFullDiary('Sam', DESMOPRESSIN);
  const robinId = await seedFullDiary('Robin', OXYBUTYNIN);

  await removeProfileDiary(robinId);

  expect([await readDraft(samId), await readDraft(robinId)]).toEqual([DRAFT, null]);
});

it('activates a remaining diary', async () => {
  await seedFullDiary('Sam', DESMOPRESSIN);

  await removeProfileDiary(await seedFullDiary('Robin', OXYBUTYNIN));

  expect((await database.read(getProfileSelection)).activeProfile.nickname).toBe('Sam');
});
