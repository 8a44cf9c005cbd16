import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildNightRecord, buildProfile } from './helpers/records.js';
import { setUpTestApp } from './helpers/testApp.js';

describe('accounts', () => {
  const server = setUpTestApp();

  const deleteAccount = (token) => server.sendRequest('DELETE', '/account/data', { token });

  it("does not return another account's records", async () => {
    const { token } = await server.signIn();
    await server.syncChanges(token, [buildProfile(), buildNightRecord()]);

    const otherSession = await server.signIn('other@example.com');

    assert.deepEqual(otherSession.profiles, []);
    assert.deepEqual(await server.pullChanges(otherSession.token), []);
  });

  it("does not overwrite another account's record with the same id", async () => {
    const { token } = await server.signIn();
    const otherSession = await server.signIn('other@example.com');
    const record = buildNightRecord();
    const otherRecord = { ...record, note: 'other', updatedAt: '2028-01-01T00:00:00.000Z' };

    await server.syncChanges(token, [record]);
    await server.syncChanges(otherSession.token, [otherRecord]);

    assert.deepEqual(await server.pullChanges(token), [record]);
    assert.deepEqual(await server.pullChanges(otherSession.token), [otherRecord]);
  });

  it('deletes the email, the records and every session', async () => {
    const { token } = await server.signIn();
    await server.signIn();
    await server.syncChanges(token, [buildNightRecord()]);

    const response = await deleteAccount(token);

    assert.equal(response.statusCode, 204);
    const rows = await server.database.queryRows(
      'SELECT FROM accounts UNION ALL SELECT FROM sessions UNION ALL SELECT FROM records',
    );
    assert.deepEqual(rows, []);
  });

  it('keeps other accounts when one is deleted', async () => {
    const { token } = await server.signIn();
    const otherSession = await server.signIn('other@example.com');
    const record = buildNightRecord();
    await server.syncChanges(otherSession.token, [record]);

    await deleteAccount(token);

    assert.deepEqual(await server.pullChanges(otherSession.token), [record]);
  });

  it('gives a new accountId to an email that signs in after deletion', async () => {
    const { token, accountId } = await server.signIn();
    await deleteAccount(token);

    const nextSession = await server.signIn();

    assert.match(nextSession.accountId, /^[0-9a-f-]{36}$/);
    assert.notEqual(nextSession.accountId, accountId);
  });

  it('answers 401 to a sync whose account is deleted after authentication', async () => {
    const instance = server.createInstance();
    const { token } = await server.signIn();
    instance.app.addHook('preHandler', async () => {
      await deleteAccount(token);
    });

    assert.equal((await instance.syncChanges(token, [buildNightRecord()])).statusCode, 401);
  });
});
