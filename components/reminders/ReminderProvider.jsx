import { RemindersContext } from '@/context/RemindersContext';
import { useReminderReconciliation } from '@/hooks/useReminderReconciliation';
import { useReminderTaps } from './useReminderTaps';

export function ReminderProvider({ children }) {
  const status = useReminderReconciliation();
  useReminderTaps();

  return <RemindersContext value={status}>{children}</RemindersContext>;
}
