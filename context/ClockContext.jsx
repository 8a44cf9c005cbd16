import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getMillisecondsToNextHour } from '@/lib/nightDates';

const ClockContext = createContext(null);

/** Every rule that depends on the time changes on the hour, so the clock ticks hourly. */
export function ClockProvider({ children }) {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timer = setTimeout(updateNow, getMillisecondsToNextHour(now));
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') updateNow();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return <ClockContext value={now}>{children}</ClockContext>;
}

/** @returns {Date} The time of the latest hour change or return to the foreground. */
export function useNow() {
  return use(ClockContext);
}
