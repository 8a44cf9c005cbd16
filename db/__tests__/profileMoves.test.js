import { getDoseId, getNightRecordId } from '@/lib/records/recordIds';
import {
  buildDose,
  buildMedicationFields,
  buildNightRecord,
  buildProfileFields,
} from '@/test/builders';
import { createTestDatabase } from '@/test/testDatabase';
import { clearCheckIn, saveCheckIn } from '../checkIns';
import { saveRecords } from '../localEdits';
import { listMedications } from '../medications';
import { getNightDraft, saveNightDraft } from '../nightDrafts';
import { getNightRecord } from '../nightRecords';
import { moveProfile } from '../profileMoves';
import { createProfile, getProfileSelection } from '../profiles';
import { selectRecords } from '../recordTables';

const EARLIER = new Date('2027-01-11T07:00:00.000Z');
const LATER = new Date('2027-01-11T08:00:00.000Z');
const MEDICATION = { ...buildMedicationFields(), id: '11111111-1111-4111-8111-111111111111' };

let database, sourceProfileId, targetProfileId;

const saveNight = (profileId, fields, now = EARLIER) =>
  database.write((connection) =>
    saveCheckIn(connection, { ...buildNightRecord(fields), profileId }, now),
  );
const moveSourceProfile = () =>
  database.write((connection) =>
    moveProfile(connection, { sourceProfileId, targetProfileId }, LATER),
  );
const getTargetNight = () =>
  database.read((connection) => getNightRecord(connection, targetProfileId, '2027-01-10'));

beforeEach(async () => {
  database = await createTestDatabase();
  await database.write(async (connection) => {
    targetProfileId = await createProfile(connection, buildProfileFields(), EARLIER);
    const sourceFields = buildProfileFields({ nickname: 'Sammy', treatmentStart: '2026-12-01' });
    sourceProfileId = await createProfile(connection, sourceFields, EARLIER);
  });
});

it('gives a moved night and its dose the ids of the target and keeps updatedAt', async () => {
  await saveNight(sourceProfileId, { doses: [buildDose(MEDICATION)] });

  await moveSourceProfile();

  const id = getNightRecordId(targetProfileId, '2027-01-10');
  expect(await getTargetNight()).toMatchObject({
    id,
    updatedAt: '2027-01-11T07:00:00.000Z',
    doses: [{ id: getDoseId(id, MEDICATION.id), updatedAt: '2027-01-11T07:00:00.000Z' }],
  });
});

it('moves medications', async () => {
  await database.write((connection) =>
    saveRecords(connection, 'medication', [{ ...MEDICATION, profileId: sourceProfileId }], EARLIER),
  );

  await moveSourceProfile();

  expect(
    await database.read((connection) => listMedications(connection, targetProfileId)),
  ).toMatchObject([{ name: 'Desmopressin' }]);
});

it('moves drafts', async () => {
  const draft = { profileId: sourceProfileId, nightDate: '2027-01-11', draft: { note: 'Tea' } };
  await database.write((connection) => saveNightDraft(connection, draft));

  await moveSourceProfile();

  expect(
    await database.read((connection) => getNightDraft(connection, targetProfileId, '2027-01-11')),
  ).toEqual({ note: 'Tea' });
});

it.each([
  ['source', LATER, EARLIER],
  ['target', EARLIER, LATER],
])('keeps the %s version of a night when it is the later one', async (note, ...saveTimes) => {
  await saveNight(sourceProfileId, { note: 'source' }, saveTimes[0]);
  await saveNight(targetProfileId, { note: 'target' }, saveTimes[1]);

  await moveSourceProfile();

  expect(await getTargetNight()).toMatchObject({ note });
});

it('drops the tombstones of the source', async () => {
  await saveNight(sourceProfileId);
  await database.write((connection) =>
    clearCheckIn(connection, { profileId: sourceProfileId, nightDate: '2027-01-10' }, LATER),
  );

  await moveSourceProfile();

  expect(await database.read((connection) => selectRecords(connection, 'nightRecord', ''))).toEqual(
    [],
  );
});

it('leaves one profile with the earlier treatmentStart', async () => {
  await moveSourceProfile();

  expect((await database.read(getProfileSelection)).profiles).toMatchObject([
    { nickname: 'Sam', treatmentStart: '2026-12-01', updatedAt: '2027-01-11T08:00:00.000Z' },
  ]);
});
