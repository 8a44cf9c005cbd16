import { hasLockTimeoutElapsed } from '../appLock';

const START = { wallTime: 0, monotonicTime: 0 };

it.each([
  ['just under a minute', 59_999, 59_999, false],
  ['a minute', 60_000, 60_000, true],
  ['an hour asleep, with the monotonic clock paused', 3_600_000, 2000, true],
  ['the wall clock set to before the start', -1, 2000, true],
  ['the wall clock set back to just after the start', 5000, 600_000, true],
])('judges the timeout after %s', (_description, wallTime, monotonicTime, expected) => {
  expect(hasLockTimeoutElapsed(START, { wallTime, monotonicTime })).toBe(expected);
});
