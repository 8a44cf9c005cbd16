import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useDatabase } from '@/context/DatabaseContext';
import { DIARY_QUERY_KEY } from './useDiaryQuery';

/**
 * Runs `write` in a transaction and succeeds once the screens hold the new data. The result has
 * one addition to `useMutation`'s: `submit`, a `mutate` that ignores a double tap.
 *
 * @param {(connection: import('@/db/database').Connection, variables: any, now: Date) => Promise<any>} write
 * @param {object} [options] Further options of `useMutation`.
 */
export function useDiaryMutation(write, options) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const isSubmittingRef = useRef(false);

  const mutation = useMutation({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn(variables) {
      const result = await database.write((connection) => write(connection, variables, new Date()));
      await queryClient.invalidateQueries({ queryKey: DIARY_QUERY_KEY });
      return result;
    },
    ...options,
  });

  function submit(variables) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    mutation.mutate(variables, {
      onSettled() {
        isSubmittingRef.current = false;
      },
    });
  }

  return { ...mutation, submit };
}
