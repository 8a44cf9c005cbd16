import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useAdapters } from '@/context/AdaptersContext';
import { prepareDatabase } from '@/db/database';
import { LOCAL_QUERY_OPTIONS } from './useDiaryQuery';

/** Also true when the fonts failed to load: the system font keeps the diary usable. */
export function useAreFontsSettled() {
  const [areLoaded, error] = useFonts({ Nunito_600SemiBold, Nunito_700Bold, Nunito_800ExtraBold });
  return areLoaded || error !== null;
}

/** Opens and migrates the database once. A failure is reported; the file is never recreated. */
export function useDatabaseQuery() {
  const { sqlite } = useAdapters();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['database'],
    queryFn: async () => prepareDatabase(await sqlite.openDatabase()),
  });
}
