import { randomBytes } from 'node:crypto';
import { buildApp } from '../src/app.js';
import { applyMigrations } from '../src/db/migrations.js';
import { listenUntilShutdown } from '../src/listen.js';
import { loadDevConfig } from './config.js';
import { createDatabaseIfMissing } from './databases.js';

const consoleMailer = {
  async sendSignInCode({ email, code }) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};

export async function startDevServer() {
  const config = { ...loadDevConfig(), SIGN_IN_CODE_SECRET: randomBytes(32).toString('hex') };
  if (!URL.canParse(config.DATABASE_URL)) throw new TypeError('DATABASE_URL is not a valid URL.');
  await createDatabaseIfMissing(config.DATABASE_URL);
  await applyMigrations(config.DATABASE_URL);

  const app = buildApp({ config, mailer: consoleMailer });
  await listenUntilShutdown(app, config);
  const { port } = app.server.address();
  console.log(`Backup server listening at http://localhost:${port}; sign-in codes print here.`);
}
