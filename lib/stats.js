/** Every function takes `nightRecords` sorted by `nightDate`, without deleted records. */
import { sliceNightRecords } from './dates/nightRanges';
import { countNights } from './dates/plainDates';
import { computePercent, computeWeeklyRate } from './figures/rates';
import { getLongestDryStreak } from './streaks';

// Far above the error of one division, far below the smallest step between two real reductions.
const FLOATING_POINT_TOLERANCE = 1e-9;

/** Reads only `nightDate` and `outcome`. */
export function countOutcomes(nightRecords, range) {
  const rangeRecords = sliceNightRecords(nightRecords, range);
  const nightCount = countNights(range);
  const recordedCount = rangeRecords.length;
  const dryCount = rangeRecords.filter(({ outcome }) => outcome === 'dry').length;
  return {
    nightCount,
    recordedCount,
    dryCount,
    wetCount: recordedCount - dryCount,
    unrecordedCount: nightCount - recordedCount,
  };
}

function computeWetEpisodesPerWeek(nightRecords) {
  if (nightRecords[0]?.wetEpisodes === undefined) return null;
  const episodeCount = nightRecords.reduce((sum, { wetEpisodes }) => sum + wetEpisodes, 0);
  return computeWeeklyRate(episodeCount, nightRecords.length);
}

/**
 * The figures of a range. `dryPercent` and the rates are `null` without a recorded night, and
 * `wetEpisodesPerWeek` also for records that hold only `nightDate` and `outcome`. The rates are
 * unrounded: display them with `formatWeeklyRate`.
 *
 * @param {import('./dates/plainDates').DateRange} range
 */
export function computeStats(nightRecords, range) {
  const rangeRecords = sliceNightRecords(nightRecords, range);
  const counts = countOutcomes(rangeRecords, range);
  return {
    ...counts,
    dryPercent: computePercent(counts.dryCount, counts.recordedCount),
    wetNightsPerWeek: computeWeeklyRate(counts.wetCount, counts.recordedCount),
    wetEpisodesPerWeek: computeWetEpisodesPerWeek(rangeRecords),
    longestDryStreak: getLongestDryStreak(rangeRecords),
  };
}

/**
 * The whole percentage by which `currentRate` is below `baselineRate`; negative for an increase.
 * It is truncated toward zero, so that rounding never lifts a result into a higher clinical band.
 *
 * @returns {number | null} `null` when either rate is `null` or `baselineRate` is 0.
 */
export function computeReductionPercent(baselineRate, currentRate) {
  if (!baselineRate || currentRate === null) return null;
  const percent = (100 * (baselineRate - currentRate)) / baselineRate;
  const magnitude = Math.floor(Math.abs(percent) + FLOATING_POINT_TOLERANCE);
  return magnitude === 0 ? 0 : Math.sign(percent) * magnitude;
}
