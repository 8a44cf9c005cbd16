import { useDiaryQuery } from './useDiaryQuery';
import { getProfileSelection } from '@/db/profiles';

/** Feeds ProfilesContext, which is what screens read. */
export function useProfileSelection() {
  return useDiaryQuery(['profileSelection'], getProfileSelection);
}
