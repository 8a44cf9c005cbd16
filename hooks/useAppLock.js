import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '@/context/AdaptersContext';
import { hasLockTimeoutElapsed } from '@/lib/appLock';
import { useAuthentication } from './useAuthentication';

const readClocks = () => ({ wallTime: Date.now(), monotonicTime: performance.now() });

function useScreenPrivacy(isEnabled) {
  const { screenPrivacy } = useAdapters();

  useEffect(() => {
    if (!isEnabled) return undefined;
    // The overlay still covers the content if this fails, so the user has nothing to act on.
    const logError = (error) => console.warn('screenPrivacy.setEnabled failed', error);
    screenPrivacy.setEnabled(true).catch(logError);
    return () => void screenPrivacy.setEnabled(false).catch(logError);
  }, [isEnabled, screenPrivacy]);
}

/**
 * Locks at launch and after the timeout in the background, and prompts once each time. The prompt
 * itself makes the app `inactive` on iOS, so that state covers the screen but never locks it.
 */
export function useAppLock(isEnabled) {
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [appState, setAppState] = useState(AppState.currentState);
  const isPromptDueRef = useRef(isEnabled);
  const backgroundStartRef = useRef(null);
  const isInForeground = appState !== 'inactive' && appState !== 'background';

  const { mutate, isPending, hasFailed } = useAuthentication({
    onSettled(result) {
      // Android's passcode screen is another activity; the time spent in it must not count.
      if (backgroundStartRef.current) backgroundStartRef.current = readClocks();
      isPromptDueRef.current = false;
      // Removing the passcode requires the passcode, so `unavailable` identifies the owner too.
      if (result === 'success' || result === 'unavailable') setIsLocked(false);
    },
  });
  const requestUnlock = useCallback(() => mutate('Unlock Morrow'), [mutate]);

  useScreenPrivacy(isEnabled);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (nextState) => {
      if (nextState === 'background' && isEnabled) backgroundStartRef.current ??= readClocks();
      if (nextState === 'active' && backgroundStartRef.current) {
        if (hasLockTimeoutElapsed(backgroundStartRef.current, readClocks())) {
          isPromptDueRef.current = true;
          setIsLocked(true);
        }
        backgroundStartRef.current = null;
      }
      setAppState(nextState);
    });
    return () => subscription.remove();
  }, [isEnabled]);

  useEffect(() => {
    if (!isLocked || !isInForeground || isPending || !isPromptDueRef.current) return;
    isPromptDueRef.current = false;
    requestUnlock();
  }, [isLocked, isInForeground, isPending, requestUnlock]);

  return {
    isLocked: isEnabled && isLocked,
    isCovered: isEnabled && (isLocked || !isInForeground),
    isPrompting: isPending,
    hasFailed,
    requestUnlock,
  };
}
