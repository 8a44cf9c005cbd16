import { seedDiary } from '@/dev/samples/seedDiary';
import { buildDose, buildNightRecord, buildProfileFields } from '@/test/builders';
import { DESMOPRESSIN } from '@/test/diaries';
import { createTestDatabase } from '@/test/testDatabase';
import { clearCheckIn } from '../checkIns';
import { changeDose, getMedicationSource, listMedications } from '../medications';
import { getNightDraft, saveNightDraft } from '../nightDrafts';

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

describe('changeDose', () => {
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
    ['has a dose', { doseDates: ['2027-01-08'] }, '2027-01-08'],
    ['precedes a dose', { doseDates: ['2027-01-10'] }, '2027-01-08'],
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

it('leaves a cleared night out of the dose range', async () => {
  const { profileId, read, write } = await createDiary({
    doseDates: ['2027-01-03', '2027-01-05', '2027-01-07'],
  });

  await write(clearCheckIn, { profileId, nightDate: '2027-01-07' });

  const { doseRange } = await read(getMedicationSource, id);
  expect(doseRange).toMatchObject({ from: '2027-01-03', to: '2027-01-05' });
});
