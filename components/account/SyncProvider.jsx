import { SyncContext } from '@/context/SyncContext';
import { useAutomaticSync, useCreateSyncServices } from '@/hooks/useSync';

/** A component of its own, so that a sync re-renders nothing else. */
function AutomaticSync() {
  useAutomaticSync();
  return null;
}

export function SyncProvider({ children }) {
  return (
    <SyncContext value={useCreateSyncServices()}>
      <AutomaticSync />
      {children}
    </SyncContext>
  );
}
