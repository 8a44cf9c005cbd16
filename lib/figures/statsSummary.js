import { getTrailingRange, intersectRanges } from '@/lib/dates/nightRanges';
import { listAdherence } from '@/lib/medications/adherence';
import { countOutcomes } from '@/lib/stats';
import { compareProgress, summarizePeriod } from './progress';
import { listWeeklyBars } from './weeklyBars';

export const MIN_STATS_RECORD_COUNT = 3;

/** @param {number | 'all'} nightCount */
export function getStatsRange(nightCount, { treatmentStart, endDate }) {
  return nightCount === 'all'
    ? { from: treatmentStart, to: endDate }
    : getTrailingRange(endDate, nightCount);
}

/**
 * What Stats shows of a range. Nights before the treatment start stay in `unrecordedCount`, but
 * `preTreatmentCount` says how many they are and `weeklyBars` leaves them out.
 *
 * @param {object[]} options.nightRecords The range's nights, as `listNightSummaries` returns them.
 */
export function summarizeStats({ nightRecords, medications, range, treatmentStart, firstWeekday }) {
  const period = summarizePeriod(nightRecords, range);
  const treatmentRange = intersectRanges(range, { from: treatmentStart, to: range.to });
  return {
    ...period,
    treatmentRange,
    preTreatmentCount:
      period.unrecordedCount - countOutcomes(nightRecords, treatmentRange).unrecordedCount,
    weeklyBars: listWeeklyBars(nightRecords, treatmentRange, firstWeekday),
    progress: compareProgress(nightRecords, treatmentRange),
    adherence: listAdherence(nightRecords, medications, range),
  };
}
