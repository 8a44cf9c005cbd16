import { sliceNightRecords } from '@/lib/dates/nightRanges';

/**
 * @typedef {{ yesCount: number, answeredCount: number }} AnswerCounts
 *
 * @typedef {object} ProgressSigns
 * @property {number} multipleEpisodeCount Nights with 2 or more wet episodes.
 * @property {AnswerCounts} wokeToToilet
 * @property {AnswerCounts} wokeToAlarm
 * @property {{ small: number, medium: number, large: number, answeredCount: number }} wetPatchSize
 */

function countAnswers(nightRecords, fieldName) {
  const answeredRecords = nightRecords.filter((nightRecord) => nightRecord[fieldName] !== null);
  return {
    yesCount: answeredRecords.filter((nightRecord) => nightRecord[fieldName]).length,
    answeredCount: answeredRecords.length,
  };
}

function countPatchSizes(nightRecords) {
  const counts = { small: 0, medium: 0, large: 0, answeredCount: 0 };
  for (const { wetPatchSize } of nightRecords) {
    if (wetPatchSize === null) continue;
    counts[wetPatchSize] += 1;
    counts.answeredCount += 1;
  }
  return counts;
}

/**
 * The early signs that treatment works. Each is counted over the nights that answer it, because
 * `null` means "not answered", never "no".
 *
 * @returns {ProgressSigns}
 */
export function countProgressSigns(nightRecords, range) {
  const rangeRecords = sliceNightRecords(nightRecords, range);
  return {
    multipleEpisodeCount: rangeRecords.filter(({ wetEpisodes }) => wetEpisodes >= 2).length,
    wokeToToilet: countAnswers(rangeRecords, 'wokeToToilet'),
    wokeToAlarm: countAnswers(rangeRecords, 'wokeToAlarm'),
    wetPatchSize: countPatchSizes(rangeRecords),
  };
}
