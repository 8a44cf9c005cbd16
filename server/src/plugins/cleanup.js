import { deleteExpiredSessions } from '../db/sessions.js';
import { deleteExpiredSignInCodes } from '../db/signInCodes.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired rows at startup and then hourly. Safe to run on several instances at once. */
export async function cleanupPlugin(app) {
  async function deleteExpiredRows() {
    try {
      await deleteExpiredSessions(app.pool);
      await deleteExpiredSignInCodes(app.pool);
    } catch (err) {
      app.log.error({ err }, 'Deleting expired rows failed');
    }
  }

  const timer = setInterval(deleteExpiredRows, CLEANUP_INTERVAL_MS).unref();
  app.addHook('onReady', deleteExpiredRows);
  app.addHook('onClose', async () => clearInterval(timer));
}
