import { useAdapters } from '@/context/AdaptersContext';
import { useReminderStatus } from '@/context/RemindersContext';
import { getPermissionAnswer, setPermissionAnswer } from '@/db/reminders';
import { useDiaryMutation } from './useDiaryMutation';
import { useDiaryQuery } from './useDiaryQuery';
import { useGuardedMutation } from './useGuardedMutation';

/**
 * `permission` is `granted`, `denied` or `undetermined`, or `null` while it is unknown.
 * `isAnswered` is also true after "Not now", and while the answer loads, so that no offer flashes.
 */
export function useReminderPermission() {
  const { permission } = useReminderStatus();
  const { data: answer } = useDiaryQuery(['permissionAnswer'], getPermissionAnswer);
  // After one refusal Android still reports `undetermined`, so the stored answer decides.
  const isRefused = permission === 'undetermined' && answer === 'denied';

  return { permission: isRefused ? 'denied' : permission, isAnswered: answer !== null };
}

/** Takes the answer to store. */
export function useSavePermissionAnswer() {
  return useDiaryMutation(setPermissionAnswer);
}

/** Shows the system prompt, stores its answer and updates the schedule. `onSuccess` receives the answer. */
export function useRequestPermission(onSuccess) {
  const { notifications } = useAdapters();
  const { reconcile } = useReminderStatus();
  const saving = useSavePermissionAnswer();

  return useGuardedMutation({
    async mutationFn() {
      const answer = await notifications.requestPermission();
      await saving.mutateAsync(answer);
      return answer;
    },
    onSuccess,
    onSettled: reconcile,
  });
}
