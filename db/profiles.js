import { DEFAULT_REMINDER_TIME } from '@/schemas/profile';
import { createRecordId, deleteRecords, saveRecords } from './localEdits';
import { deleteProfileDrafts } from './nightDrafts';
import { selectRecords } from './recordTables';
import { getSetting, setSetting } from './settings';

/** Selects each type's rows of one profile. Doses come first: they are found through their nights. */
export const DIARY_CONDITIONS = {
  medicationDose: 'nightRecordId IN (SELECT id FROM nightRecords WHERE profileId = ?)',
  nightRecord: 'profileId = ?',
  medication: 'profileId = ?',
  achievement: 'profileId = ?',
};

export function listProfiles(connection) {
  return selectRecords(connection, 'profile', 'WHERE deleted = 0 ORDER BY createdAt, id');
}

/** `activeProfile` is the stored choice, the oldest profile if that is gone, or `null`. */
export async function getProfileSelection(connection) {
  const profiles = await listProfiles(connection);
  const activeProfileId = await getSetting(connection, 'activeProfileId');
  const activeProfile = profiles.find(({ id }) => id === activeProfileId) ?? profiles[0] ?? null;
  return { profiles, activeProfile };
}

export function setActiveProfile(connection, profileId) {
  return setSetting(connection, 'activeProfileId', profileId);
}

/** Creates a profile, makes it the active one and resolves to its id. */
export async function createProfile(connection, fields, now) {
  const id = await createRecordId(connection);
  const profile = {
    reminderTime: DEFAULT_REMINDER_TIME,
    ...fields,
    id,
    createdAt: now.toISOString(),
  };
  await saveRecords(connection, 'profile', [profile], now);
  await setActiveProfile(connection, id);
  return id;
}

export async function updateProfile(connection, { id, ...changedFields }, now) {
  const [profile] = await selectRecords(connection, 'profile', 'WHERE id = ? AND deleted = 0', [
    id,
  ]);
  if (!profile) throw new Error(`No profile has id ${id}`);
  await saveRecords(connection, 'profile', [{ ...profile, ...changedFields }], now);
}

/** Moves `treatmentStart` back to `date` if that is earlier, and resolves to whether it did. */
export async function extendTreatmentStart(connection, { id, treatmentStart }, date, now) {
  if (date >= treatmentStart) return false;
  await updateProfile(connection, { id, treatmentStart: date }, now);
  return true;
}

/** Turns a profile and all of its records into tombstones, and deletes its drafts. */
export async function removeDiary(connection, profileId, now) {
  const conditions = { ...DIARY_CONDITIONS, profile: 'id = ?' };
  for (const [recordType, condition] of Object.entries(conditions)) {
    const clause = `WHERE ${condition} AND deleted = 0`;
    const records = await selectRecords(connection, recordType, clause, [profileId]);
    await deleteRecords(connection, recordType, records, now);
  }
  await deleteProfileDrafts(connection, profileId);
}
