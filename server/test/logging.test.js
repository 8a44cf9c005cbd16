import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildNightRecord, buildProfile } from './helpers/records.js';
import { EMAIL, setUpTestApp } from './helpers/testApp.js';

const PRIVATE_TEXT = 'private-text';

describe('logging', () => {
  const server = setUpTestApp();

  function assertNotLogged(...values) {
    assert.match(server.getLog(), /request completed/);
    for (const value of values) {
      assert.ok(!server.getLog().includes(value), `log contains ${value}`);
    }
  }

  it('omits the email, code, token, client address and diary text', async () => {
    const { token } = await server.signIn();
    await server.syncChanges(token, [
      buildProfile({ nickname: PRIVATE_TEXT }),
      buildNightRecord({ note: PRIVATE_TEXT }),
    ]);

    assertNotLogged(EMAIL, token, PRIVATE_TEXT, '127.0.0.1');
    // Timestamps and durations contain arbitrary digit sequences.
    assert.doesNotMatch(server.getLog(), new RegExp(`(?<![\\d.])${server.sentCodes[0]}(?!\\d)`));
  });

  it('omits a malformed body', async () => {
    const headers = { 'content-type': 'application/json' };

    await server.sendRequest('POST', '/auth/request', { body: `{"email":${EMAIL}`, headers });

    assertNotLogged(EMAIL);
  });

  it('omits the URL of an unknown route', async () => {
    await server.sendRequest('GET', `/${PRIVATE_TEXT}?email=${EMAIL}`);

    assertNotLogged(PRIVATE_TEXT, EMAIL);
  });

  it('records the code of a database error without the failing row', async (context) => {
    const { queryRows } = server.database;
    const { token } = await server.signIn();
    await queryRows('ALTER TABLE records ADD CONSTRAINT fails CHECK (record_json::text::int > 0)');
    context.after(() => queryRows('ALTER TABLE records DROP CONSTRAINT fails'));

    await server.syncChanges(token, [buildNightRecord({ note: PRIVATE_TEXT })]);

    assert.match(server.getLog(), /"code":"22P02"/);
    assertNotLogged(PRIVATE_TEXT);
  });

  it('records the code of an SMTP error without the recipient', async (context) => {
    const error = Object.assign(new Error(`550 No mailbox\n    at ${EMAIL}`), {
      code: 'EENVELOPE',
      rejected: [EMAIL],
    });
    context.mock.method(server.mailer, 'sendSignInCode', () => Promise.reject(error));

    await server.requestCode();

    assert.match(server.getLog(), /"code":"EENVELOPE"/);
    assertNotLogged(EMAIL);
  });

  it('records the accountId of a deleted account at any LOG_LEVEL', async () => {
    const instance = server.createInstance({ LOG_LEVEL: 'silent' });
    const { token, accountId } = await instance.signIn();

    await instance.sendRequest('DELETE', '/account/data', { token });

    const logEntry = JSON.parse(instance.getLog());
    assert.deepEqual([logEntry.msg, logEntry.accountId], ['Account deleted', accountId]);
  });
});
