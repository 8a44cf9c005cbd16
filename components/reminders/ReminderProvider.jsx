import { useReminderTaps } from './useReminderTaps';
import { RemindersContext } from '@/context/RemindersContext';
import { useReminderReconciliation } from '@/hooks/useReminderReconciliation';

export function ReminderProvider({ children }) {
  const status = useReminderReconciliation();
  useReminderTaps();

  return <RemindersContext value={status}>{children}</RemindersContext>;
}
