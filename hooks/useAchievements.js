import { useActiveProfile } from '@/context/ProfilesContext';
import { listAchievements } from '@/db/achievements';
import { useDiaryQuery } from './useDiaryQuery';

export function useAchievements() {
  const { id } = useActiveProfile();
  return useDiaryQuery(['achievements', id], (connection) => listAchievements(connection, id));
}
