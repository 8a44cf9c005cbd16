import { createContext, use } from 'react';

export const DatabaseContext = createContext(null);

/** @returns {import('@/db/database').Database} */
export function useDatabase() {
  return use(DatabaseContext);
}
