import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useActiveProfile } from '@/context/ProfilesContext';
import { listMedications } from '@/db/medications';
import { listNightSummaries } from '@/db/nightSummaries';
import { useDiaryQuery } from './useDiaryQuery';

/**
 * Reads `{ range, nightRecords, medications }` for a tab. While a new range loads, the data of the
 * previous one stays, so render by `data.range`, and key the caller by the profile's id.
 *
 * @param {import('@/lib/dates/plainDates').DateRange} range
 */
export function useDiaryRange(range) {
  const { id } = useActiveProfile();
  const isFocused = useIsFocused();

  return useDiaryQuery(
    ['diaryRange', id, range],
    async (connection) => ({
      range,
      nightRecords: await listNightSummaries(connection, id, range),
      medications: await listMedications(connection, id),
    }),
    {
      // A save waits for every enabled query, and a hidden tab can hold ten years of records.
      enabled: isFocused,
      placeholderData: keepPreviousData,
      structuralSharing: false,
    },
  );
}
