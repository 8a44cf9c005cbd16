import { generateDiary } from '@/dev/samples/generateDiary';
import { seedDiary } from '@/dev/samples/seedDiary';
import { createTestDatabase } from '@/test/testDatabase';
import { clearCheckIn } from '../checkIns';
import { listNightRecords } from '../nightRecords';
import { listNightSummaries } from '../nightSummaries';

const NOW = new Date('2027-01-11T07:30:00Z');
const RANGE = { from: '2026-12-01', to: '2027-01-09' };

let database;
let profileId;

const readRange = (list, range) =>
  database.read((connection) => list(connection, profileId, range));

beforeEach(async () => {
  database = await createTestDatabase();
  const options = { nightCount: 60, lastNightDate: '2027-01-10', medicatedNightCount: 20 };
  profileId = await seedDiary(database, generateDiary(options), NOW);
  await seedDiary(database, generateDiary({ ...options, profile: { nickname: 'Alex' } }), NOW);
});

it('agrees with the whole records of the profile and range', async () => {
  const summaries = await readRange(listNightSummaries, RANGE);

  expect(summaries).toHaveLength(40);
  expect(await readRange(listNightRecords, RANGE)).toMatchObject(summaries);
});

it('omits a cleared night', async () => {
  const nightDate = '2027-01-05';
  await database.write((connection) => clearCheckIn(connection, { profileId, nightDate }, NOW));

  expect(await readRange(listNightSummaries, { from: nightDate, to: nightDate })).toEqual([]);
});
