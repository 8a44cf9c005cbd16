import { generateDiary } from '@/dev/samples/generateDiary';
import { seedDiary } from '@/dev/samples/seedDiary';
import { erasePhone } from '@/sync/dataDeletion';
import { createBackupText, readBackupText, restoreBackupText } from '@/test/backupFiles';
import { startFakeServer } from '@/test/fakeServer';
import { createTestDevice } from '@/test/testDevice';
import { listBackupRecords } from '../backupFileRecords';
import { clearCheckIn } from '../checkIns';
import { deleteRecords } from '../localEdits';
import { RECORD_TABLES } from '../recordTables';

const RECORD_TYPES = Object.keys(RECORD_TABLES);
let server, device, text, fileProfileId;

beforeEach(async () => {
  server = startFakeServer();
  device = await createTestDevice(server);
  text = await createBackupText();
  fileProfileId = JSON.parse(text).records.profile[0].id;
});

afterEach(() => server.stop());

const listRows = async (targetDevice) =>
  (await Promise.all(RECORD_TYPES.map(targetDevice.listRecords))).flat();
const listDistinctValues = (rows, field) => [...new Set(rows.map((row) => row[field]))];
const listNights = async (targetDevice) =>
  (await targetDevice.database.read(listBackupRecords)).nightRecord.map(
    ({ nightDate, outcome }) => `${nightDate} ${outcome}`,
  );

async function deleteAllRecords(recordTypes) {
  for (const recordType of recordTypes) {
    const records = await device.listRecords(recordType);
    await device.write((connection, _, now) => deleteRecords(connection, recordType, records, now));
  }
}

it('restores two ten-year diaries record for record after Delete all data', async () => {
  for (const nickname of ['Sam', 'Robin']) {
    const options = { nightCount: 3650, lastNightDate: '2027-01-10', profile: { nickname } };
    await seedDiary(device.database, generateDiary(options), device.now);
  }
  const expectedRows = await listRows(device);
  const savedText = await readBackupText(device.database);
  await erasePhone(device);
  device.now = new Date('2027-02-01T00:00:00.000Z');

  await restoreBackupText(device, savedText);

  expect(await device.listRecords('nightRecord')).toHaveLength(7300);
  expect(await listRows(device)).toEqual(expectedRows);
});

it('changes nothing when a file is restored twice', async () => {
  await restoreBackupText(device, text);
  const expectedRows = await listRows(device);
  device.now = new Date('2027-02-01T00:00:00.000Z');

  expect(await restoreBackupText(device, text)).toBe(0);
  expect(await listRows(device)).toEqual(expectedRows);
});

it('keeps a night that was edited after the file was saved', async () => {
  await restoreBackupText(device, text);
  await device.saveNight(fileProfileId, { nightDate: '2027-01-05', outcome: 'wet' });

  await restoreBackupText(device, text);

  expect(await listNights(device)).toContain('2027-01-05 wet');
});

it('replaces a night that is older than the file’s', async () => {
  const otherDevice = await createTestDevice(server);
  await restoreBackupText(device, text);
  await restoreBackupText(otherDevice, text);
  await otherDevice.saveNight(fileProfileId, { nightDate: '2027-01-05', outcome: 'wet' });

  await restoreBackupText(device, await readBackupText(otherDevice.database));

  expect(await listNights(device)).toContain('2027-01-05 wet');
});

it('marks restored records local while signed out', async () => {
  await restoreBackupText(device, text);

  expect(listDistinctValues(await listRows(device), 'syncState')).toEqual(['local']);
});

it('marks restored records pending while signed in', async () => {
  await device.signIn();

  await restoreBackupText(device, text);

  expect(listDistinctValues(await listRows(device), 'syncState')).toEqual(['pending']);
});

it('restores a removed diary on every phone, even with the clock behind', async () => {
  const otherDevice = await createTestDevice(server);
  await device.signIn();
  await restoreBackupText(device, text);
  await deleteAllRecords(RECORD_TYPES);
  await device.sync();
  device.now = new Date('2027-01-01T00:00:00.000Z');

  await restoreBackupText(device, text);
  await device.sync();
  await otherDevice.signIn();
  await otherDevice.sync();

  expect(await listNights(otherDevice)).toEqual([
    '2027-01-05 dry',
    '2027-01-06 wet',
    '2027-01-07 dry',
  ]);
});

describe('the saved file', () => {
  beforeEach(() => restoreBackupText(device, text));

  it('leaves out a cleared night and its dose', async () => {
    await device.write(clearCheckIn, { profileId: fileProfileId, nightDate: '2027-01-05' });

    const { nightRecord, medicationDose } = await device.database.read(listBackupRecords);

    expect([nightRecord.length, medicationDose.length]).toEqual([2, 2]);
  });

  it('leaves out records whose profile is a tombstone', async () => {
    await deleteAllRecords(['profile']);

    expect(Object.values(await device.database.read(listBackupRecords)).flat()).toEqual([]);
  });
});

describe('an unknown profile', () => {
  let localProfileId;

  beforeEach(async () => {
    localProfileId = await device.createProfile({ treatmentStart: '2027-01-07' });
    await device.saveNight(localProfileId, { nightDate: '2027-01-07', outcome: 'wet' });
  });

  it('becomes a second diary when it is someone else', async () => {
    await restoreBackupText(device, text);

    const { profile } = await device.database.read(listBackupRecords);
    expect(listDistinctValues(profile, 'nickname')).toEqual(['Zoë', 'Sam']);
  });

  it('joins the nights of the same person, where the later edit wins', async () => {
    await restoreBackupText(device, text, localProfileId);

    expect(await listNights(device)).toEqual([
      '2027-01-05 dry',
      '2027-01-06 wet',
      '2027-01-07 wet',
    ]);
  });

  it('gives the same person’s profile the earlier treatment start', async () => {
    await restoreBackupText(device, text, localProfileId);

    expect(await device.listRecords('profile')).toMatchObject([
      { id: localProfileId, nickname: 'Sam', treatmentStart: '2027-01-01' },
    ]);
  });

  it('is recognised after a join, so restoring again changes nothing', async () => {
    await restoreBackupText(device, text, localProfileId);
    const expectedRows = await listRows(device);
    device.now = new Date('2027-02-01T00:00:00.000Z');

    expect(await restoreBackupText(device, text)).toBe(0);
    expect(await listRows(device)).toEqual(expectedRows);
  });

  it('is refused when the same person’s diary is gone', async () => {
    await deleteAllRecords(['profile']);

    await expect(restoreBackupText(device, text, localProfileId)).rejects.toThrow(
      'No profile has targetProfileId',
    );
  });
});
