import pg from 'pg';

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs one statement on its own connection and returns the rows. */
export async function runQuery(databaseUrl, sql, values) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `cannot connect to PostgreSQL at DATABASE_URL (${cause.message || cause.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL in server/.env.',
      { cause },
    );
  }
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery(databaseUrl, sql, values) {
  return runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql, values);
}

export async function createDatabaseIfMissing(databaseUrl) {
  const databaseName = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rows.length === 0) {
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}

export async function dropDatabase(databaseUrl) {
  const databaseName = getDatabaseName(databaseUrl);
  // DROP DATABASE WITH (FORCE) fails for a non-superuser while autovacuum is connected.
  await runMaintenanceQuery(
    databaseUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
    [databaseName],
  );
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE ${pg.escapeIdentifier(databaseName)}`);
}
