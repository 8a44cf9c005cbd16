import { loadDatabaseConfig } from './config.js';
import { applyMigrations } from './db/migrations.js';

try {
  const migrations = await applyMigrations(loadDatabaseConfig().DATABASE_URL);
  console.log(`Migrations applied: ${migrations.map(({ name }) => name).join(', ') || 'none'}`);
} catch (error) {
  console.error(`Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`);
  process.exit(1);
}
