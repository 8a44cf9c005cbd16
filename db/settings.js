// Settings belong to this phone: they are never synced or written to a backup file.

/** Resolves to `null` when the setting has no value. */
export async function getSetting(connection, name) {
  const row = await connection.getFirstAsync('SELECT valueJson FROM settings WHERE name = ?', [
    name,
  ]);
  return row ? JSON.parse(row.valueJson) : null;
}

export async function setSetting(connection, name, value) {
  await connection.runAsync('INSERT OR REPLACE INTO settings (name, valueJson) VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
}
