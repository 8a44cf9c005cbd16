import { seedDiary } from '@/dev/samples/seedDiary';
import { createBackupText, restoreBackupText } from '@/test/backupFiles';
import { buildDose, buildNightRecord, buildProfileFields } from '@/test/builders';
import { DESMOPRESSIN } from '@/test/diaries';
import { startFakeServer } from '@/test/fakeServer';
import { createTestDevice } from '@/test/testDevice';
import { listMedications } from '../medications';
import { listNightRecords } from '../nightRecords';
import { reconcileDiaries } from '../recordMerges';

const DUPLICATE = {
  ...DESMOPRESSIN,
  id: '0a0c2f0e-6a53-4c0b-9d55-0d6c1b6f7a02',
  startDate: '2026-12-20',
};
const buildNight = (nightDate, medication) =>
  buildNightRecord({ nightDate, doses: [buildDose(medication)] });
let server, device;

beforeEach(async () => {
  server = startFakeServer();
  device = await createTestDevice(server);
});

afterEach(() => server.stop());

const seedProfile = (diary) =>
  seedDiary(device.database, { profile: buildProfileFields(), ...diary }, device.now);
const readMedications = (profileId) =>
  device.database.read((connection) => listMedications(connection, profileId));

describe('after a merge that brings a second entry of one prescription', () => {
  let profileId;

  beforeEach(async () => {
    profileId = await seedProfile({
      medications: [DESMOPRESSIN, DUPLICATE],
      nightRecords: [buildNight('2027-01-02', DESMOPRESSIN), buildNight('2027-01-03', DUPLICATE)],
    });
    await device.database.write((connection) => reconcileDiaries(connection, device.now));
  });

  it('keeps the entry with the lower id, covering both periods', async () => {
    expect(await readMedications(profileId)).toMatchObject([
      { id: DUPLICATE.id, startDate: '2026-12-20', endDate: null },
    ]);
  });

  it('keeps every dose', async () => {
    const nightRecords = await device.database.read((connection) =>
      listNightRecords(connection, profileId, { from: '2027-01-02', to: '2027-01-03' }),
    );

    const expectedNight = { doses: [{ medicationId: DUPLICATE.id, taken: true }] };
    expect(nightRecords).toMatchObject([expectedNight, expectedNight]);
  });
});

describe('after a file joins a diary with the same prescription', () => {
  let profileId, text;

  beforeEach(async () => {
    profileId = await seedProfile({
      medications: [DUPLICATE],
      nightRecords: [buildNight('2027-01-05', DUPLICATE)],
    });
    text = await createBackupText();
    await restoreBackupText(device, text, profileId);
  });

  it('lists the medication once', async () => {
    expect(await readMedications(profileId)).toHaveLength(1);
  });

  it('stores nothing on a second restore', async () => {
    expect(await restoreBackupText(device, text)).toBe(0);
  });
});
