import { intersectRanges } from '@/lib/dates/nightRanges';
import {
  countNights,
  DAYS_PER_WEEK,
  fromDayNumber,
  getWeekRange,
  toDayNumber,
} from '@/lib/dates/plainDates';
import { countOutcomes } from '@/lib/stats';

/**
 * @typedef {import('@/lib/dates/plainDates').DateRange & ReturnType<typeof countOutcomes>} WeeklyBar
 */

/**
 * One bar for each calendar week that `range` touches, oldest first. The first and the last bar
 * hold only their nights within `range`. Reads only `nightDate` and `outcome`.
 *
 * @param {number} firstWeekday 0 for Sunday to 6 for Saturday.
 * @returns {WeeklyBar[]}
 */
export function listWeeklyBars(nightRecords, range, firstWeekday) {
  if (countNights(range) === 0) return [];
  const { from } = getWeekRange(range.from, firstWeekday);
  const firstDayNumber = toDayNumber(from);
  const weekCount = Math.ceil(countNights({ from, to: range.to }) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const dayNumber = firstDayNumber + weekIndex * DAYS_PER_WEEK;
    const barRange = intersectRanges(range, {
      from: fromDayNumber(dayNumber),
      to: fromDayNumber(dayNumber + DAYS_PER_WEEK - 1),
    });
    return { ...barRange, ...countOutcomes(nightRecords, barRange) };
  });
}
