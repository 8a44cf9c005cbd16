import { useActiveProfile } from '@/context/ProfilesContext';
import { clearCheckIn, getCheckInSource, saveCheckIn } from '@/db/checkIns';
import { saveNightDraft } from '@/db/nightDrafts';
import { useDiaryMutation } from './useDiaryMutation';
import { useDiaryQuery } from './useDiaryQuery';

export function useCheckInSource(nightDate, options) {
  const { id } = useActiveProfile();
  return useDiaryQuery(
    ['checkInSource', id, nightDate],
    (connection) => getCheckInSource(connection, id, nightDate),
    options,
  );
}

/** @param {(definitions: object[]) => void} onSuccess Receives the newly unlocked badges. */
export function useSaveCheckIn(onSuccess) {
  return useDiaryMutation(saveCheckIn, { onSuccess });
}

export function useSaveNightDraft(onSuccess) {
  return useDiaryMutation(saveNightDraft, { onSuccess });
}

export function useClearCheckIn(onSuccess) {
  return useDiaryMutation(clearCheckIn, { onSuccess });
}
