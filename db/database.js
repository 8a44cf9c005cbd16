import { migrateDatabase } from './migrations';

/**
 * @typedef {Pick<import('expo-sqlite').SQLiteDatabase,
 *   'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync' | 'withTransactionAsync'>} Connection
 *
 * @typedef {object} Database
 * @property {<T>(task: (connection: Connection) => Promise<T>) => Promise<T>} read Runs `task`
 *   outside a transaction.
 * @property {<T>(task: (connection: Connection) => Promise<T>) => Promise<T>} write Runs `task` in
 *   a transaction, which rolls back if `task` rejects.
 */

/**
 * Migrates `connection` and puts it behind one queue. expo-sqlite's transactions do not isolate
 * overlapping calls on a connection, so tasks run one at a time, reads included. A task must not
 * wait for another task or for the network.
 *
 * @param {Connection} connection
 * @returns {Promise<Database>}
 */
export async function prepareDatabase(connection) {
  // secure_delete overwrites removed content, so a cleared note is not left in a free page.
  await connection.execAsync('PRAGMA secure_delete = ON');
  await migrateDatabase(connection);

  let queue = Promise.resolve();

  function read(task) {
    const result = queue.then(() => task(connection));
    // The caller receives the rejection through `result`; the queue only needs to continue.
    queue = result.catch(() => {});
    return result;
  }

  function write(task) {
    return read(async () => {
      let result;
      await connection.withTransactionAsync(async () => {
        result = await task(connection);
      });
      return result;
    });
  }

  return { read, write };
}
