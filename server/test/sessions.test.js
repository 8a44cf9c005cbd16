import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setUpTestApp } from './helpers/testApp.js';

describe('sessions', () => {
  const server = setUpTestApp();

  function advanceIdleTime(interval) {
    const sql = 'UPDATE sessions SET last_used_at = last_used_at - $1::interval';
    return server.database.queryRows(sql, [interval]);
  }

  for (const [method, url] of [
    ['POST', '/sync'],
    ['DELETE', '/auth/session'],
    ['DELETE', '/account/data'],
  ]) {
    it(`answers 401 to ${method} ${url} without a token`, async () => {
      assert.equal((await server.sendRequest(method, url)).statusCode, 401);
    });

    it(`answers 401 to ${method} ${url} with an unknown token`, async () => {
      await server.signIn();

      assert.equal((await server.sendRequest(method, url, { token: 'unknown' })).statusCode, 401);
    });
  }

  it('revokes only the token that signs out', async () => {
    const { token } = await server.signIn();
    const otherSession = await server.signIn();

    const response = await server.sendRequest('DELETE', '/auth/session', { token });

    assert.equal(response.statusCode, 204);
    assert.equal((await server.syncChanges(token)).statusCode, 401);
    assert.equal((await server.syncChanges(otherSession.token)).statusCode, 200);
  });

  it('expires a session after 90 idle days', async () => {
    const { token } = await server.signIn();
    await advanceIdleTime('90 days');

    assert.equal((await server.syncChanges(token)).statusCode, 401);
  });

  it('restarts the idle timeout on use', async () => {
    const { token } = await server.signIn();
    await advanceIdleTime('89 days');
    await server.syncChanges(token);
    await advanceIdleTime('89 days');

    assert.equal((await server.syncChanges(token)).statusCode, 200);
  });

  it('stores the SHA-256 of the token', async () => {
    const { token } = await server.signIn();

    const rows = await server.database.queryRows(
      'SELECT token_hash = sha256($1) AS "isHash" FROM sessions',
      [Buffer.from(token)],
    );

    assert.deepEqual(rows, [{ isHash: true }]);
  });

  it('deletes only expired sessions at startup', async () => {
    await server.signIn('expired@example.com');
    await advanceIdleTime('90 days');
    const { accountId } = await server.signIn();

    await server.createInstance().app.ready();

    const rows = await server.database.queryRows('SELECT account_id FROM sessions');
    assert.deepEqual(rows, [{ account_id: accountId }]);
  });
});
