import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/context/AdaptersContext';
import { LOCAL_QUERY_OPTIONS } from './useDiaryQuery';

export function useMedicationSuggestions(query) {
  const { medicationSuggestions } = useAdapters();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['medicationSuggestions', query],
    queryFn: () => medicationSuggestions.suggest(query),
    placeholderData: keepPreviousData,
  });
}
