import { getTrailingRange } from '@/lib/dates/nightRanges';
import { PERIOD_NIGHT_COUNT } from '@/lib/figures/progress';
import { formatWeeklyRate } from '@/lib/figures/rates';
import { computeReductionPercent, computeStats } from '@/lib/stats';
import { formatCount, pluralize } from '@/lib/text';

const MIN_REDUCTION_RECORD_COUNT = 10;

function buildWetNightsFigure(totals, progress) {
  if (!progress) {
    return {
      value: String(totals.wetCount),
      label: `${pluralize(totals.wetCount, 'wet night')} in total`,
    };
  }
  const [firstRate, latestRate] = [progress.first, progress.latest].map(({ wetNightsPerWeek }) =>
    formatWeeklyRate(wetNightsPerWeek),
  );
  return {
    value: `${firstRate} to ${latestRate}`,
    label: `wet nights a week, first ${PERIOD_NIGHT_COUNT} and latest ${PERIOD_NIGHT_COUNT} nights`,
  };
}

/** The four headline figures, from the results of `summarizePeriod` and `compareProgress`. */
export function listHeadlineFigures(totals, progress) {
  return [
    buildWetNightsFigure(totals, progress),
    { value: `${totals.dryPercent}% dry`, label: `${totals.dryCount} dry, ${totals.wetCount} wet` },
    { value: `${totals.recordedCount} of ${totals.nightCount}`, label: 'nights recorded' },
    { value: formatCount(totals.longestDryStreak, 'night'), label: 'longest dry streak' },
  ];
}

/** @returns {{ headline: string, detail: string } | null} `null` without a baseline or enough records. */
export function describeReduction({ profile, range, nightRecords }) {
  const baselineRate = profile.baselineWetNightsPerWeek;
  const latest = computeStats(nightRecords, getTrailingRange(range.to, PERIOD_NIGHT_COUNT));
  const percent = computeReductionPercent(baselineRate, latest.wetNightsPerWeek);
  if (percent === null || latest.recordedCount < MIN_REDUCTION_RECORD_COUNT) return null;
  const direction = percent < 0 ? 'increase' : 'reduction';
  const latestRate = formatWeeklyRate(latest.wetNightsPerWeek);
  return {
    headline: `${Math.abs(percent)}% ${direction} against a recalled baseline`,
    detail: `${formatCount(baselineRate, 'wet night')} a week before treatment, ${latestRate} in the latest ${PERIOD_NIGHT_COUNT} nights`,
  };
}
