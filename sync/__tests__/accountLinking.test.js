import { deleteRecords } from '@/db/localEdits';
import { startFakeServer } from '@/test/fakeServer';
import { createTestDevice, EMAIL } from '@/test/testDevice';
import { getLinkQuestions } from '../accountLinking';
import { deleteOrphanedToken, signOut } from '../session';

const OTHER_EMAIL = 'alex@example.com';

let server, device, profileId;

const getQuestions = async (targetDevice, email) =>
  targetDevice.write(getLinkQuestions, await targetDevice.verifyEmail(email));

async function removeProfiles() {
  const profiles = await device.listRecords('profile');
  await device.database.write((connection) =>
    deleteRecords(connection, 'profile', profiles, device.now),
  );
}

beforeEach(async () => {
  server = startFakeServer();
  device = await createTestDevice(server);
  profileId = await device.createProfile();
  await device.saveNight(profileId, { nightDate: '2027-01-09' });
  await device.signIn();
  await device.sync();
});

afterEach(() => server.stop());

describe('after signing out', () => {
  beforeEach(() => signOut(device));

  it('asks nothing for the same account', async () => {
    expect(await getQuestions(device)).toMatchObject({
      accountSwitch: null,
      unmatchedProfiles: [],
    });
  });

  it('counts the records that were never backed up for another account', async () => {
    await device.saveNight(profileId);

    expect((await getQuestions(device, OTHER_EMAIL)).accountSwitch).toMatchObject({
      previousEmail: 'sam@example.com',
      unsyncedCount: 1,
    });
  });

  it('copies synced records into another account', async () => {
    await device.signIn({ email: OTHER_EMAIL });
    await device.sync();

    expect(server.listRecords(OTHER_EMAIL)).toEqual(server.listRecords(EMAIL));
  });

  it('uploads nothing of diaries that the user chose to remove', async () => {
    await device.signIn({ email: OTHER_EMAIL, shouldKeepDiaries: false });
    await device.sync();

    expect(server.listRecords(OTHER_EMAIL)).toEqual([]);
  });

  it('copies no deletions into another account from a phone without diaries', async () => {
    await removeProfiles();

    await device.signIn({ email: OTHER_EMAIL });
    await device.sync();

    expect(server.listRecords(OTHER_EMAIL)).toEqual([]);
  });

  it('does not offer to join a diary that this phone has removed', async () => {
    await removeProfiles();
    await device.createProfile();

    expect((await getQuestions(device)).candidateProfiles).toEqual([]);
  });

  it('stays signed out when the token cannot be saved', async () => {
    device.secureStore.setToken = () => Promise.reject(new Error('Keychain is locked'));

    await expect(device.signIn()).rejects.toThrow('Keychain is locked');

    expect(await device.getStatus()).toMatchObject({ isSignedIn: false, unsyncedCount: 0 });
  });
});

describe('on a phone with a diary of its own', () => {
  let secondDevice, secondProfileId;

  beforeEach(async () => {
    secondDevice = await createTestDevice(server);
    secondProfileId = await secondDevice.createProfile({ nickname: 'Sammy' });
    await secondDevice.saveNight(secondProfileId);
  });

  it('asks who the diary belongs to', async () => {
    expect(await getQuestions(secondDevice)).toMatchObject({
      unmatchedProfiles: [{ nickname: 'Sammy' }],
      candidateProfiles: [{ nickname: 'Sam' }],
    });
  });

  it('joins the diaries of the same person', async () => {
    await secondDevice.signIn({ targetProfileIds: { [secondProfileId]: profileId } });
    await secondDevice.sync();
    await device.sync();

    expect(await device.listRecords('profile')).toHaveLength(1);
    expect(await device.listRecords('nightRecord')).toMatchObject([{ profileId }, { profileId }]);
  });

  it('keeps the diary of someone else separate', async () => {
    await secondDevice.signIn({ targetProfileIds: { [secondProfileId]: null } });
    await secondDevice.sync();
    await device.sync();

    expect(await device.listRecords('profile')).toHaveLength(2);
  });
});

describe('the token', () => {
  it('is deleted when it outlasts a reinstall', async () => {
    const reinstalledDevice = await createTestDevice(server, { secureStore: device.secureStore });

    await deleteOrphanedToken(reinstalledDevice);

    expect(await device.secureStore.getToken()).toBeNull();
  });

  it('is kept at launch while signed in', async () => {
    await deleteOrphanedToken(device);

    expect(await device.secureStore.getToken()).toEqual(expect.any(String));
  });

  it('stops the backup when it is missing', async () => {
    await device.secureStore.deleteToken();

    await device.sync();

    expect(await device.getStatus()).toMatchObject({ isSignedIn: false, hasStopped: true });
  });
});
