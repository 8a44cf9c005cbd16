/**
 * Every function takes `nightRecords` sorted by `nightDate`, without deleted records, and reads
 * only `nightDate` and `outcome`.
 */
import { shiftPlainDate, toDayNumber } from './dates/plainDates';
import { getLastNightDate } from './nightDates';

const isDry = (nightRecord) => nightRecord.outcome === 'dry';
const isRecorded = () => true;

/** The number of consecutive nights that satisfy `predicate` and end at `endIndex`. */
function measureStreak(nightRecords, endIndex, predicate) {
  let nightCount = 0;
  let endDayNumber;
  while (nightCount <= endIndex && predicate(nightRecords[endIndex - nightCount])) {
    const dayNumber = toDayNumber(nightRecords[endIndex - nightCount].nightDate);
    endDayNumber ??= dayNumber;
    if (dayNumber !== endDayNumber - nightCount) break;
    nightCount += 1;
  }
  return nightCount;
}

function getLongestStreak(nightRecords, predicate) {
  let longestStreak = 0;
  let endIndex = nightRecords.length - 1;
  while (endIndex >= longestStreak) {
    const streak = measureStreak(nightRecords, endIndex, predicate);
    longestStreak = Math.max(longestStreak, streak);
    endIndex -= Math.max(streak, 1);
  }
  return longestStreak;
}

export function getCurrentDryStreak(nightRecords) {
  return measureStreak(nightRecords, nightRecords.length - 1, isDry);
}

export function getLongestDryStreak(nightRecords) {
  return getLongestStreak(nightRecords, isDry);
}

export function getCurrentCheckInStreak(nightRecords) {
  return measureStreak(nightRecords, nightRecords.length - 1, isRecorded);
}

export function getLongestCheckInStreak(nightRecords) {
  return getLongestStreak(nightRecords, isRecorded);
}

/** The date on which the current streaks end if it precedes the night before last, else `null`. */
export function getStaleStreakEndDate(nightRecords, now) {
  const endDate = nightRecords.at(-1)?.nightDate;
  return endDate && endDate < shiftPlainDate(getLastNightDate(now), -1) ? endDate : null;
}
