import { useIsFocused } from 'expo-router';
import { useNow } from '@/context/ClockContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { listMedications } from '@/db/medications';
import { listNightRecords } from '@/db/nightRecords';
import { getRangeEndDate, getTonightDate } from '@/lib/nightDates';
import { getExportRange } from '@/lib/report/exportRange';
import { useDiaryQuery } from './useDiaryQuery';

/**
 * The active profile's `ExportDiary` for a range, with `isCapped`. It reads only while its screen is in
 * focus, so that a check-in on another tab does not reload two years of nights.
 *
 * @param {Parameters<typeof getExportRange>[0]} selection
 */
export function useExportDiary(selection) {
  const profile = useActiveProfile();
  const now = useNow();
  const tonightDate = getTonightDate(now);

  async function readDiary(connection) {
    const readNights = (range) => listNightRecords(connection, profile.id, range);
    const endDate = getRangeEndDate(await readNights({ from: tonightDate, to: tonightDate }), now);
    const { treatmentStart } = profile;
    const { range, isCapped } = getExportRange(selection, { treatmentStart, endDate });
    const nightRecords = await readNights(range);
    const medications = await listMedications(connection, profile.id);
    return { profile, range, isCapped, nightRecords, medications };
  }

  return useDiaryQuery(['exportDiary', profile, tonightDate, selection], readDiary, {
    subscribed: useIsFocused(),
    structuralSharing: false,
  });
}
