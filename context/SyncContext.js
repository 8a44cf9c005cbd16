import { createContext, use } from 'react';

export const SyncContext = createContext(null);

/** @returns {import('@/sync/session').SyncServices & { syncRecords: () => Promise<void> }} */
export function useSyncServices() {
  return use(SyncContext);
}
