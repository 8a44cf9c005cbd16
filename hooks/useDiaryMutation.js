import { useDatabase } from '@/context/DatabaseContext';
import { useInvalidateDiaryQueries } from './useDiaryQuery';
import { useGuardedMutation } from './useGuardedMutation';

/**
 * Runs `write` in a transaction and succeeds once the screens hold the new data.
 *
 * @param {(connection: import('@/db/database').Connection, variables: any, now: Date) => Promise<any>} write
 * @param {object} [options] Further options of `useMutation`.
 */
export function useDiaryMutation(write, options) {
  const database = useDatabase();
  const invalidateDiaryQueries = useInvalidateDiaryQueries();

  return useGuardedMutation({
    async mutationFn(variables) {
      const result = await database.write((connection) => write(connection, variables, new Date()));
      await invalidateDiaryQueries();
      return result;
    },
    ...options,
  });
}
