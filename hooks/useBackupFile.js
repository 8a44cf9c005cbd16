import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '@/context/AdaptersContext';
import { useDatabase } from '@/context/DatabaseContext';
import { listBackupRecords } from '@/db/backupRecords';
import { buildBackupFile } from '@/lib/backupFile/serialization';

const MUTATION_OPTIONS = { networkMode: 'always', gcTime: 0 };

/** Succeeds when the share sheet closes, which does not tell whether the file was kept. */
export function useShareBackupFile() {
  const { files } = useAdapters();
  const database = useDatabase();
  return useMutation({
    ...MUTATION_OPTIONS,
    async mutationFn() {
      await files.shareText(buildBackupFile(await database.read(listBackupRecords), new Date()));
    },
  });
}
