export const CODE_LIFETIME_MINUTES = 10;
const MAX_SEND_COUNT = 10;
const MAX_ATTEMPT_COUNT = 10;

/**
 * Counts one send in the email's 24-hour window, starting a new window if the last one has ended.
 * Returns false if the limit has been reached.
 */
export async function reserveSend(db, emailHash) {
  const { rowCount } = await db.query(
    `INSERT INTO sign_in_codes AS stored (email_hash, send_count, attempt_count, window_ends_at)
     VALUES ($1, 1, 0, now() + interval '24 hours')
     ON CONFLICT (email_hash) DO UPDATE SET
       send_count = CASE WHEN stored.window_ends_at > now() THEN stored.send_count + 1 ELSE 1 END,
       attempt_count = CASE WHEN stored.window_ends_at > now() THEN stored.attempt_count ELSE 0 END,
       window_ends_at = CASE WHEN stored.window_ends_at > now()
         THEN stored.window_ends_at ELSE excluded.window_ends_at END
     WHERE stored.send_count < $2 OR stored.window_ends_at <= now()`,
    [emailHash, MAX_SEND_COUNT],
  );
  return rowCount === 1;
}

/** Reverts reserveSend, so that retries during an SMTP outage do not lock the email out. */
export async function releaseSend(db, emailHash) {
  await db.query('UPDATE sign_in_codes SET send_count = send_count - 1 WHERE email_hash = $1', [
    emailHash,
  ]);
}

/** Replaces the email's previous code. Requires a preceding reserveSend. */
export async function saveCode(db, emailHash, codeHash) {
  await db.query(
    `UPDATE sign_in_codes SET code_hash = $2, expires_at = now() + make_interval(mins => $3)
     WHERE email_hash = $1`,
    [emailHash, codeHash, CODE_LIFETIME_MINUTES],
  );
}

/**
 * Counts the attempt and consumes a matching code in one statement, so concurrent attempts can
 * neither exceed the limit nor use a code twice.
 *
 * @returns {Promise<'accepted' | 'rejected' | 'limited'>}
 */
export async function consumeCode(db, emailHash, codeHash) {
  const { rows } = await db.query(
    `UPDATE sign_in_codes SET
       attempt_count = sign_in_codes.attempt_count + 1,
       code_hash = CASE WHEN previous.is_match THEN NULL ELSE sign_in_codes.code_hash END
     FROM (
       SELECT code_hash = $2 AND expires_at > now() AS is_match
       FROM sign_in_codes WHERE email_hash = $1 FOR UPDATE
     ) AS previous
     WHERE email_hash = $1
     RETURNING attempt_count, previous.is_match`,
    [emailHash, codeHash],
  );
  const [attempt] = rows;
  if (attempt?.attempt_count > MAX_ATTEMPT_COUNT) return 'limited';
  return attempt?.is_match ? 'accepted' : 'rejected';
}

export async function deleteExpiredSignInCodes(db) {
  // A code sent at the end of a window stays valid for its full lifetime.
  await db.query(
    'DELETE FROM sign_in_codes WHERE window_ends_at <= now() - make_interval(mins => $1)',
    [CODE_LIFETIME_MINUTES],
  );
}
