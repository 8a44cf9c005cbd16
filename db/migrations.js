/**
 * Entry N upgrades `PRAGMA user_version` from N to N + 1. A released entry is never edited.
 *
 * Columns are named as the fields of the record schemas. Synced tables have no foreign keys,
 * because a page of changes can deliver a night before its profile.
 */
const MIGRATIONS = [
  `
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    nickname TEXT NOT NULL,
    birthYear INTEGER,
    treatmentStart TEXT NOT NULL,
    usesAlarm INTEGER NOT NULL,
    completedBy TEXT NOT NULL,
    reminderTime TEXT,
    baselineWetNightsPerWeek INTEGER,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT;

  CREATE TABLE nightRecords (
    id TEXT PRIMARY KEY,
    profileId TEXT NOT NULL,
    nightDate TEXT NOT NULL,
    outcome TEXT NOT NULL,
    wetEpisodes INTEGER NOT NULL,
    wetPatchSize TEXT,
    wokeToToilet INTEGER NOT NULL,
    alarmTriggered INTEGER,
    wokeToAlarm INTEGER,
    fluidsMl INTEGER,
    lastDrinkTime TEXT,
    mood INTEGER,
    note TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    syncState TEXT NOT NULL,
    UNIQUE (profileId, nightDate)
  ) STRICT;
  CREATE INDEX nightOutcomes ON nightRecords (profileId, deleted, nightDate, outcome);
  CREATE INDEX nightRecordsBySyncState ON nightRecords (syncState);

  CREATE TABLE medications (
    id TEXT PRIMARY KEY,
    profileId TEXT NOT NULL,
    name TEXT NOT NULL,
    doseText TEXT NOT NULL,
    timeOfDay TEXT NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT,
    externalRef TEXT,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT;

  CREATE TABLE medicationDoses (
    id TEXT PRIMARY KEY,
    nightRecordId TEXT NOT NULL,
    medicationId TEXT NOT NULL,
    medicationNameSnapshot TEXT NOT NULL,
    doseTextSnapshot TEXT NOT NULL,
    taken INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX medicationDosesByNight ON medicationDoses (nightRecordId);
  CREATE INDEX medicationDosesBySyncState ON medicationDoses (syncState);

  CREATE TABLE achievements (
    id TEXT PRIMARY KEY,
    profileId TEXT NOT NULL,
    code TEXT NOT NULL,
    unlockedAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT;

  CREATE TABLE nightDrafts (
    profileId TEXT NOT NULL,
    nightDate TEXT NOT NULL,
    draftJson TEXT NOT NULL,
    PRIMARY KEY (profileId, nightDate)
  ) STRICT;

  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    valueJson TEXT NOT NULL
  ) STRICT;
  `,
];

export class NewerDatabaseError extends Error {
  constructor(version) {
    super(`user_version (${version}) is newer than the latest migration (${MIGRATIONS.length})`);
  }
}

/** Applies each missing migration in a transaction of its own. */
export async function migrateDatabase(connection) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}
