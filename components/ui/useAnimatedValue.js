import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 500;

/**
 * A shared value that grows from 0 to `targetValue` on the UI thread and follows its changes.
 * Under Reduce Motion, `withTiming` sets it at once.
 */
export function useAnimatedValue(targetValue) {
  const value = useSharedValue(0);

  useEffect(() => {
    value.set(withTiming(targetValue, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [targetValue, value]);

  return value;
}
