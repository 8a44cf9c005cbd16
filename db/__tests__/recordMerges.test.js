import { getNightRecordId } from '@/lib/records/recordIds';
import { buildNightRecord, buildProfileFields } from '@/test/builders';
import { createTestDatabase } from '@/test/testDatabase';
import { listAchievements } from '../achievements';
import { saveCheckIn } from '../checkIns';
import { getNightRecord } from '../nightRecords';
import { createProfile, listProfiles } from '../profiles';
import { mergeRemoteRecords, mergeUnsyncedRecords, reconcileDiaries } from '../recordMerges';

const NOW = new Date('2027-01-11T07:00:00.000Z');

let database, profileId;

function mergeNight(merge, { nightDate = '2027-01-10', updatedAt = NOW.toISOString() }) {
  const record = {
    ...buildNightRecord({ nightDate, note: 'incoming' }),
    id: getNightRecordId(profileId, nightDate),
    profileId,
    createdAt: updatedAt,
    updatedAt,
    deleted: false,
  };
  return database.write((connection) => merge(connection, 'nightRecord', [record]));
}

beforeEach(async () => {
  database = await createTestDatabase();
  profileId = await database.write((connection) =>
    createProfile(connection, buildProfileFields(), NOW),
  );
});

it.each([
  ['an older remote', mergeRemoteRecords, '06:59:59.999', 'own', 'local'],
  ['an equally old remote', mergeRemoteRecords, '07:00:00.000', 'incoming', 'synced'],
  ['an equally old unsynced', mergeUnsyncedRecords, '07:00:00.000', 'own', 'local'],
  ['a newer unsynced', mergeUnsyncedRecords, '07:00:00.001', 'incoming', 'local'],
])('merges %s record by updatedAt', async (_, merge, time, note, syncState) => {
  await database.write((connection) =>
    saveCheckIn(connection, { ...buildNightRecord({ note: 'own' }), profileId }, NOW),
  );

  await mergeNight(merge, { updatedAt: `2027-01-11T${time}Z` });

  expect(
    await database.read((connection) => getNightRecord(connection, profileId, '2027-01-10')),
  ).toMatchObject({ note, syncState });
});

it('moves treatmentStart back to a merged night that precedes it', async () => {
  await mergeNight(mergeRemoteRecords, { nightDate: '2026-12-25' });

  await database.write((connection) => reconcileDiaries(connection, NOW));

  expect(await database.read(listProfiles)).toMatchObject([{ treatmentStart: '2026-12-25' }]);
});

it('unlocks the badges that merged nights earn', async () => {
  await mergeNight(mergeRemoteRecords, {});

  await database.write((connection) => reconcileDiaries(connection, NOW));

  expect(await database.read((connection) => listAchievements(connection, profileId))).toHaveLength(
    1,
  );
});
