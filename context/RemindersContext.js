import { createContext, use } from 'react';

export const RemindersContext = createContext(null);

/**
 * Available inside the tabs.
 *
 * @returns {{ permission: 'granted' | 'denied' | 'undetermined' | null, hasFailed: boolean, reconcile: () => Promise<void> }}
 *   The result of the latest reconciliation; `permission` is `null` before the first has read it.
 */
export function useReminderStatus() {
  return use(RemindersContext);
}
