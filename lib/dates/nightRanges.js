import { getEarlierDate, getLaterDate, shiftPlainDate } from './plainDates';

/** @typedef {import('./plainDates').DateRange} DateRange */

/** Binary search for the first record whose `nightDate` satisfies a monotonic `predicate`. */
function findFirstIndex(nightRecords, predicate) {
  let lowIndex = 0;
  let highIndex = nightRecords.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (predicate(nightRecords[middleIndex].nightDate)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** The records within a range. `nightRecords` must be sorted by `nightDate`. */
export function sliceNightRecords(nightRecords, { from, to }) {
  return nightRecords.slice(
    findFirstIndex(nightRecords, (nightDate) => nightDate >= from),
    findFirstIndex(nightRecords, (nightDate) => nightDate > to),
  );
}

/** @returns {DateRange} The `nightCount` nights that end at `to`. */
export function getTrailingRange(to, nightCount) {
  return { from: shiftPlainDate(to, 1 - nightCount), to };
}

/** @returns {DateRange} Its `from` is after its `to` when the ranges share no night. */
export function intersectRanges(firstRange, secondRange) {
  return {
    from: getLaterDate(firstRange.from, secondRange.from),
    to: getEarlierDate(firstRange.to, secondRange.to),
  };
}
