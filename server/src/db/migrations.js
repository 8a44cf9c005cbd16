import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** @returns {Promise<{ name: string }[]>} The migrations that were pending. */
export function applyMigrations(databaseUrl) {
  return runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    // Callers report the returned migrations or the thrown error in one line.
    log: () => {},
  });
}
