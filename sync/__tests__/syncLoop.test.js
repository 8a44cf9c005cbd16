import { listAchievements } from '@/db/achievements';
import { updateProfile } from '@/db/profiles';
import { seedDiary } from '@/dev/samples/seedDiary';
import { buildNightRecords, buildProfileFields } from '@/test/builders';
import { startFakeServer } from '@/test/fakeServer';
import { createTestDevice, EMAIL } from '@/test/testDevice';
import { erasePhone } from '../dataDeletion';

let server, device, profileId;

const listSyncRequests = () => server.requests.filter(({ route }) => route === 'POST /sync');

async function createSecondDevice() {
  const secondDevice = await createTestDevice(server);
  await secondDevice.signIn();
  await secondDevice.sync();
  return secondDevice;
}

beforeEach(async () => {
  server = startFakeServer();
  device = await createTestDevice(server);
  profileId = await device.createProfile();
  await device.signIn();
  await device.sync();
  server.requests.length = 0;
});

afterEach(() => {
  jest.useRealTimers();
  server.stop();
});

it('sends nothing while signed out', async () => {
  const signedOutDevice = await createTestDevice(server);
  await signedOutDevice.createProfile();

  await signedOutDevice.sync();

  expect(server.requests).toEqual([]);
});

it('backs up a night in one request', async () => {
  await device.saveNight(profileId);

  await device.sync();

  expect(listSyncRequests()).toHaveLength(1);
  expect(await device.listRecords('nightRecord')).toMatchObject([{ syncState: 'synced' }]);
});

it('transfers a history of several pages', async () => {
  const profile = buildProfileFields({ treatmentStart: '2025-01-01' });
  const nightRecords = buildNightRecords('2025-01-01', 'W'.repeat(450));
  await seedDiary(device.database, { profile, nightRecords }, device.now);
  await device.sync();

  const secondDevice = await createSecondDevice();

  expect(await secondDevice.listRecords('nightRecord')).toHaveLength(450);
});

it('keeps a record pending when the response takes 10 s', async () => {
  jest.useFakeTimers();
  await device.saveNight(profileId);
  server.queueFault({ delayMs: 10_000 });

  const results = Promise.allSettled([device.sync()]);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await results).toMatchObject([{ reason: { status: null } }]);
  expect(await device.listRecords('nightRecord')).toMatchObject([{ syncState: 'pending' }]);
});

it('sends an edit that was saved while its record was in flight', async () => {
  await device.saveNight(profileId, { note: 'first' });
  server.queueFault({ beforeResponse: () => device.saveNight(profileId, { note: 'second' }) });

  await device.sync();

  expect(server.listRecords(EMAIL).at(-1)).toMatchObject({ note: 'second' });
});

it('shares one further run between the calls made during a sync', async () => {
  let laterCalls;
  server.queueFault({ beforeResponse: async () => (laterCalls = [device.sync(), device.sync()]) });

  await device.sync();
  await Promise.all(laterCalls);

  expect(listSyncRequests()).toHaveLength(2);
});

it('keeps a refused record pending and backs up the others', async () => {
  await device.saveNight(profileId);
  await device.database.write((connection) =>
    connection.runAsync('UPDATE nightRecords SET mood = 9', []),
  );

  await device.sync();

  expect(await device.listRecords('nightRecord')).toMatchObject([{ syncState: 'pending' }]);
  expect(await device.listRecords('achievement')).toMatchObject([{ syncState: 'synced' }]);
});

it('drops the token and keeps the data on 401', async () => {
  await device.saveNight(profileId);
  server.expireSessions();

  await expect(device.sync()).rejects.toMatchObject({ status: 401 });

  expect(await device.secureStore.getToken()).toBeNull();
  expect(await device.getStatus()).toMatchObject({
    isSignedIn: false,
    hasStopped: true,
    unsyncedCount: 2,
  });
});

it('ignores a 401 for a token that has been replaced', async () => {
  server.queueFault({ status: 401, beforeResponse: () => device.signIn() });

  await Promise.allSettled([device.sync()]);

  expect(await device.getStatus()).toMatchObject({ isSignedIn: true, hasStopped: false });
});

it('discards a response that arrives after the phone was erased', async () => {
  await device.saveNight(profileId);
  server.queueFault({ beforeResponse: () => erasePhone(device) });

  await device.sync();

  expect(await device.listRecords('nightRecord')).toEqual([]);
});

it('stops after 300 requests when the server never confirms a record', async () => {
  const syncChanges = jest.fn(async () => ({ changes: [], serverTime: null, hasMore: false }));
  await device.saveNight(profileId);
  device.api.syncChanges = syncChanges;

  await expect(device.sync()).rejects.toThrow('MAX_REQUEST_COUNT');

  expect(syncChanges).toHaveBeenCalledTimes(300);
});

it('unlocks a badge that only the merged history earns', async () => {
  const secondDevice = await createSecondDevice();
  await device.saveNight(profileId, { nightDate: '2027-01-08' });
  await device.saveNight(profileId, { nightDate: '2027-01-09' });
  await secondDevice.saveNight(profileId, { nightDate: '2027-01-10' });

  await device.sync();
  await secondDevice.sync();

  expect(await secondDevice.write(listAchievements, profileId)).toContainEqual(
    expect.objectContaining({ code: 'dry-streak-3', syncState: 'synced' }),
  );
});

it('moves treatmentStart back to a night that another phone recorded', async () => {
  const secondDevice = await createSecondDevice();
  await device.write(updateProfile, { id: profileId, treatmentStart: '2027-01-09' });
  await secondDevice.saveNight(profileId, { nightDate: '2027-01-03' });

  await secondDevice.sync();
  await device.sync();

  expect(await device.listRecords('profile')).toMatchObject([{ treatmentStart: '2027-01-03' }]);
});
