import { activateReminderTarget } from '@/db/reminders';
import { useDiaryMutation } from './useDiaryMutation';

/** Takes a tap. `onSuccess` receives whether to open its night, and then the tap. */
export function useActivateReminderTarget({ onSuccess, onError }) {
  return useDiaryMutation(activateReminderTarget, { onSuccess, onError });
}
