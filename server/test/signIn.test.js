import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildNightRecord, buildProfile } from './helpers/records.js';
import { countStatusCodes, EMAIL, getWrongCode, setUpTestApp } from './helpers/testApp.js';

describe('sign-in', () => {
  const server = setUpTestApp();

  function advanceCodeAge(interval) {
    const sql = 'UPDATE sign_in_codes SET expires_at = expires_at - $1::interval';
    return server.database.queryRows(sql, [interval]);
  }

  it('exchanges a 6-digit code for a token that can sync', async () => {
    const { token } = await server.signIn();

    assert.match(server.sentCodes[0], /^\d{6}$/);
    assert.equal((await server.syncChanges(token)).statusCode, 200);
  });

  it('answers 204 for both known and unknown emails', async () => {
    await server.signIn();

    assert.equal((await server.requestCode(EMAIL)).statusCode, 204);
    assert.equal((await server.requestCode('unknown@example.com')).statusCode, 204);
  });

  it('creates no account before a code is verified', async () => {
    await server.requestCode();

    assert.deepEqual(await server.database.queryRows('SELECT FROM accounts'), []);
  });

  it('resolves an email to one account regardless of case and surrounding spaces', async () => {
    const firstSession = await server.signIn(' Sam@Example.com ');
    const secondSession = await server.signIn('sam@example.com');

    assert.match(firstSession.accountId, /^[0-9a-f-]{36}$/);
    assert.equal(secondSession.accountId, firstSession.accountId);
  });

  it('accepts a pasted code that contains whitespace', async () => {
    const code = await server.receiveCode();

    const response = await server.verifyCode(`${code.slice(0, 3)} ${code.slice(3)}\n`);

    assert.equal(response.statusCode, 200);
  });

  it('returns the undeleted profiles of the account', async () => {
    const { token } = await server.signIn();
    const profile = buildProfile({ nickname: 'Zo\0ë' });
    await server.syncChanges(token, [profile, buildProfile({ deleted: true }), buildNightRecord()]);

    assert.deepEqual((await server.signIn()).profiles, [profile]);
  });

  for (const email of ['', 'sam', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b', 7]) {
    it(`rejects the email ${JSON.stringify(email)}`, async () => {
      assert.equal((await server.requestCode(email)).statusCode, 400);
      assert.deepEqual(server.sentCodes, []);
    });
  }

  it('rejects a wrong code', async () => {
    const code = await server.receiveCode();

    assert.equal((await server.verifyCode(getWrongCode(code))).statusCode, 400);
  });

  it('accepts the correct code after a wrong one', async () => {
    const code = await server.receiveCode();
    await server.verifyCode(getWrongCode(code));

    assert.equal((await server.verifyCode(code)).statusCode, 200);
  });

  it('rejects a code that was sent to another email', async () => {
    const code = await server.receiveCode('other@example.com');

    assert.equal((await server.verifyCode(code, EMAIL)).statusCode, 400);
  });

  it('accepts a code after 9 minutes', async () => {
    const code = await server.receiveCode();
    await advanceCodeAge('9 minutes');

    assert.equal((await server.verifyCode(code)).statusCode, 200);
  });

  it('rejects a code after 10 minutes', async () => {
    const code = await server.receiveCode();
    await advanceCodeAge('10 minutes');

    assert.equal((await server.verifyCode(code)).statusCode, 400);
  });

  it('rejects a code that a resend has replaced', async () => {
    const replacedCode = await server.receiveCode();
    await server.requestCode();

    assert.equal((await server.verifyCode(replacedCode)).statusCode, 400);
  });

  it('accepts a code once among concurrent attempts', async () => {
    const code = await server.receiveCode();

    const counts = await countStatusCodes(8, () => server.verifyCode(code));

    assert.deepEqual(counts, { 200: 1, 400: 7 });
  });

  it('stores codes so that verifying one requires SIGN_IN_CODE_SECRET', async () => {
    const code = await server.receiveCode();
    const instance = server.createInstance({ SIGN_IN_CODE_SECRET: 'other-secret' });

    assert.equal((await instance.verifyCode(code)).statusCode, 400);
  });

  it('keeps the previous code valid when a resend fails', async (context) => {
    const code = await server.receiveCode();
    context.mock.method(server.mailer, 'sendSignInCode', () => Promise.reject(new Error('SMTP')));

    assert.equal((await server.requestCode()).statusCode, 503);
    assert.equal((await server.verifyCode(code)).statusCode, 200);
  });
});
