import { isAppLockEnabled, setAppLockEnabled } from '@/db/appLock';
import { useDiaryMutation } from './useDiaryMutation';
import { useDiaryQuery } from './useDiaryQuery';

export function useAppLockSetting() {
  return useDiaryQuery(['isAppLockEnabled'], isAppLockEnabled);
}

export function useSetAppLockEnabled() {
  return useDiaryMutation(setAppLockEnabled);
}
