import { openSqliteConnection } from './sqliteConnection';
import { prepareDatabase } from '@/db/database';

export function createTestDatabase() {
  return prepareDatabase(openSqliteConnection());
}
