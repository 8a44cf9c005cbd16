import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/context/AdaptersContext';
import { useNow } from '@/context/ClockContext';
import { LOCAL_QUERY_OPTIONS } from './useDiaryQuery';
import { useGuardedMutation } from './useGuardedMutation';

/** Whether the phone has a passcode or biometrics, read again on each return to the foreground. */
export function useAuthenticationAvailability() {
  const { authentication } = useAdapters();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['authenticationAvailability', useNow()],
    queryFn: () => authentication.isAvailable(),
    placeholderData: keepPreviousData,
  });
}

/** Shows the phone's own prompt. Takes its message; `hasFailed` is false after a cancellation. */
export function useAuthentication(options) {
  const { authentication } = useAdapters();
  const mutation = useGuardedMutation({
    mutationFn: (promptMessage) => authentication.authenticate(promptMessage),
    ...options,
  });
  return { ...mutation, hasFailed: mutation.isError || mutation.data === 'failed' };
}
