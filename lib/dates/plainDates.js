/**
 * A plain date is a `YYYY-MM-DD` string with no time zone. Plain dates compare correctly as
 * strings. Arithmetic uses day numbers (days since 1970-01-01), which ignore daylight saving and
 * are about 20 times faster on Hermes than parsing each date with date-fns.
 *
 * @typedef {{ from: string, to: string }} DateRange Both ends are included.
 */
import { formatISO } from 'date-fns/formatISO';

const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** The local calendar date of an instant. */
export function formatPlainDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

/** The local `HH:mm` time of an instant. */
export function formatPlainTime(instant) {
  return formatISO(instant, { representation: 'time' }).slice(0, 'HH:mm'.length);
}

/** A date-time string without an offset is parsed as local time. */
export function parseLocalDateTime(plainDate, time) {
  return new Date(`${plainDate}T${time}:00`);
}

export function toDayNumber(plainDate) {
  return Date.parse(plainDate) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber) {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function shiftPlainDate(plainDate, dayCount) {
  return fromDayNumber(toDayNumber(plainDate) + dayCount);
}

/** @param {DateRange} range Counts as 0 nights when `from` is after `to`. */
export function countNights({ from, to }) {
  return Math.max(0, toDayNumber(to) - toDayNumber(from) + 1);
}

/** @param {DateRange} range */
export function listPlainDates(range) {
  const firstDayNumber = toDayNumber(range.from);
  return Array.from({ length: countNights(range) }, (_, index) =>
    fromDayNumber(firstDayNumber + index),
  );
}

/**
 * The calendar week that contains `plainDate`.
 *
 * @param {number} firstWeekday 0 for Sunday to 6 for Saturday.
 * @returns {DateRange}
 */
export function getWeekRange(plainDate, firstWeekday) {
  const dayIndex = (new Date(plainDate).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const from = shiftPlainDate(plainDate, -dayIndex);
  return { from, to: shiftPlainDate(from, DAYS_PER_WEEK - 1) };
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}
