import { DAYS_PER_WEEK } from '@/lib/dates/plainDates';

/** A whole percentage, rounded half up, or `null` when `totalCount` is 0. */
export function computePercent(count, totalCount) {
  return totalCount === 0 ? null : Math.round((100 * count) / totalCount);
}

/** Occurrences per 7 recorded nights, unrounded, or `null` when `recordedCount` is 0. */
export function computeWeeklyRate(count, recordedCount) {
  return recordedCount === 0 ? null : (DAYS_PER_WEEK * count) / recordedCount;
}

/** One decimal, rounded half up. `toFixed` alone would turn 0.35 into "0.3". */
export function formatWeeklyRate(rate) {
  return (Math.round(rate * 10) / 10).toFixed(1);
}
