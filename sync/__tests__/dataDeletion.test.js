import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { prepareDatabase } from '@/db/database';
import { saveNightDraft } from '@/db/nightDrafts';
import { seedDiary } from '@/dev/samples/seedDiary';
import { buildNightRecords, buildProfileFields } from '@/test/builders';
import { startFakeServer } from '@/test/fakeServer';
import { openSqliteConnection } from '@/test/sqliteConnection';
import { createTestDevice, EMAIL } from '@/test/testDevice';
import { deleteBackup, erasePhone, SignInRequiredError } from '../dataDeletion';
import { signOut } from '../session';

let server, directory, device;

beforeEach(async () => {
  server = startFakeServer();
  directory = mkdtempSync(join(tmpdir(), 'morrow-'));
  const database = await prepareDatabase(openSqliteConnection(join(directory, 'morrow.db')));
  device = await createTestDevice(server, { database });
});

afterEach(() => {
  server.stop();
  rmSync(directory, { recursive: true });
});

it('leaves no readable row in the database files', async () => {
  const profile = buildProfileFields({ nickname: 'Samira', treatmentStart: '2026-01-01' });
  const nightRecords = buildNightRecords('2026-01-01', 'W'.repeat(300));
  const profileId = await seedDiary(device.database, { profile, nightRecords }, device.now);
  await device.saveNight(profileId, { note: 'Sleepover' });
  await device.write(saveNightDraft, {
    profileId,
    nightDate: '2027-01-11',
    draft: { note: 'Cocoa' },
  });
  await device.signIn();
  await device.sync();
  const texts = ['Samira', 'Sleepover', 'Cocoa', '2026-', profileId, EMAIL];
  const findStoredTexts = () => {
    const files = readdirSync(directory).map((name) => readFileSync(join(directory, name)));
    return texts.filter((text) => files.some((bytes) => bytes.includes(text)));
  };
  expect(findStoredTexts()).toEqual(texts);

  await erasePhone(device);

  expect(findStoredTexts()).toEqual([]);
});

it('sends nothing from a phone that never signed in', async () => {
  await deleteBackup(device);

  expect(server.requests).toEqual([]);
});

it('requires a sign-in from a phone that has signed out', async () => {
  await device.signIn();
  await signOut(device);

  await expect(deleteBackup(device)).rejects.toThrow(SignInRequiredError);
});

it('requires a sign-in when the session has expired', async () => {
  await device.signIn();
  server.expireSessions();

  await expect(deleteBackup(device)).rejects.toThrow(SignInRequiredError);
});
