import { getTrailingRange } from '@/lib/dates/nightRanges';
import { countNights, shiftPlainDate } from '@/lib/dates/plainDates';
import { computeStats } from '@/lib/stats';
import { countProgressSigns } from './progressSigns';

export const PERIOD_NIGHT_COUNT = 14;
const MIN_PERIOD_RECORD_COUNT = 7;

/** The range, its `computeStats` figures and its `countProgressSigns` counts in one object. */
export function summarizePeriod(nightRecords, range) {
  return {
    range,
    ...computeStats(nightRecords, range),
    ...countProgressSigns(nightRecords, range),
  };
}

/**
 * The first and the latest 14 nights of a range, each as `summarizePeriod` gives it.
 *
 * @returns {{ first: object, latest: object } | null} `null` when the periods would overlap or
 *   either has fewer than 7 records.
 */
export function compareProgress(nightRecords, range) {
  if (countNights(range) < 2 * PERIOD_NIGHT_COUNT) return null;
  const firstRange = { from: range.from, to: shiftPlainDate(range.from, PERIOD_NIGHT_COUNT - 1) };
  const first = summarizePeriod(nightRecords, firstRange);
  const latest = summarizePeriod(nightRecords, getTrailingRange(range.to, PERIOD_NIGHT_COUNT));
  const hasEnoughRecords =
    Math.min(first.recordedCount, latest.recordedCount) >= MIN_PERIOD_RECORD_COUNT;
  return hasEnoughRecords ? { first, latest } : null;
}
