import { getAllowedBaseUrl } from '@/api/baseUrl';
import { useAdapters } from '@/context/AdaptersContext';

/** `null` in a build without a usable backup server. */
export function useServerUrl() {
  return getAllowedBaseUrl(useAdapters().api.baseUrl, { isRelease: !__DEV__ });
}
