import { createContext, use } from 'react';

export const AdaptersContext = createContext(null);

/** @returns {import('@/adapters').Adapters} The device capabilities that the entry point handed in. */
export function useAdapters() {
  return use(AdaptersContext);
}
