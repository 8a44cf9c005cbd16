import { formatPlainDate, shiftPlainDate } from './plainDates';

/**
 * @typedef {object} Locale
 * @property {string} languageTag For instance `en-GB`.
 * @property {string | null} regionCode For instance `GB`.
 * @property {number} firstWeekday 0 for Sunday to 6 for Saturday.
 * @property {boolean} uses24HourClock
 */

const DATE_STYLES = {
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  dayMonthLong: { day: 'numeric', month: 'long' },
  dateShort: { day: 'numeric', month: 'short', year: 'numeric' },
  dateLong: { day: 'numeric', month: 'long', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
};

/**
 * Formats plain dates and `HH:mm` times. All formatting is in UTC, so the phone's time zone
 * cannot move a date.
 *
 * @param {Locale} locale
 */
export function createDateFormats({ languageTag, uses24HourClock }) {
  const timeOptions = {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };
  const styles = { ...DATE_STYLES, time: timeOptions };
  // Constructing an Intl.DateTimeFormat is a native call on Hermes, so each is built once, on use.
  const formatters = {};

  /** @param {keyof typeof DATE_STYLES} style */
  function formatDate(plainDate, style = 'dateShort') {
    formatters[style] ??= new Intl.DateTimeFormat(languageTag, {
      ...styles[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return formatters[style].format(new Date(plainDate));
  }

  /** The local date of an ISO timestamp. */
  function formatTimestamp(timestamp, style) {
    return formatDate(formatPlainDate(new Date(timestamp)), style);
  }

  function formatTime(time) {
    return formatDate(`1970-01-01T${time}:00Z`, 'time');
  }

  /** "2 Nov to 27 Jan", with both years when `style` is `dateShort`. */
  function formatRange({ from, to }, style = 'dayMonthShort') {
    const formattedFrom = formatDate(from, style);
    return from === to ? formattedFrom : `${formattedFrom} to ${formatDate(to, style)}`;
  }

  /** "Wed 27 to Thu 28 January": people differ on which day a night belongs to, so both show. */
  function formatNight(nightDate, style = 'dayMonthLong') {
    const morningDate = shiftPlainDate(nightDate, 1);
    const formatDay = (date, text) => `${formatDate(date, 'weekdayShort')} ${text}`;
    const morningText = formatDate(morningDate, style);
    const dayOfMonth = Number(nightDate.slice(8));
    // Holds only when both days share a month and the locale writes the day before the month.
    const canShareMonth = morningText.startsWith(`${dayOfMonth + 1} `);
    if (canShareMonth) {
      return `${formatDay(nightDate, dayOfMonth)} to ${formatDay(morningDate, morningText)}`;
    }
    const morningStyle = style === 'dateShort' ? style : 'dayMonthShort';
    return [
      formatDay(nightDate, formatDate(nightDate, 'dayMonthShort')),
      formatDay(morningDate, formatDate(morningDate, morningStyle)),
    ].join(' to ');
  }

  return { formatDate, formatTimestamp, formatTime, formatRange, formatNight };
}
