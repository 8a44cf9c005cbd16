import { DAYS_PER_WEEK } from '@/lib/dates/plainDates';

const ISO_MONDAY = 1;

export const localization = {
  getLocale() {
    const locale = new Intl.Locale(navigator.language);
    const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
    // Not every browser implements getWeekInfo. It numbers Sunday as 7.
    const isoFirstWeekday = locale.getWeekInfo?.().firstDay ?? ISO_MONDAY;
    return {
      languageTag: locale.baseName,
      regionCode: locale.region ?? null,
      firstWeekday: isoFirstWeekday % DAYS_PER_WEEK,
      uses24HourClock: !hour12,
    };
  },
};
