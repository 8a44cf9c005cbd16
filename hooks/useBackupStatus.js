import { getAllowedBaseUrl } from '@/api/baseUrl';
import { useAdapters } from '@/context/AdaptersContext';
import { getBackupStatus } from '@/db/account';
import { countNightRecords } from '@/db/nightRecords';
import { useDiaryQuery } from './useDiaryQuery';

export const BACKUP_STATUS_KEY = ['backupStatus'];

export function useBackupStatus() {
  return useDiaryQuery(BACKUP_STATUS_KEY, getBackupStatus);
}

/** `null` in a build without a usable backup server. */
export function useServerUrl() {
  return getAllowedBaseUrl(useAdapters().api.baseUrl, { isRelease: !__DEV__ });
}

/** The recorded nights of every diary on this phone. */
export function useNightCount() {
  return useDiaryQuery(['nightCount'], countNightRecords);
}
