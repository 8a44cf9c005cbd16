/** Returns the id of the email's account, creating it if necessary, and locks its row. */
export async function upsertAccount(db, email) {
  const { rows } = await db.query(
    `INSERT INTO accounts (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id`,
    [email],
  );
  return rows[0].id;
}

/** Holds the row lock until the transaction ends. Returns false if the account does not exist. */
export async function lockAccount(db, accountId) {
  const { rowCount } = await db.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [accountId]);
  return rowCount === 1;
}

/** Cascades to the account's sessions and records. */
export async function deleteAccount(db, accountId) {
  await db.query('DELETE FROM accounts WHERE id = $1', [accountId]);
}
