import { seedDiary } from '@/dev/samples/seedDiary';
import { buildDose, buildNightRecord, buildProfileFields } from '@/test/builders';
import { createTestDatabase } from '@/test/testDatabase';
import { listAchievements } from '../achievements';
import { clearCheckIn, saveCheckIn } from '../checkIns';
import { getNightDraft, saveNightDraft } from '../nightDrafts';
import { getNightRecord, listNightOutcomes } from '../nightRecords';
import { selectRecords } from '../recordTables';
import { setSetting } from '../settings';

const NOW = new Date('2027-01-11T08:00:00.000Z');
const NIGHT_DATE = '2027-01-10';
const DOSE = buildDose({
  id: '5f0c2f0e-6a53-4c0b-9d55-0d6c1b6f7a01',
  name: 'Desmopressin',
  doseText: '120 mcg',
});

let database;
let profileId;

beforeEach(async () => {
  database = await createTestDatabase();
  profileId = await seedDiary(database, { profile: buildProfileFields() }, NOW);
});

const saveNight = (fields, now = NOW) =>
  database.write((connection) =>
    saveCheckIn(connection, { profileId, ...buildNightRecord(fields) }, now),
  );
const clearNight = () =>
  database.write((connection) =>
    clearCheckIn(connection, { profileId, nightDate: NIGHT_DATE }, NOW),
  );
const readNight = () =>
  database.read((connection) => getNightRecord(connection, profileId, NIGHT_DATE));
const readRows = (recordType) =>
  database.read((connection) => selectRecords(connection, recordType, ''));

describe('saveCheckIn', () => {
  it('stores text, booleans and nulls as given', async () => {
    const answers = {
      outcome: 'wet',
      alarmTriggered: false,
      wokeToAlarm: null,
      note: `Zoë's "?" 🌙`,
    };

    await saveNight(answers);

    expect(await readNight()).toMatchObject(answers);
  });

  it('updates the record of a night that is saved again', async () => {
    await saveNight({ outcome: 'wet' });
    await saveNight({ outcome: 'dry' });

    expect(await readRows('nightRecord')).toMatchObject([{ outcome: 'dry' }]);
  });

  it('advances updatedAt when the clock has gone back', async () => {
    await saveNight();
    await saveNight({}, new Date('2027-01-11T07:00:00.000Z'));

    expect((await readNight()).updatedAt).toBe('2027-01-11T08:00:00.001Z');
  });

  it.each([
    [null, 'local'],
    ['session-1', 'pending'],
  ])('with sessionId %s sets syncState to %s', async (sessionId, expectedState) => {
    await database.write((connection) => setSetting(connection, 'sessionId', sessionId));

    await saveNight();

    expect((await readNight()).syncState).toBe(expectedState);
  });

  it('stores no night when one of its doses is invalid', async () => {
    await Promise.allSettled([saveNight({ doses: [{ ...DOSE, medicationNameSnapshot: '' }] })]);

    expect(await readRows('nightRecord')).toEqual([]);
  });

  it('deletes the draft of the night', async () => {
    const draft = { fluidsMl: 200, lastDrinkTime: null, note: '', takenMedicationIds: [] };
    await database.write((connection) =>
      saveNightDraft(connection, { profileId, nightDate: NIGHT_DATE, draft }),
    );

    await saveNight();

    expect(
      await database.read((connection) => getNightDraft(connection, profileId, NIGHT_DATE)),
    ).toBeNull();
  });

  it('lists a backfilled night in date order', async () => {
    await saveNight({ nightDate: '2027-01-10' });
    await saveNight({ nightDate: '2027-01-02', outcome: 'wet' });

    expect(await database.read((connection) => listNightOutcomes(connection, profileId))).toEqual([
      { nightDate: '2027-01-02', outcome: 'wet' },
      { nightDate: '2027-01-10', outcome: 'dry' },
    ]);
  });
});

describe('clearCheckIn', () => {
  beforeEach(async () => {
    await saveNight({ outcome: 'wet', note: 'Private', doses: [DOSE] });
    await clearNight();
  });

  it('leaves a tombstone without the answers', async () => {
    expect(await readRows('nightRecord')).toMatchObject([
      { nightDate: '2027-01-10', deleted: true, outcome: 'dry', note: '' },
    ]);
  });

  it('leaves dose tombstones without the medication name', async () => {
    expect(await readRows('medicationDose')).toMatchObject([
      { deleted: true, medicationNameSnapshot: 'Deleted' },
    ]);
  });

  it('keeps the badges', async () => {
    expect(
      await database.read((connection) => listAchievements(connection, profileId)),
    ).toMatchObject([{ code: 'checkins-1' }]);
  });

  it('does not unlock a badge again when the night is saved again', async () => {
    expect(await saveNight()).toEqual([]);
  });
});
