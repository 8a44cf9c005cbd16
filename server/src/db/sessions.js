import { createHash, randomBytes } from 'node:crypto';

const IDLE_TIMEOUT = '90 days';

function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(db, accountId) {
  const token = randomBytes(32).toString('base64url');
  await db.query('INSERT INTO sessions (token_hash, account_id) VALUES ($1, $2)', [
    hashToken(token),
    accountId,
  ]);
  return token;
}

/**
 * Returns the accountId of an unexpired session, or undefined. Updates last_used_at at most once
 * an hour, which saves a commit on most requests.
 */
export async function resumeSession(db, token) {
  const { rows } = await db.query(
    `WITH active_session AS (
       SELECT token_hash, account_id FROM sessions
       WHERE token_hash = $1 AND last_used_at > now() - $2::interval
     ), renewal AS (
       UPDATE sessions SET last_used_at = now()
       WHERE token_hash = (SELECT token_hash FROM active_session)
         AND last_used_at < now() - interval '1 hour'
     )
     SELECT account_id FROM active_session`,
    [hashToken(token), IDLE_TIMEOUT],
  );
  return rows[0]?.account_id;
}

export async function deleteSession(db, token) {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);
}

export async function deleteExpiredSessions(db) {
  await db.query('DELETE FROM sessions WHERE last_used_at <= now() - $1::interval', [IDLE_TIMEOUT]);
}
