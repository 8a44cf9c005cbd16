import { prepareDatabase } from '@/db/database';
import { openSqliteConnection } from './sqliteConnection';

export function createTestDatabase() {
  return prepareDatabase(openSqliteConnection());
}
