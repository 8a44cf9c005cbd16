import { useAdapters } from '@/context/AdaptersContext';
import { useDatabase } from '@/context/DatabaseContext';
import { listBackupRecords } from '@/db/backupFileRecords';
import { matchDiaries, restoreDiaries } from '@/db/backupFileRestore';
import { groupByDiary } from '@/lib/backupFile/diaries';
import { readBackupFile } from '@/lib/backupFile/parsing';
import { buildBackupFile } from '@/lib/backupFile/serialization';
import { useDiaryMutation } from './useDiaryMutation';
import { useGuardedMutation } from './useGuardedMutation';

/** Succeeds when the share sheet closes, which does not tell whether the file was kept. */
export function useShareBackupFile() {
  const { files } = useAdapters();
  const database = useDatabase();
  return useGuardedMutation({
    async mutationFn() {
      await files.shareText(buildBackupFile(await database.read(listBackupRecords), new Date()));
    },
  });
}

/** Picks and validates a file without writing anything. `data` is `null` after a cancellation. */
export function useOpenBackupFile() {
  const { files } = useAdapters();
  const database = useDatabase();
  return useGuardedMutation({
    async mutationFn() {
      const file = await files.pickFile();
      if (!file) return null;
      const { savedAt, records } = await readBackupFile(file);
      const diaries = groupByDiary(records);
      const matches = await database.read((connection) => matchDiaries(connection, diaries));
      return { savedAt, diaries, ...matches };
    },
  });
}

export function useRestoreDiaries() {
  return useDiaryMutation(restoreDiaries);
}
