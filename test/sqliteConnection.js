import BetterSqlite3 from 'better-sqlite3';

/** Real SQLite behind the part of expo-sqlite's async API that the app uses. */
export function openSqliteConnection(filePath = ':memory:') {
  const sqlite = new BetterSqlite3(filePath);
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.prepare(sql).run(parameters),
    getAllAsync: async (sql, parameters) => sqlite.prepare(sql).all(parameters),
    getFirstAsync: async (sql, parameters) => sqlite.prepare(sql).get(parameters) ?? null,
    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
