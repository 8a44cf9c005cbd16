import { useMutation, useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/context/AdaptersContext';
import { useNow } from '@/context/ClockContext';
import { isAppLockEnabled, setAppLockEnabled } from '@/db/appLock';
import { useDiaryMutation } from './useDiaryMutation';
import { LOCAL_QUERY_OPTIONS, useDiaryQuery } from './useDiaryQuery';

export function useAppLockSetting() {
  return useDiaryQuery(['isAppLockEnabled'], isAppLockEnabled);
}

export function useSetAppLockEnabled() {
  return useDiaryMutation(setAppLockEnabled);
}

/** Whether the phone has a passcode or biometrics, read again on each return to the foreground. */
export function useAuthenticationAvailability() {
  const { authentication } = useAdapters();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['authenticationAvailability', useNow()],
    queryFn: () => authentication.isAvailable(),
    placeholderData: (previousData) => previousData,
  });
}

/** Shows the phone's own prompt. Takes its message; `hasFailed` is false after a cancellation. */
export function useAuthentication(options) {
  const { authentication } = useAdapters();
  const mutation = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (promptMessage) => authentication.authenticate(promptMessage),
    ...options,
  });
  return { ...mutation, hasFailed: mutation.isError || mutation.data === 'failed' };
}
