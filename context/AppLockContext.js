import { createContext, use } from 'react';

export const AppLockContext = createContext(null);

/**
 * @returns {{ isLocked: boolean, isCovered: boolean, isPrompting: boolean, hasFailed: boolean,
 *   requestUnlock: () => void }}
 */
export function useAppLockState() {
  return use(AppLockContext);
}
