import { getReminderRange, getReminderTarget } from '@/lib/reminders';
import { listRecordedNights } from './nightRecords';
import { getProfileSelection, listProfiles, setActiveProfile } from './profiles';
import { getSetting, setSetting } from './settings';

/** The argument of `buildReminderSchedule`. */
export async function getReminderInputs(connection, now) {
  return {
    profiles: await listProfiles(connection),
    recordedNights: await listRecordedNights(connection, getReminderRange(now)),
    now,
  };
}

/** @returns {Promise<'granted' | 'denied' | 'postponed' | null>} `null` until the user has answered. */
export function getPermissionAnswer(connection) {
  return getSetting(connection, 'notificationPermissionAnswer');
}

export function setPermissionAnswer(connection, answer) {
  return setSetting(connection, 'notificationPermissionAnswer', answer);
}

/**
 * Activates the profile that a tapped reminder is for, and resolves to whether to open its night.
 *
 * @param {import('@/lib/reminders').ReminderData & { isDeferred: boolean }} tap A deferred tap
 *   waited for a sheet to close, and is dropped if the night has been recorded in the meantime.
 */
export async function activateReminderTarget(connection, { isDeferred, ...reminderData }) {
  const { nightDate } = reminderData;
  const { profileId, isDue } = getReminderTarget(reminderData, {
    ...(await getProfileSelection(connection)),
    recordedNights: await listRecordedNights(connection, { from: nightDate, to: nightDate }),
  });
  if (isDeferred && !isDue) return false;
  await setActiveProfile(connection, profileId);
  return true;
}
