import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '@/context/AdaptersContext';
import { useDateFormats, useLocale } from '@/context/LocaleContext';
import { buildCsvFile, buildPdfFile } from '@/lib/report/exportFiles';

const MUTATION_KEY = ['shareExport'];

/**
 * Builds a file and opens the share sheet. It succeeds whether or not the user sends the file.
 * `submit` is a `mutate` that ignores a double tap, since Android rejects a second share.
 */
export function useShareExport() {
  const { files } = useAdapters();
  const localization = { locale: useLocale(), dateFormats: useDateFormats() };
  const queryClient = useQueryClient();

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    networkMode: 'always',
    gcTime: 0,
    mutationFn: ({ diary, format }) =>
      format === 'pdf'
        ? files.sharePdf(buildPdfFile(diary, localization))
        : files.shareText(buildCsvFile(diary)),
  });

  /** @param {{ diary: import('@/lib/report/sharedDiary').Diary, format: 'pdf' | 'csv' }} variables */
  function submit(variables) {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutation.mutate(variables);
  }

  return { ...mutation, submit };
}
