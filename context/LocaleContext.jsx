import { createContext, use, useState } from 'react';
import { createDateFormats } from '@/lib/dates/dateFormats';
import { useAdapters } from './AdaptersContext';

const LocaleContext = createContext(null);

export function LocaleProvider({ children }) {
  const { localization } = useAdapters();
  const [value] = useState(() => {
    const locale = localization.getLocale();
    return { locale, dateFormats: createDateFormats(locale) };
  });

  return <LocaleContext value={value}>{children}</LocaleContext>;
}

/** @returns {import('@/lib/dates/dateFormats').Locale} */
export function useLocale() {
  return use(LocaleContext).locale;
}

/** @returns {ReturnType<typeof createDateFormats>} */
export function useDateFormats() {
  return use(LocaleContext).dateFormats;
}
