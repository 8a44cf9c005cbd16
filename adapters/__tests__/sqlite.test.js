import { openDatabaseAsync } from 'expo-sqlite';
import { sqlite } from '../sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('opens morrow.db in the default directory, which is excluded from backup', async () => {
  await sqlite.openDatabase();

  expect(openDatabaseAsync.mock.calls).toEqual([['morrow.db']]);
});

it('returns the connection', async () => {
  const connection = { execAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(connection);

  expect(await sqlite.openDatabase()).toBe(connection);
});
