import { useEffect } from 'react';
import { useAdapters } from '@/context/AdaptersContext';

/** Removes the files of earlier exports from the cache. Mount it once, at launch. */
export function useSharedFileCleanup() {
  const { files } = useAdapters();

  useEffect(() => {
    // The user has nothing to act on, and the next launch tries again.
    files.removeSharedFiles().catch((error) => console.warn('removeSharedFiles failed', error));
  }, [files]);
}
