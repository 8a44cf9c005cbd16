import { openSqliteConnection } from '@/test/sqliteConnection';
import { createTestDatabase } from '@/test/testDatabase';
import { prepareDatabase } from '../database';
import { NewerDatabaseError } from '../migrations';
import { getSetting, setSetting } from '../settings';

const readCounter = (database) => database.read((connection) => getSetting(connection, 'counter'));

async function incrementCounter(connection) {
  await setSetting(connection, 'counter', (await getSetting(connection, 'counter')) + 1);
}

async function incrementCounterAndFail(connection) {
  await incrementCounter(connection);
  throw new Error('disk is full');
}

it('runs overlapping writes one after another', async () => {
  const database = await createTestDatabase();

  await Promise.all([database.write(incrementCounter), database.write(incrementCounter)]);

  expect(await readCounter(database)).toBe(2);
});

it('rolls back a failed write and runs the next one', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    database.write(incrementCounterAndFail),
    database.write(incrementCounter),
  ]);

  expect(await readCounter(database)).toBe(1);
});

it('keeps the data of a database that is already migrated', async () => {
  const connection = openSqliteConnection();
  await (await prepareDatabase(connection)).write(incrementCounter);

  expect(await readCounter(await prepareDatabase(connection))).toBe(1);
});

it('refuses a database from a newer release', async () => {
  const connection = openSqliteConnection();
  await connection.execAsync('PRAGMA user_version = 99');

  await expect(prepareDatabase(connection)).rejects.toThrow(NewerDatabaseError);
});

it('leaves the database unchanged when a migration fails', async () => {
  const connection = openSqliteConnection();
  await connection.execAsync('CREATE TABLE settings (name TEXT)');

  await Promise.allSettled([prepareDatabase(connection)]);

  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([
    { name: 'settings' },
  ]);
});
