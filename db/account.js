/** The settings that tie this phone to an account. The token itself is in the secure store. */
import { createRecordId } from './localEdits';
import { getSetting, setSetting } from './settings';
import { countUnsyncedRecords } from './syncStates';

/**
 * @typedef {object} BackupStatus
 * @property {{ id: string, email: string } | null} account The last account; it outlasts sign-out.
 * @property {boolean} isSignedIn
 * @property {boolean} hasStopped Whether the session ended without the user signing out.
 * @property {string | null} lastBackupAt
 * @property {number} unsyncedCount
 */

/** @returns {Promise<BackupStatus>} */
export async function getBackupStatus(connection) {
  return {
    account: await getSetting(connection, 'account'),
    isSignedIn: (await getSessionId(connection)) !== null,
    hasStopped: (await getSetting(connection, 'hasBackupStopped')) === true,
    lastBackupAt: await getSetting(connection, 'lastBackupAt'),
    unsyncedCount: await countUnsyncedRecords(connection),
  };
}

/**
 * A local id that changes whenever the token does, so that a transaction can detect a change
 * without waiting for the secure store. Resolves to `null` while signed out.
 */
export function getSessionId(connection) {
  return getSetting(connection, 'sessionId');
}

export async function markSignedIn(connection, account) {
  await setSetting(connection, 'account', account);
  await setSetting(connection, 'sessionId', await createRecordId(connection));
  await setSetting(connection, 'hasBackupStopped', false);
  await setSetting(connection, 'since', null);
  await setSetting(connection, 'lastBackupAt', null);
}

export async function markSignedOut(connection, { hasStopped }) {
  await setSetting(connection, 'sessionId', null);
  await setSetting(connection, 'hasBackupStopped', hasStopped);
}
