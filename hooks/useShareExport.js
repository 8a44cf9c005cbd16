import { useAdapters } from '@/context/AdaptersContext';
import { useDateFormats, useLocale } from '@/context/LocaleContext';
import { buildCsvFile, buildPdfFile } from '@/lib/report/exportFiles';
import { useGuardedMutation } from './useGuardedMutation';

/** Builds a file and opens the share sheet. It succeeds whether or not the user sends the file. */
export function useShareExport() {
  const { files } = useAdapters();
  const localization = { locale: useLocale(), dateFormats: useDateFormats() };

  return useGuardedMutation({
    mutationFn: ({ diary, format }) =>
      format === 'pdf'
        ? files.sharePdf(buildPdfFile(diary, localization))
        : files.shareText(buildCsvFile(diary)),
  });
}
