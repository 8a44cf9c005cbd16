const LOCK_TIMEOUT_MS = 60_000;

/**
 * Two readings in milliseconds. The user can set the wall clock, and the monotonic clock can pause
 * while the phone sleeps, so neither is enough alone.
 *
 * @typedef {{ wallTime: number, monotonicTime: number }} ClockReading
 */

/**
 * @param {ClockReading} start When the app entered the background.
 * @param {ClockReading} end When it returned.
 */
export function hasLockTimeoutElapsed(start, end) {
  const wallDuration = end.wallTime - start.wallTime;
  const monotonicDuration = end.monotonicTime - start.monotonicTime;
  return wallDuration < 0 || Math.max(wallDuration, monotonicDuration) >= LOCK_TIMEOUT_MS;
}
