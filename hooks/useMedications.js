import { useDiaryMutation } from './useDiaryMutation';
import { useDiaryQuery } from './useDiaryQuery';
import { useNow } from '@/context/ClockContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import {
  changeDose,
  createMedication,
  deleteMedication,
  getMedicationSource,
  listMedications,
  updateMedication,
} from '@/db/medications';
import { listNightRecords } from '@/db/nightRecords';
import { getTonightDate } from '@/lib/nightDates';
import { getTrailingRange } from '@/lib/nightRanges';

/** The medication cards count this many nights, so a long history does not slow them down. */
export const RECENT_NIGHT_COUNT = 90;

export function useMedications() {
  const { id } = useActiveProfile();
  return useDiaryQuery(['medications', id], (connection) => listMedications(connection, id));
}

/** Holds one night more than `RECENT_NIGHT_COUNT`, since a range can end last night or tonight. */
export function useRecentNightRecords() {
  const { id } = useActiveProfile();
  const range = getTrailingRange(getTonightDate(useNow()), RECENT_NIGHT_COUNT + 1);
  return useDiaryQuery(['recentNightRecords', id, range], (connection) =>
    listNightRecords(connection, id, range),
  );
}

export function useMedicationSource(medicationId) {
  const { id } = useActiveProfile();
  return useDiaryQuery(['medicationSource', id, medicationId], (connection) =>
    getMedicationSource(connection, id, medicationId),
  );
}

export function useCreateMedication(onSuccess) {
  return useDiaryMutation(createMedication, { onSuccess });
}

/** Takes `{ id, ...changedFields }`. */
export function useUpdateMedication(onSuccess) {
  return useDiaryMutation(updateMedication, { onSuccess });
}

export function useChangeDose(onSuccess) {
  return useDiaryMutation(changeDose, { onSuccess });
}

export function useDeleteMedication(onSuccess) {
  return useDiaryMutation(deleteMedication, { onSuccess });
}
