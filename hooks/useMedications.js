import { useNow } from '@/context/ClockContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import {
  changeDose,
  createMedication,
  deleteMedication,
  getMedicationSource,
  updateMedication,
} from '@/db/medications';
import { getTrailingRange } from '@/lib/dates/nightRanges';
import { getTonightDate } from '@/lib/nightDates';
import { useDiaryMutation } from './useDiaryMutation';
import { useDiaryQuery } from './useDiaryQuery';
import { useDiaryRange } from './useDiaryRange';

/** The medication cards count this many nights, so a long history does not slow them down. */
export const ADHERENCE_NIGHT_COUNT = 90;

/**
 * Reads one night more than `ADHERENCE_NIGHT_COUNT`, since a range can end last night or tonight. Key
 * the caller by the profile's id, as for `useDiaryRange`.
 */
export function useMedicationOverview() {
  return useDiaryRange(getTrailingRange(getTonightDate(useNow()), ADHERENCE_NIGHT_COUNT + 1));
}

export function useMedicationSource(medicationId) {
  const { id } = useActiveProfile();
  return useDiaryQuery(['medicationSource', id, medicationId], (connection) =>
    getMedicationSource(connection, id, medicationId),
  );
}

export function useCreateMedication() {
  return useDiaryMutation(createMedication);
}

/** Takes `{ id, ...changedFields }`. */
export function useUpdateMedication() {
  return useDiaryMutation(updateMedication);
}

export function useChangeDose() {
  return useDiaryMutation(changeDose);
}

export function useDeleteMedication() {
  return useDiaryMutation(deleteMedication);
}
