import { useEffect, useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';

/** True until the phone reports otherwise. */
export function useIsOnline() {
  const { network } = useAdapters();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}
