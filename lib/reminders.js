import { listPlainDates, parseLocalDateTime, shiftPlainDate } from './dates/plainDates';
import { getLastNightDate } from './nightDates';

/**
 * @typedef {{ profileId: string, nightDate: string }} RecordedNight
 * @typedef {{ nightDate: string, reminderTime: string }} ReminderData What a tap delivers.
 */

const MORNING_COUNT = 30;
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

// A lock screen shows this text to anyone, so it names neither the person nor the condition.
const REMINDER_TEXT = { title: 'Morrow', body: 'Time for your daily check-in.' };

/** The nights that a schedule built at `now` can be about. */
export function getReminderRange(now) {
  const from = getLastNightDate(now);
  return { from, to: shiftPlainDate(from, MORNING_COUNT - 1) };
}

/**
 * @param {RecordedNight[]} recordedNights
 * @returns {'recorded' | 'due' | 'beforeTreatment'}
 */
export function getCheckInStatus(profile, nightDate, recordedNights) {
  const isRecorded = recordedNights.some(
    (night) => night.profileId === profile.id && night.nightDate === nightDate,
  );
  if (isRecorded) return 'recorded';
  return nightDate < profile.treatmentStart ? 'beforeTreatment' : 'due';
}

/** The profiles whose check-in for `nightDate` is due. */
export function listDueProfiles(profiles, nightDate, recordedNights) {
  return profiles.filter(
    (profile) => getCheckInStatus(profile, nightDate, recordedNights) === 'due',
  );
}

function buildReminder(nightDate, reminderTime) {
  const date = parseLocalDateTime(shiftPlainDate(nightDate, 1), reminderTime);
  // The system stores an absolute instant, so the id must change when the time zone moves it.
  const id = `${nightDate}_${reminderTime}_${date.getTime()}`;
  return { id, date, ...REMINDER_TEXT, data: { nightDate, reminderTime } };
}

/**
 * One notification for each morning and distinct reminder time at which a check-in is due,
 * soonest first. A repeating notification could not skip a recorded night.
 *
 * @param {{ profiles: object[], recordedNights: RecordedNight[], now: Date }} inputs
 *   `recordedNights` must cover `getReminderRange(now)`.
 */
export function buildReminderSchedule({ profiles, recordedNights, now }) {
  const remindedProfiles = profiles.filter(({ reminderTime }) => reminderTime !== null);

  return listPlainDates(getReminderRange(now))
    .flatMap((nightDate) => {
      const dueProfiles = listDueProfiles(remindedProfiles, nightDate, recordedNights);
      const times = new Set(dueProfiles.map(({ reminderTime }) => reminderTime));
      return [...times].sort().map((time) => buildReminder(nightDate, time));
    })
    .filter(({ date }) => date > now)
    .slice(0, MAX_REMINDER_COUNT);
}

/**
 * Chooses whose diary a tapped reminder opens: among the profiles with its time, one whose
 * check-in is due, preferring `activeProfile`. If no profile has that time any more, all qualify.
 *
 * @param {ReminderData} reminderData
 * @returns {{ profileId: string, isDue: boolean }}
 */
export function getReminderTarget(
  { nightDate, reminderTime },
  { profiles, activeProfile, recordedNights },
) {
  const orderedProfiles = [activeProfile, ...profiles];
  const matchingProfiles = orderedProfiles.filter(
    (profile) => profile.reminderTime === reminderTime,
  );
  const candidates = matchingProfiles.length > 0 ? matchingProfiles : orderedProfiles;
  const [dueProfile] = listDueProfiles(candidates, nightDate, recordedNights);
  const profileInTreatment = candidates.find(({ treatmentStart }) => treatmentStart <= nightDate);
  return {
    profileId: (dueProfile ?? profileInTreatment ?? candidates[0]).id,
    isDue: dueProfile !== undefined,
  };
}
