/**
 * @typedef {import('@/api/client').Schemas['VerifyResponse'] & { email: string }} Credentials
 *
 * @typedef {object} LinkAnswers
 * @property {boolean} shouldKeepDiaries `false` removes this phone's diaries instead of copying them.
 * @property {Record<string, string | null>} targetProfileIds For each unmatched local profile's id,
 *   the account's profile of the same person, or `null` for someone else.
 */
import { getBackupStatus, markSignedIn } from '@/db/account';
import { eraseDiaries } from '@/db/erasure';
import { moveProfile } from '@/db/profileMoves';
import { listProfiles } from '@/db/profiles';
import { mergeRemoteRecords } from '@/db/recordMerges';
import { getRecordsById } from '@/db/recordTables';
import { markAllRecordsPending } from '@/db/syncStates';

const isOtherAccount = (account, accountId) => account !== null && account.id !== accountId;

/**
 * The account's profiles that a local one can be joined with. One that this phone holds is another
 * person, and one that was removed here is about to be removed from the account too.
 */
async function listCandidateProfiles(connection, accountProfiles) {
  const ids = accountProfiles.map(({ id }) => id);
  const localProfiles = await getRecordsById(connection, 'profile', ids);
  return accountProfiles.filter(({ id, updatedAt }) => {
    const localProfile = localProfiles.get(id);
    return !localProfile || (localProfile.deleted && localProfile.updatedAt <= updatedAt);
  });
}

/** With no diary to ask about, another account's deletions must not be copied into this one. */
async function holdsOnlyForeignTombstones(connection, accountId) {
  const { account } = await getBackupStatus(connection);
  return isOtherAccount(account, accountId) && (await listProfiles(connection)).length === 0;
}

/**
 * What the user must decide before `linkAccount`.
 *
 * @param {Credentials} credentials
 */
export async function getLinkQuestions(connection, { accountId, profiles }) {
  const { account, unsyncedCount } = await getBackupStatus(connection);
  const localProfiles = await listProfiles(connection);
  const candidateProfiles = await listCandidateProfiles(connection, profiles);
  const isUnmatched = (localProfile) => !profiles.some(({ id }) => id === localProfile.id);
  return {
    accountSwitch:
      isOtherAccount(account, accountId) && localProfiles.length > 0
        ? { previousEmail: account.email, localProfiles, unsyncedCount }
        : null,
    unmatchedProfiles: candidateProfiles.length > 0 ? localProfiles.filter(isUnmatched) : [],
    candidateProfiles,
  };
}

/**
 * Signs in. If the token cannot be saved, the transaction rolls back and nothing changes.
 *
 * @param {import('./session').SyncServices} services
 * @param {Credentials} credentials
 * @param {LinkAnswers} answers
 */
export function linkAccount({ database, secureStore }, credentials, answers, now) {
  const { token, accountId, email, profiles } = credentials;
  return database.write(async (connection) => {
    if (!answers.shouldKeepDiaries || (await holdsOnlyForeignTombstones(connection, accountId))) {
      await eraseDiaries(connection);
    }
    await mergeRemoteRecords(connection, 'profile', profiles);
    for (const [sourceProfileId, targetProfileId] of Object.entries(answers.targetProfileIds)) {
      if (targetProfileId) await moveProfile(connection, { sourceProfileId, targetProfileId }, now);
    }
    await markAllRecordsPending(connection);
    await markSignedIn(connection, { id: accountId, email });
    await secureStore.setToken(token);
  });
}
