import { randomBytes } from 'node:crypto';
import { loadDevConfig } from '../../dev/config.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
  runQuery,
} from '../../dev/databases.js';
import { applyMigrations } from '../../src/db/migrations.js';

/** Creates a migrated database with a random name on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase() {
  const databaseName = `morrow_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(loadDevConfig().DATABASE_URL, databaseName);
  await createDatabaseIfMissing(databaseUrl);
  await applyMigrations(databaseUrl);

  return {
    databaseUrl,
    queryRows: (sql, values) => runQuery(databaseUrl, sql, values),
    drop: () => dropDatabase(databaseUrl),
  };
}
