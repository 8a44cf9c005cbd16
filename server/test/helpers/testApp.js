import { after, afterEach, before, beforeEach } from 'node:test';
import { buildApp } from '../../src/app.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';

export const EMAIL = 'sam@example.com';

function createTestApp(databaseUrl, settings) {
  const logLines = [];
  const sentCodes = [];
  const mailer = { sendSignInCode: async ({ code }) => sentCodes.push(code) };
  const app = buildApp({
    config: {
      DATABASE_URL: databaseUrl,
      SIGN_IN_CODE_SECRET: 'test-secret',
      LOG_LEVEL: 'trace',
      ...settings,
    },
    mailer,
    logStream: { write: (line) => logLines.push(line) },
  });

  function sendRequest(method, url, { token, body, headers } = {}) {
    const authorization = token && { authorization: `Bearer ${token}` };
    return app.inject({ method, url, body, headers: { ...authorization, ...headers } });
  }

  const requestCode = (email = EMAIL) => sendRequest('POST', '/auth/request', { body: { email } });

  const verifyCode = (code, email = EMAIL) =>
    sendRequest('POST', '/auth/verify', { body: { email, code } });

  async function receiveCode(email) {
    await requestCode(email);
    return sentCodes.at(-1);
  }

  async function signIn(email) {
    return (await verifyCode(await receiveCode(email), email)).json();
  }

  const syncChanges = (token, changes = [], since = null) =>
    sendRequest('POST', '/sync', { token, body: { since, changes } });

  const pullChanges = async (token, since) => (await syncChanges(token, [], since)).json().changes;

  return {
    app,
    mailer,
    sentCodes,
    getLog: () => logLines.join(''),
    sendRequest,
    requestCode,
    verifyCode,
    receiveCode,
    signIn,
    syncChanges,
    pullChanges,
  };
}

/**
 * Registers hooks that give the file a temporary database, and each test empty tables and a new
 * app. The returned object holds that app's helpers; createInstance adds another app on the
 * same database.
 */
export function setUpTestApp() {
  const apps = [];
  const server = {
    createInstance(settings) {
      const instance = createTestApp(server.database.databaseUrl, settings);
      apps.push(instance.app);
      return instance;
    },
  };

  before(async () => {
    server.database = await createTemporaryDatabase();
  });
  beforeEach(async () => {
    await server.database.queryRows('DELETE FROM accounts; DELETE FROM sign_in_codes');
    Object.assign(server, server.createInstance());
  });
  afterEach(() => Promise.all(apps.splice(0).map((app) => app.close())));
  after(() => server.database.drop());

  return server;
}

/** Calls sendRequest(index) requestCount times at once and counts the responses by status code. */
export async function countStatusCodes(requestCount, sendRequest) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  const counts = {};
  for (const { statusCode } of await Promise.all(requests)) {
    counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  }
  return counts;
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}
