/** Calls runQueries with a client inside a transaction and returns its result after the commit. */
export async function runTransaction(pool, runQueries) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls back, also when a timed-out query would block a ROLLBACK.
    client.release(true);
    throw error;
  }
}
