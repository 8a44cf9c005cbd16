import { getBackupStatus } from '@/db/account';
import { countNightRecords } from '@/db/nightRecords';
import { useDiaryQuery } from './useDiaryQuery';

export const BACKUP_STATUS_KEY = ['backupStatus'];

export function useBackupStatus() {
  return useDiaryQuery(BACKUP_STATUS_KEY, getBackupStatus);
}

/** The recorded nights of every diary on this phone. */
export function useNightCount() {
  return useDiaryQuery(['nightCount'], countNightRecords);
}
