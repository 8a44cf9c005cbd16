/**
 * The database decides whether the phone is signed in; a token without a session there is never
 * sent. The token is written and removed inside database tasks, which keeps the two in step.
 *
 * @typedef {object} SyncServices
 * @property {import('@/db/database').Database} database
 * @property {import('@/api/client').Api} api
 * @property {{ getToken: Function, setToken: Function, deleteToken: Function }} secureStore
 *
 * @typedef {{ id: string, token: string }} Session
 */
import { ApiError } from '@/api/client';
import { getSessionId, markSignedOut } from '@/db/account';

/** Drops a session that the server no longer accepts, unless another has replaced it. */
export function expireSession({ database, secureStore }, sessionId) {
  return database.write(async (connection) => {
    if ((await getSessionId(connection)) !== sessionId) return;
    await markSignedOut(connection, { hasStopped: true });
    await secureStore.deleteToken();
  });
}

/** @returns {Promise<Session | null>} `null` while signed out. */
export async function getSession(services) {
  const id = await services.database.read(getSessionId);
  if (id === null) return null;
  const token = await services.secureStore.getToken();
  if (token !== null) return { id, token };
  // The token is bound to the device, so a database that was copied to a new phone has none.
  await expireSession(services, id);
  return null;
}

/** The iOS Keychain outlasts an uninstall, so a new database can meet an old token. */
export function deleteOrphanedToken({ database, secureStore }) {
  // A database task only so that it queues behind a sign-in in progress.
  return database.read(async (connection) => {
    if ((await getSessionId(connection)) === null) await secureStore.deleteToken();
  });
}

/** Keeps every record, and resolves to the token that was in use, or `null`. */
export function signOut({ database, secureStore }) {
  return database.write(async (connection) => {
    const token = await secureStore.getToken();
    await markSignedOut(connection, { hasStopped: false });
    await secureStore.deleteToken();
    return token;
  });
}

/** Resolves to whether the server confirmed. If not, the session expires there from disuse. */
export async function revokeToken({ api }, token) {
  try {
    await api.deleteSession(token);
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}
