import { getReminderInputs } from '@/db/reminders';
import { getLastNightDate } from '@/lib/nightDates';
import { buildReminderSchedule, listDueProfiles } from '@/lib/reminders';

/**
 * Returns a function that makes the system's notifications match the database. Its calls run one
 * at a time, each reads its inputs when its turn comes, and none rejects.
 *
 * @param {{ database: import('@/db/database').Database, notifications: import('@/adapters').Adapters['notifications'] }} services
 * @param {(changes: { permission?: string, hasFailed?: boolean }) => void} onStatusChange
 */
export function createReminderReconciler({ database, notifications }, onStatusChange) {
  let queue = Promise.resolve();
  // A force stop on Android removes the alarms but leaves their ids listed, so the first run after
  // a launch schedules every reminder again.
  let isFirstRun = true;

  async function applySchedule(reminders) {
    const scheduledIds = await notifications.listScheduledIds();
    for (const id of scheduledIds) {
      if (!reminders.some((reminder) => reminder.id === id)) await notifications.cancel(id);
    }
    for (const reminder of reminders) {
      if (isFirstRun || !scheduledIds.includes(reminder.id)) await notifications.schedule(reminder);
    }
    isFirstRun = false;
  }

  async function reconcile() {
    const permission = await notifications.getPermission();
    onStatusChange({ permission });

    const inputs = await database.read((connection) => getReminderInputs(connection, new Date()));
    await applySchedule(permission === 'granted' ? buildReminderSchedule(inputs) : []);

    const { profiles, recordedNights, now } = inputs;
    if (listDueProfiles(profiles, getLastNightDate(now), recordedNights).length === 0) {
      await notifications.dismissDelivered();
    }
  }

  return function enqueueReconciliation() {
    queue = queue.then(reconcile).then(
      () => onStatusChange({ hasFailed: false }),
      (error) => {
        console.warn('Reminder reconciliation failed', error);
        onStatusChange({ hasFailed: true });
      },
    );
    return queue;
  };
}
