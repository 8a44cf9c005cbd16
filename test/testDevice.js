import { createApi } from '@/api/client';
import { getBackupStatus } from '@/db/account';
import { saveCheckIn } from '@/db/checkIns';
import { createProfile } from '@/db/profiles';
import { selectRecords } from '@/db/recordTables';
import { linkAccount } from '@/sync/accountLinking';
import { createSyncRunner } from '@/sync/syncLoop';
import { buildNightRecord, buildProfileFields } from './builders';
import { createFakeSecureStore } from './fakes/secureStore';
import { createTestDatabase } from './testDatabase';

export const EMAIL = 'sam@example.com';

/** A phone without screens: the app's own database and sync code, with a settable clock. */
export async function createTestDevice(server, overrides) {
  const services = {
    database: await createTestDatabase(),
    api: createApi(server.baseUrl),
    secureStore: createFakeSecureStore(),
    ...overrides,
  };
  const { database, api } = services;

  const device = {
    ...services,
    now: new Date('2027-01-11T07:00:00.000Z'),
    sync: createSyncRunner(services, { getNow: () => device.now, onRecordsReceived() {} }),
    /** Runs a db/ function of the form `(connection, input, now)`. */
    write: (task, input) => database.write((connection) => task(connection, input, device.now)),
    createProfile: (fields) => device.write(createProfile, buildProfileFields(fields)),
    saveNight: (profileId, fields) =>
      device.write(saveCheckIn, { ...buildNightRecord(fields), profileId }),
    listRecords: (recordType) =>
      database.read((connection) => selectRecords(connection, recordType, 'ORDER BY id')),
    getStatus: () => database.read(getBackupStatus),
    async verifyEmail(email = EMAIL) {
      await api.requestCode({ email });
      return { ...(await api.verifyCode({ email, code: server.getLatestCode(email) })), email };
    },
    async signIn({ email, ...answers } = {}) {
      const allAnswers = { shouldKeepDiaries: true, targetProfileIds: {}, ...answers };
      await linkAccount(services, await device.verifyEmail(email), allAnswers, device.now);
    },
  };
  return device;
}
