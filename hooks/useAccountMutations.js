import { useRef } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { useSyncServices } from '@/context/SyncContext';
import { getLinkQuestions, linkAccount } from '@/sync/accountLinking';
import { deleteBackup, erasePhone } from '@/sync/dataDeletion';
import { revokeToken, signOut } from '@/sync/session';
import { useInvalidateDiaryQueries } from './useDiaryQuery';
import { useGuardedMutation } from './useGuardedMutation';

/** Offline, it fails with a message instead of pausing. `task` receives the services first. */
function useAccountMutation(task, callbacks) {
  const services = useSyncServices();
  return useGuardedMutation({
    mutationFn: (variables) => task(services, variables),
    ...callbacks,
  });
}

/** Takes `{ email }`. `onSuccess` receives `{ email, sentTime }`. */
export function useRequestCode(onSuccess) {
  return useAccountMutation(
    async ({ api }, { email }) => {
      await api.requestCode({ email });
      return { email, sentTime: Date.now() };
    },
    { onSuccess },
  );
}

/** Takes `{ email, code }`. `onSuccess` receives `{ credentials, questions }`. */
export function useVerifyCode(onSuccess) {
  return useAccountMutation(
    async ({ api, database }, { email, code }) => {
      const credentials = { ...(await api.verifyCode({ email, code })), email };
      const questions = await database.read((connection) =>
        getLinkQuestions(connection, credentials),
      );
      return { credentials, questions };
    },
    { onSuccess },
  );
}

/** Takes `{ credentials, answers }`. */
export function useLinkAccount() {
  return useAccountMutation(
    (services, { credentials, answers }) => linkAccount(services, credentials, answers, new Date()),
    { onSuccess: useInvalidateDiaryQueries() },
  );
}

export function useRevokeToken() {
  return useAccountMutation(revokeToken);
}

/** Succeeds without waiting for the server, so that it works offline. */
export function useSignOut() {
  const revocation = useRevokeToken();
  const invalidateDiaryQueries = useInvalidateDiaryQueries();
  return useAccountMutation(signOut, {
    onSuccess(token) {
      if (token) revocation.mutate(token);
      return invalidateDiaryQueries();
    },
  });
}

/** Takes `{ isPhoneOnly }`. The phone is untouched unless the backup is deleted or exempt. */
export function useDeleteAllData() {
  const { files, notifications } = useAdapters();
  // The deletion ends the session, so a retry after a later failure must not repeat it.
  const isBackupDeletedRef = useRef(false);

  return useAccountMutation(
    async (services, { isPhoneOnly }) => {
      if (!isPhoneOnly && !isBackupDeletedRef.current) {
        await deleteBackup(services);
        isBackupDeletedRef.current = true;
      }
      await files.removeSharedFiles();
      for (const id of await notifications.listScheduledIds()) await notifications.cancel(id);
      await notifications.dismissDelivered();
      await erasePhone(services);
    },
    // A refused deletion can end the session, which the screens must show too.
    { onSettled: useInvalidateDiaryQueries() },
  );
}
