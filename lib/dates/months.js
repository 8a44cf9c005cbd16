/** A month is a `YYYY-MM` string. Months compare correctly as strings. */
import { DAYS_PER_WEEK, getWeekRange, listPlainDates, shiftPlainDate } from './plainDates';

export function getMonth(plainDate) {
  return plainDate.slice(0, 'YYYY-MM'.length);
}

export function shiftMonth(month, monthCount) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** @returns {import('./plainDates').DateRange} */
export function getMonthRange(month) {
  return { from: `${month}-01`, to: shiftPlainDate(`${shiftMonth(month, 1)}-01`, -1) };
}

/** The months that a range touches, oldest first. */
export function listMonths({ from, to }) {
  const months = [];
  for (let month = getMonth(from); month <= getMonth(to); month = shiftMonth(month, 1)) {
    months.push(month);
  }
  return months;
}

/**
 * The weeks of a month as rows of 7 plain dates, with `null` for the days of other months.
 *
 * @param {number} firstWeekday 0 for Sunday to 6 for Saturday.
 * @returns {(string | null)[][]}
 */
export function buildMonthGrid(month, firstWeekday) {
  const { from, to } = getMonthRange(month);
  const cells = listPlainDates({
    from: getWeekRange(from, firstWeekday).from,
    to: getWeekRange(to, firstWeekday).to,
  }).map((plainDate) => (getMonth(plainDate) === month ? plainDate : null));
  return Array.from({ length: cells.length / DAYS_PER_WEEK }, (_, rowIndex) =>
    cells.slice(rowIndex * DAYS_PER_WEEK, (rowIndex + 1) * DAYS_PER_WEEK),
  );
}
