import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDatabase } from '@/context/DatabaseContext';

/** The prefix of every query that reads the database. */
export const DIARY_QUERY_KEY = ['diary'];

export const LOCAL_QUERY_OPTIONS = {
  // SQLite needs no network, and its data changes only through writes that invalidate it.
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
  // Unobserved data is dropped, so that a form never opens on a stale record.
  gcTime: 0,
};

/**
 * @param {unknown[]} key Holds every value that `read` depends on, the profile id included.
 * @param {(connection: import('@/db/database').Connection) => Promise<unknown>} read
 * @param {object} [options] Further options of `useQuery`.
 */
export function useDiaryQuery(key, read, options) {
  const database = useDatabase();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...DIARY_QUERY_KEY, ...key],
    queryFn: () => database.read(read),
    ...options,
  });
}

export function useInvalidateDiaryQueries() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: DIARY_QUERY_KEY });
}
