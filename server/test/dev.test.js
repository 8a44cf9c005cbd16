import assert from 'node:assert/strict';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { postJson } from './helpers/postJson.js';
import { spawnScript } from './helpers/serverProcess.js';
import { createTemporaryDatabase } from './helpers/temporaryDatabase.js';

describe('dev entry point', () => {
  it('creates its database and prints a code that signs in', async (context) => {
    const database = await createTemporaryDatabase();
    await database.drop();
    const settings = { DATABASE_URL: database.databaseUrl, HOST: '127.0.0.1', PORT: '0' };
    const serverProcess = spawnScript('dev/start.js', settings);
    context.after(() => serverProcess.stop().then(database.drop));
    const [, port] = await serverProcess.waitForOutput(/localhost:(\d+);/);
    const email = 'sam@example.com';

    await postJson(`http://127.0.0.1:${port}/auth/request`, { email });
    const [, code] = await serverProcess.waitForOutput(/sam@example\.com: (\d{6})/);

    const response = await postJson(`http://127.0.0.1:${port}/auth/verify`, { email, code });
    assert.equal(response.status, 200);
  });

  it('exits with one line that names DATABASE_URL when PostgreSQL is unreachable', async (context) => {
    const resettingServer = createServer((socket) => socket.resetAndDestroy());
    await once(resettingServer.listen(0, '127.0.0.1'), 'listening');
    context.after(() => resettingServer.close());
    const DATABASE_URL = `postgres://127.0.0.1:${resettingServer.address().port}/morrow`;

    const { exitCode, output } = await spawnScript('dev/start.js', { DATABASE_URL }).exited;

    assert.equal(exitCode, 1);
    assert.match(output, /^.*cannot connect to PostgreSQL at DATABASE_URL.*\n$/);
  });

  it('exits with one line that names the install command when packages are missing', async (context) => {
    const directory = await mkdtemp(join(tmpdir(), 'morrow-'));
    context.after(() => rm(directory, { recursive: true }));
    for (const name of ['package.json', 'dev']) {
      await cp(new URL(`../${name}`, import.meta.url), join(directory, name), { recursive: true });
    }

    const { exitCode, output } = await spawnScript(join(directory, 'dev/start.js'), {}).exited;

    assert.equal(exitCode, 1);
    assert.match(output, /^.*npm ci --prefix server.*\n$/);
  });
});
