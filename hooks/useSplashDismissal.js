import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { DIARY_QUERY_KEY } from './useDiaryQuery';

const DIARY_FILTER = { queryKey: DIARY_QUERY_KEY };

/** Hides the splash screen once the first screen has its data. */
export function useSplashDismissal() {
  const queryClient = useQueryClient();
  const fetchCount = useIsFetching(DIARY_FILTER);

  useEffect(() => {
    // The first render precedes the first screen's queries, so the count is read again here.
    if (queryClient.isFetching(DIARY_FILTER) === 0) SplashScreen.hideAsync();
  }, [fetchCount, queryClient]);
}
