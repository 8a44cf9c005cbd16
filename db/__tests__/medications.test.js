import { seedDiary } from '@/dev/samples/seedDiary';
import {
  buildDose,
  buildMedicationFields,
  buildNightRecord,
  buildProfileFields,
} from '@/test/builders';
import { DESMOPRESSIN } from '@/test/diaries';
import { createTestDatabase } from '@/test/testDatabase';
import { clearCheckIn } from '../checkIns';
import {
  changeDose,
  createMedication,
  deleteMedication,
  getMedicationSource,
  listMedications,
  updateMedication,
} from '../medications';
import { getNightDraft, saveNightDraft } from '../nightDrafts';
import { listNightRecords } from '../nightRecords';

const NOW = new Date('2027-01-11T07:30:00Z');
const { id } = DESMOPRESSIN;

async function createDiary({ endDate = null, doseDates = [] } = {}) {
  const database = await createTestDatabase();
  const diary = {
    profile: buildProfileFields(),
    medications: [{ ...DESMOPRESSIN, endDate }],
    nightRecords: doseDates.map((nightDate) =>
      buildNightRecord({ nightDate, doses: [buildDose(DESMOPRESSIN)] }),
    ),
  };
  const profileId = await seedDiary(database, diary, NOW);
  return {
    profileId,
    write: (task, variables) => database.write((connection) => task(connection, variables, NOW)),
    read: (task, ...parameters) =>
      database.read((connection) => task(connection, profileId, ...parameters)),
  };
}

async function readDoses(read) {
  const nightRecords = await read(listNightRecords, { from: '2027-01-01', to: '2027-01-31' });
  return nightRecords.map(({ doses }) => doses);
}

describe('changeDose', () => {
  it('gives the new dose to the nights already saved from fromDate on', async () => {
    const { read, write } = await createDiary({ doseDates: ['2027-01-07', '2027-01-08'] });

    await write(changeDose, { id, doseText: '240 mcg', fromDate: '2027-01-08' });

    const [, newMedication] = await read(listMedications);
    expect(await readDoses(read)).toMatchObject([
      [{ medicationId: id, doseTextSnapshot: '120 mcg', taken: true }],
      [{ medicationId: newMedication.id, doseTextSnapshot: '240 mcg', taken: true }],
    ]);
  });

  it('corrects every saved dose when fromDate is the startDate', async () => {
    const { read, write } = await createDiary({ doseDates: ['2027-01-07'] });

    await write(changeDose, { id, doseText: '240 mcg', fromDate: '2027-01-01' });

    expect(await readDoses(read)).toMatchObject([
      [{ medicationId: id, doseTextSnapshot: '240 mcg' }],
    ]);
  });

  it('ends the old entry the night before and gives the new one its endDate', async () => {
    const { read, write } = await createDiary({ endDate: '2027-02-01', doseDates: ['2027-01-07'] });

    await write(changeDose, { id, doseText: '240 mcg', fromDate: '2027-01-08' });

    expect(await read(listMedications)).toMatchObject([
      { id, doseText: '120 mcg', startDate: '2027-01-01', endDate: '2027-01-07' },
      { doseText: '240 mcg', startDate: '2027-01-08', endDate: '2027-02-01' },
    ]);
  });

  it('keeps one entry when fromDate is the startDate', async () => {
    const { read, write } = await createDiary();

    await write(changeDose, { id, doseText: '240 mcg', fromDate: '2027-01-01' });

    expect(await read(listMedications)).toMatchObject([{ id, doseText: '240 mcg', endDate: null }]);
  });

  it.each([
    ['precedes startDate', {}, '2026-12-31'],
    ['follows endDate', { endDate: '2027-01-07' }, '2027-01-08'],
  ])('rejects a fromDate that %s', async (_, diary, fromDate) => {
    const { write } = await createDiary(diary);

    await expect(write(changeDose, { id, doseText: '240 mcg', fromDate })).rejects.toThrow(
      RangeError,
    );
  });

  it('moves the tick of an evening draft to the new entry', async () => {
    const { profileId, read, write } = await createDiary();
    const nightDate = '2027-01-11';
    await write(saveNightDraft, { profileId, nightDate, draft: { takenMedicationIds: [id] } });

    await write(changeDose, { id, doseText: '240 mcg', fromDate: nightDate });

    const [, newMedication] = await read(listMedications);
    expect(await read(getNightDraft, nightDate)).toEqual({
      takenMedicationIds: [newMedication.id],
    });
  });
});

describe('createMedication', () => {
  const createEntry = ({ write, profileId }, overrides) =>
    write(createMedication, { profileId, ...buildMedicationFields(overrides) });

  it('takes over the doses that follow a pause entered afterwards', async () => {
    const diary = await createDiary({ doseDates: ['2027-01-02', '2027-01-10'] });
    await diary.write(updateMedication, { id, endDate: '2027-01-02' });

    await createEntry(diary, { startDate: '2027-01-10' });

    const [, newMedication] = await diary.read(listMedications);
    expect(await readDoses(diary.read)).toMatchObject([
      [{ medicationId: id }],
      [{ medicationId: newMedication.id, taken: true }],
    ]);
  });

  it('takes over the doses of a deleted entry with their snapshots', async () => {
    const diary = await createDiary({ doseDates: ['2027-01-02'] });
    await diary.write(deleteMedication, id);

    await createEntry(diary, { name: 'desmopressin', doseText: '240 mcg' });

    const [newMedication] = await diary.read(listMedications);
    expect(await readDoses(diary.read)).toMatchObject([
      [{ medicationId: newMedication.id, doseTextSnapshot: '120 mcg' }],
    ]);
  });

  it.each([
    ['another medicine', { name: 'Oxybutynin' }],
    ['another time of day', { timeOfDay: 'morning' }],
  ])('leaves the doses of %s', async (_, overrides) => {
    const diary = await createDiary({ endDate: '2027-01-01', doseDates: ['2027-01-02'] });

    await createEntry(diary, overrides);

    expect(await readDoses(diary.read)).toMatchObject([[{ medicationId: id }]]);
  });
});

it('leaves a cleared night out of lastDoseDate', async () => {
  const { profileId, read, write } = await createDiary({
    doseDates: ['2027-01-03', '2027-01-05', '2027-01-07'],
  });

  await write(clearCheckIn, { profileId, nightDate: '2027-01-07' });

  expect((await read(getMedicationSource, id)).lastDoseDate).toBe('2027-01-05');
});
