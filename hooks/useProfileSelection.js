import { getProfileSelection } from '@/db/profiles';
import { useDiaryQuery } from './useDiaryQuery';

/** Feeds ProfilesContext, which is what screens read. */
export function useProfileSelection() {
  return useDiaryQuery(['profileSelection'], getProfileSelection);
}
