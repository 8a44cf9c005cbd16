import { buildProfileFields } from '@/test/builders';
import { startFakeServer } from '@/test/fakeServer';
import { startRealServer } from '@/test/realServer';
import { createTestDevice } from '@/test/testDevice';
import { createApi } from '../client';

const TIMESTAMP = '2027-01-11T07:00:00.000Z';

function buildChange(index, overrides) {
  return {
    ...buildProfileFields(),
    type: 'profile',
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    reminderTime: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deleted: false,
    ...overrides,
  };
}

describe.each([
  ['fake', startFakeServer],
  ['real', startRealServer],
])('the %s server', (_, startServer) => {
  let server, api, email, token;
  let accountCount = 0;

  async function signIn(signInEmail = email) {
    await api.requestCode({ email: signInEmail });
    return api.verifyCode({ email: signInEmail, code: server.getLatestCode(signInEmail) });
  }
  const push = (changes, since = null) => api.syncChanges(token, { since, changes });

  beforeAll(async () => {
    server = await startServer();
    api = createApi(server.baseUrl);
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    accountCount += 1;
    email = `account${accountCount}@example.com`;
    ({ token } = await signIn());
  });

  it('refuses a used code with 400', async () => {
    const code = server.getLatestCode(email);

    await expect(api.verifyCode({ email, code })).rejects.toMatchObject({ status: 400 });
  });

  it('refuses the 11th attempt with 429', async () => {
    const verifyCode = () => api.verifyCode({ email, code: server.getLatestCode(email) });
    await Promise.allSettled(Array.from({ length: 9 }, verifyCode));

    await expect(verifyCode()).rejects.toMatchObject({ status: 429 });
  });

  it('returns the undeleted profiles at sign-in', async () => {
    await push([buildChange(1), buildChange(2, { deleted: true })]);

    expect((await signIn()).profiles).toEqual([buildChange(1)]);
  });

  it('returns the changes that it just stored', async () => {
    expect(await push([buildChange(1)])).toMatchObject({
      changes: [buildChange(1)],
      hasMore: false,
    });
  });

  it('keeps the stored record when a change is not newer', async () => {
    await push([buildChange(1)]);

    const { changes } = await push([buildChange(1, { nickname: 'Alex' })]);

    expect(changes).toMatchObject([{ nickname: 'Sam' }]);
  });

  it('returns since as serverTime when nothing has changed', async () => {
    const { serverTime } = await push([buildChange(1)]);

    expect(await push([], serverTime)).toEqual({ changes: [], serverTime, hasMore: false });
  });

  it('returns 200 records a page, oldest first', async () => {
    await push(Array.from({ length: 200 }, (__, index) => buildChange(index)));

    const firstPage = await push([buildChange(200)]);
    const secondPage = await push([], firstPage.serverTime);

    expect([firstPage.changes.length, firstPage.hasMore]).toEqual([200, true]);
    expect(secondPage).toMatchObject({ changes: [buildChange(200)], hasMore: false });
  });

  it('names an invalid record and stores none of its batch', async () => {
    const invalidChange = buildChange(2, { birthYear: 1 });

    await expect(push([buildChange(1), invalidChange])).rejects.toMatchObject({
      status: 400,
      recordId: invalidChange.id,
    });
    expect(await server.listRecords(email)).toEqual([]);
  });

  it('refuses a revoked token with 401', async () => {
    await api.deleteSession(token);

    await expect(push([])).rejects.toMatchObject({ status: 401 });
  });

  it('deletes the records and sessions of an account', async () => {
    await push([buildChange(1)]);

    await api.deleteAccountData(token);

    await expect(push([])).rejects.toMatchObject({ status: 401 });
    expect((await signIn()).profiles).toEqual([]);
  });

  it('carries a diary from one database to another, field for field', async () => {
    const [sender, receiver] = [await createTestDevice(server), await createTestDevice(server)];
    const dose = {
      medicationId: buildChange(1).id,
      medicationNameSnapshot: 'Desmopressin',
      doseTextSnapshot: '120 µg',
      taken: true,
    };
    const profileId = await sender.createProfile({ nickname: 'Zoë 🦊' });
    await sender.saveNight(profileId, { outcome: 'wet', note: '"Tired"\n<3', doses: [dose] });

    for (const device of [sender, receiver]) {
      await device.signIn({ email });
      await device.sync();
    }

    for (const recordType of ['profile', 'nightRecord', 'medicationDose', 'achievement']) {
      const [record] = await sender.listRecords(recordType);
      expect(await receiver.listRecords(recordType)).toEqual([{ ...record, syncState: 'synced' }]);
    }
  });
});
