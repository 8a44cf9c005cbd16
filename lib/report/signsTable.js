import { DAYS_PER_WEEK } from '@/lib/dates/plainDates';
import { PERIOD_NIGHT_COUNT } from '@/lib/figures/progress';
import { formatWeeklyRate } from '@/lib/figures/rates';

function formatAnswers(counts, answeredCount) {
  return answeredCount === 0 ? null : `${counts} of ${answeredCount} answered`;
}

/** Each turns a result of `summarizePeriod` into a cell, or into `null` if it has no figure. */
const CELL_FORMATTERS = {
  'Wet nights': ({ wetCount, recordedCount }) => `${wetCount} of ${recordedCount} recorded`,
  // A weekly rate from less than a week of records would mislead: 1 wet night would read 7.0.
  'Wet nights a week': ({ wetNightsPerWeek, recordedCount }) =>
    recordedCount < DAYS_PER_WEEK ? null : formatWeeklyRate(wetNightsPerWeek),
  'Nights with 2 or more episodes': ({ multipleEpisodeCount }) => String(multipleEpisodeCount),
  'Wet patch: small / medium / large': ({ wetPatchSize: sizes }) =>
    formatAnswers(`${sizes.small} / ${sizes.medium} / ${sizes.large}`, sizes.answeredCount),
  'Woke to the alarm': ({ wokeToAlarm }) =>
    formatAnswers(wokeToAlarm.yesCount, wokeToAlarm.answeredCount),
  'Woke to use the toilet': ({ wokeToToilet }) =>
    formatAnswers(wokeToToilet.yesCount, wokeToToilet.answeredCount),
};

/** Compares the two periods of `progress` or, without it, gives `totals`. Omits unanswered rows. */
export function buildSignsTable(totals, progress) {
  const periods = progress ? [progress.first, progress.latest] : [totals];
  const rows = Object.entries(CELL_FORMATTERS)
    .map(([label, formatCell]) => ({ label, cells: periods.map(formatCell) }))
    .filter(({ cells }) => cells.some((cell) => cell !== null))
    .map(({ label, cells }) => ({ label, cells: cells.map((cell) => cell ?? 'No answers') }));
  const columnTitles = progress
    ? [`First ${PERIOD_NIGHT_COUNT} nights`, `Latest ${PERIOD_NIGHT_COUNT} nights`]
    : ['Whole range'];
  return { columnTitles, rows };
}
