import { useActiveProfile } from '@/context/ProfilesContext';
import { listNightOutcomes } from '@/db/nightRecords';
import { useDiaryQuery } from './useDiaryQuery';

/** The `nightDate` and `outcome` of every recorded night of the active profile, oldest first. */
export function useNightOutcomes() {
  const { id } = useActiveProfile();
  return useDiaryQuery(['nightOutcomes', id], (connection) => listNightOutcomes(connection, id), {
    // Comparing ten years of nights with their previous copies costs more than it saves.
    structuralSharing: false,
  });
}
