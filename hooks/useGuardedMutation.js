import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

/**
 * A `useMutation` that runs offline too, instead of pausing. The result has one addition: `submit`,
 * a `mutate` that ignores a double tap.
 */
export function useGuardedMutation(options) {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ mutationKey, networkMode: 'always', gcTime: 0, ...options });

  function submit(variables) {
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(variables);
  }

  return { ...mutation, submit };
}
