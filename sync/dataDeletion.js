import { getBackupStatus } from '@/db/account';
import { eraseDatabase } from '@/db/erasure';
import { expireSession, getSession } from './session';

export class SignInRequiredError extends Error {
  constructor(options) {
    super('Deleting the backup requires a session, and the phone has none', options);
  }
}

/**
 * Resolves once no backup of this phone's account exists; a phone that never signed in sends
 * nothing.
 *
 * @param {import('./session').SyncServices} services
 */
export async function deleteBackup(services) {
  const { account } = await services.database.read(getBackupStatus);
  if (!account) return;
  const session = await getSession(services);
  if (!session) throw new SignInRequiredError();
  try {
    await services.api.deleteAccountData(session.token);
  } catch (error) {
    if (error.status !== 401) throw error;
    await expireSession(services, session.id);
    throw new SignInRequiredError({ cause: error });
  }
}

/** Removes every record, draft and setting, and the token. */
export function erasePhone({ database, secureStore }) {
  return database.write(async (connection) => {
    await eraseDatabase(connection);
    await secureStore.deleteToken();
  });
}
