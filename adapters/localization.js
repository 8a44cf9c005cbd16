import { getCalendars, getLocales, Weekday } from 'expo-localization';

export const localization = {
  /** @returns {import('@/lib/dates/dateFormats').Locale} */
  getLocale() {
    const [{ languageTag, regionCode }] = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      languageTag,
      regionCode,
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
