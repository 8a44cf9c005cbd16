import { useDiaryQuery } from './useDiaryQuery';
import { useActiveProfile } from '@/context/ProfilesContext';
import { listAchievements } from '@/db/achievements';

export function useAchievements() {
  const { id } = useActiveProfile();
  return useDiaryQuery(['achievements', id], (connection) => listAchievements(connection, id));
}
