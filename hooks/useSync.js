import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createApi } from '@/api/client';
import { useAdapters } from '@/context/AdaptersContext';
import { useDatabase } from '@/context/DatabaseContext';
import { useSyncServices } from '@/context/SyncContext';
import { deleteOrphanedToken } from '@/sync/session';
import { createSyncRunner } from '@/sync/syncLoop';
import { BACKUP_STATUS_KEY, useBackupStatus } from './useBackupStatus';
import { DIARY_QUERY_KEY, LOCAL_QUERY_OPTIONS, useInvalidateDiaryQueries } from './useDiaryQuery';
import { useIsOnline } from './useIsOnline';
import { useServerUrl } from './useServerUrl';

const SYNC_QUERY_KEY = ['sync'];
const STATUS_QUERY_KEY = [...DIARY_QUERY_KEY, ...BACKUP_STATUS_KEY];
const MAX_RETRY_COUNT = 2;

/** A phone often reports a connection a moment before it can use it. A refusal would only repeat. */
function shouldRetry(failureCount, { status }) {
  return failureCount < MAX_RETRY_COUNT && (status === null || status >= 500);
}

/** Builds the value of SyncContext, once. */
export function useCreateSyncServices() {
  const { secureStore } = useAdapters();
  const serverUrl = useServerUrl();
  const database = useDatabase();
  const invalidateDiaryQueries = useInvalidateDiaryQueries();

  const [value] = useState(() => {
    const services = { database, secureStore, api: createApi(serverUrl) };
    const syncRecords = createSyncRunner(services, {
      getNow: () => new Date(),
      onRecordsReceived: invalidateDiaryQueries,
    });
    return { ...services, syncRecords };
  });
  return value;
}

/** The state of the latest sync; `refetch` starts another. */
export function useSyncQuery({ isAutomatic = false } = {}) {
  const { syncRecords } = useSyncServices();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: SYNC_QUERY_KEY,
    async queryFn() {
      try {
        await syncRecords();
        return null;
      } finally {
        await queryClient.invalidateQueries({
          queryKey: STATUS_QUERY_KEY,
        });
      }
    },
    enabled: isAutomatic,
    // A query without data ignores an invalidation during its first fetch, and would miss a save.
    initialData: null,
    networkMode: 'always',
    gcTime: 0,
    retry: shouldRetry,
  });
}

/** While signed in, syncs at launch, on reconnect, on foreground and after a save. */
export function useAutomaticSync() {
  const services = useSyncServices();
  const queryClient = useQueryClient();
  const hasServer = useServerUrl() !== null;
  const isOnline = useIsOnline();
  const isSignedIn = useBackupStatus().data?.isSignedIn === true;

  // The query is always stale, so it also runs whenever it becomes enabled.
  useSyncQuery({ isAutomatic: hasServer && isSignedIn && isOnline });

  useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['orphanedToken'],
    queryFn: () => deleteOrphanedToken(services).then(() => null),
  });

  useEffect(() => {
    const requestSync = () => queryClient.invalidateQueries({ queryKey: SYNC_QUERY_KEY });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') requestSync();
    });
    const unsubscribeFromMutations = queryClient.getMutationCache().subscribe((event) => {
      const hasChanges = queryClient.getQueryData(STATUS_QUERY_KEY)?.unsyncedCount > 0;
      if (event.action?.type === 'success' && hasChanges) requestSync();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromMutations();
    };
  }, [queryClient]);
}
