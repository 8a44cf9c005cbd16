import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { replaceDatabaseName } from '../dev/databases.js';
import { runTransaction } from '../src/db/transaction.js';
import { setUpTestApp } from './helpers/testApp.js';

const PREVIEW_ORIGIN = 'http://localhost:8082';

describe('app', () => {
  const server = setUpTestApp();

  function createInstanceWithoutDatabase() {
    const DATABASE_URL = replaceDatabaseName(server.database.databaseUrl, 'morrow_test_missing');
    return server.createInstance({ DATABASE_URL });
  }

  async function getPreflightHeaders(instance, origin) {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    return (await instance.sendRequest('OPTIONS', '/account/data', { headers })).headers;
  }

  it('answers 200 to GET /health when the database is reachable', async () => {
    assert.equal((await server.sendRequest('GET', '/health')).statusCode, 200);
  });

  it('answers 503 to GET /health when the database is unreachable', async () => {
    const response = await createInstanceWithoutDatabase().sendRequest('GET', '/health');

    assert.equal(response.statusCode, 503);
  });

  it('answers a sync with a generic 500, not 401, when the database is unreachable', async () => {
    const { token } = await server.signIn();

    const response = await createInstanceWithoutDatabase().syncChanges(token);

    assert.equal(response.statusCode, 500);
    assert.deepEqual(response.json(), { message: 'Internal server error' });
  });

  it('keeps serving after a connection is terminated during a transaction', async () => {
    await server.app.ready();

    const transaction = runTransaction(server.app.pool, async (client) => {
      const connectionEnded = new Promise((resolve) => client.once('end', resolve));
      await server.database.queryRows('SELECT pg_terminate_backend($1)', [client.processID]);
      await connectionEnded;
    });

    await assert.rejects(transaction, /not queryable/);
    assert.equal((await server.sendRequest('GET', '/health')).statusCode, 200);
  });

  it('answers 413 to a sign-in body above 1 KiB', async () => {
    assert.equal((await server.requestCode(`${'a'.repeat(1024)}@example.com`)).statusCode, 413);
  });

  it('allows no browser origin by default', async () => {
    const headers = await getPreflightHeaders(server, PREVIEW_ORIGIN);

    assert.equal(headers['access-control-allow-origin'], undefined);
  });

  it('allows DELETE from an origin in CORS_ORIGIN', async () => {
    const instance = server.createInstance({
      CORS_ORIGIN: `https://example.com, ${PREVIEW_ORIGIN}`,
    });

    const headers = await getPreflightHeaders(instance, PREVIEW_ORIGIN);

    assert.equal(headers['access-control-allow-origin'], 'http://localhost:8082');
    assert.equal(headers['access-control-allow-methods'], 'GET, POST, DELETE');
  });

  it('does not allow an origin outside CORS_ORIGIN', async () => {
    const instance = server.createInstance({ CORS_ORIGIN: PREVIEW_ORIGIN });

    const headers = await getPreflightHeaders(instance, 'https://example.com');

    assert.equal(headers['access-control-allow-origin'], undefined);
  });
});
