import { randomBytes } from 'node:crypto';
import { spawnScript } from './serverProcess.js';
import { startSmtpServer } from './smtpServer.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';

/**
 * Starts the production entry point on a free loopback port, with a temporary database and a
 * loopback SMTP server. It trusts X-Forwarded-For, so each client can have its own rate limit.
 *
 * @param {Record<string, string>} [settings] Overrides, such as PORT or CORS_ORIGIN.
 */
export async function startProductionServer(settings) {
  const database = await createTemporaryDatabase();
  const smtpServer = await startSmtpServer();
  const serverProcess = spawnScript('src/server.js', {
    DATABASE_URL: database.databaseUrl,
    SMTP_URL: smtpServer.smtpUrl,
    MAIL_FROM: 'Morrow <sign-in@example.com>',
    SIGN_IN_CODE_SECRET: randomBytes(32).toString('hex'),
    PORT: '0',
    TRUST_PROXY: 'loopback',
    ...settings,
  });

  async function stop() {
    await serverProcess.stop();
    await Promise.all([smtpServer.close(), database.drop()]);
  }

  try {
    const [, baseUrl] = await serverProcess.waitForOutput(/listening at (http:[^"]+)"/);
    return { baseUrl, database, smtpServer, serverProcess, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
