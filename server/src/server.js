import { buildApp } from './app.js';
import { loadConfig } from './config.js';
import { listenUntilShutdown } from './listen.js';
import { createSmtpMailer } from './mailer.js';

try {
  const config = loadConfig();
  const app = buildApp({ config, mailer: createSmtpMailer(config) });
  await listenUntilShutdown(app, config);
} catch (error) {
  console.error(`Cannot start the server: ${error.message}`);
  process.exit(1);
}
