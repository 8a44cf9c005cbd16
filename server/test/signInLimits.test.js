import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { countStatusCodes, getWrongCode, setUpTestApp } from './helpers/testApp.js';

describe('sign-in limits', () => {
  const server = setUpTestApp();

  async function exhaustAttempts() {
    const code = await server.receiveCode();
    await countStatusCodes(10, () => server.verifyCode(getWrongCode(code)));
    return code;
  }

  function advanceWindowAge(interval) {
    const sql = 'UPDATE sign_in_codes SET window_ends_at = window_ends_at - $1::interval';
    return server.database.queryRows(sql, [interval]);
  }

  function requestCodeFromAddress(instance, index) {
    return instance.sendRequest('POST', '/auth/request', {
      body: { email: `user${index}@example.com` },
      headers: { 'x-forwarded-for': `192.0.2.${index}` },
    });
  }

  it('allows 10 concurrent sends per email across instances', async () => {
    const instances = [server, server.createInstance()];

    const counts = await countStatusCodes(20, (index) => instances[index % 2].requestCode());

    assert.deepEqual(counts, { 204: 10, 429: 10 });
  });

  it('allows 10 concurrent attempts per email across instances', async () => {
    const instances = [server, server.createInstance()];
    const wrongCode = getWrongCode(await server.receiveCode());

    const counts = await countStatusCodes(20, (index) =>
      instances[index % 2].verifyCode(wrongCode),
    );

    assert.deepEqual(counts, { 400: 10, 429: 10 });
  });

  it('refuses the correct code after 10 attempts', async () => {
    const code = await exhaustAttempts();

    assert.equal((await server.verifyCode(code)).statusCode, 429);
  });

  it('keeps the attempt count when a new code is sent within 24 hours', async () => {
    await exhaustAttempts();
    await advanceWindowAge('23 hours');

    assert.equal((await server.verifyCode(await server.receiveCode())).statusCode, 429);
  });

  it('resets the attempt count after 24 hours', async () => {
    await exhaustAttempts();
    await advanceWindowAge('24 hours');

    assert.equal((await server.verifyCode(await server.receiveCode())).statusCode, 200);
  });

  it('resets the send count after 24 hours', async () => {
    await countStatusCodes(10, () => server.requestCode());
    await advanceWindowAge('24 hours');

    assert.deepEqual(await countStatusCodes(11, () => server.requestCode()), { 204: 10, 429: 1 });
  });

  it('does not count sends that failed', async (context) => {
    context.mock.method(server.mailer, 'sendSignInCode', () => Promise.reject(new Error('SMTP')));
    await countStatusCodes(10, () => server.requestCode());
    context.mock.restoreAll();

    assert.equal((await server.requestCode()).statusCode, 204);
  });

  it('allows 30 requests per client address, ignoring X-Forwarded-For by default', async () => {
    const counts = await countStatusCodes(31, (index) => requestCodeFromAddress(server, index));

    assert.deepEqual(counts, { 204: 30, 429: 1 });
  });

  it('takes the client address from X-Forwarded-For when TRUST_PROXY matches', async () => {
    const instance = server.createInstance({ TRUST_PROXY: 'loopback' });

    const counts = await countStatusCodes(31, (index) => requestCodeFromAddress(instance, index));

    assert.deepEqual(counts, { 204: 31 });
  });

  it('deletes only expired codes at startup', async () => {
    await server.requestCode('expired@example.com');
    await advanceWindowAge('25 hours');
    const code = await server.receiveCode();

    await server.createInstance().app.ready();

    assert.equal((await server.database.queryRows('SELECT FROM sign_in_codes')).length, 1);
    assert.equal((await server.verifyCode(code)).statusCode, 200);
  });
});
