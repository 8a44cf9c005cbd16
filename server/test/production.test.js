import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { describe, it } from 'node:test';
import { postJson } from './helpers/postJson.js';
import { startProductionServer } from './helpers/productionServer.js';
import { spawnScript } from './helpers/serverProcess.js';
import { createTemporaryDatabase } from './helpers/temporaryDatabase.js';

// Never connected to: each test that uses these values fails before startup completes.
const SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1/morrow_test_missing',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'sign-in@example.com',
  SIGN_IN_CODE_SECRET: 'a'.repeat(32),
  PORT: '0',
};

const INVALID_SETTINGS = [
  ...Object.keys(SETTINGS).flatMap((name) => [
    [name, undefined],
    [name, ''],
  ]),
  ['SIGN_IN_CODE_SECRET', 'short'],
  ['SMTP_URL', 'smtp://user:pass/word@127.0.0.1'],
  ['TRUST_PROXY', 'true'],
];

describe('production entry point', () => {
  async function startServer(context) {
    const server = await startProductionServer();
    context.after(server.stop);
    return server;
  }

  for (const [name, value] of INVALID_SETTINGS) {
    it(`exits with one line that names ${name} when it is ${JSON.stringify(value)}`, async () => {
      const serverProcess = spawnScript('src/server.js', { ...SETTINGS, [name]: value });

      const { exitCode, output } = await serverProcess.exited;

      assert.equal(exitCode, 1);
      assert.match(output, new RegExp(`^.*${name}.*\n$`));
    });
  }

  it('signs in with a code delivered by SMTP', async (context) => {
    const { baseUrl, smtpServer } = await startServer(context);
    const email = 'sam@example.com';
    await postJson(`${baseUrl}/auth/request`, { email });

    const code = smtpServer.getLatestCode(email);

    assert.equal((await postJson(`${baseUrl}/auth/verify`, { email, code })).status, 200);
  });

  it('answers 503 when the SMTP server refuses the message', async (context) => {
    const { baseUrl } = await startServer(context);

    const response = await postJson(`${baseUrl}/auth/request`, { email: 'rejected@example.com' });

    assert.equal(response.status, 503);
  });

  it('finishes a request in flight after SIGTERM and exits with 0', async (context) => {
    const { baseUrl, serverProcess } = await startServer(context);
    const request = createHttpRequest(`${baseUrl}/auth/request`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', connection: 'keep-alive' },
    });
    request.write('{"email":');
    await serverProcess.waitForOutput(/incoming request/);

    const exited = serverProcess.stop();
    await serverProcess.waitForOutput(/Shutting down/);
    const [response] = await once(request.end('"sam@example.com"}'), 'response');

    assert.equal(response.statusCode, 204);
    assert.equal((await exited).exitCode, 0);
  });
});

describe('migration entry point', () => {
  it('migrates an empty database with only DATABASE_URL set', async (context) => {
    const { databaseUrl, queryRows, drop } = await createTemporaryDatabase();
    context.after(drop);
    await queryRows('DROP SCHEMA public CASCADE; CREATE SCHEMA public');

    const { exitCode } = await spawnScript('src/migrate.js', { DATABASE_URL: databaseUrl }).exited;

    assert.equal(exitCode, 0);
    assert.deepEqual(await queryRows('SELECT FROM records'), []);
  });
});
