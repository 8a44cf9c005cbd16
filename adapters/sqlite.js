import { openDatabaseAsync } from 'expo-sqlite';

export const sqlite = {
  openDatabase: () => openDatabaseAsync('morrow.db'),
};
