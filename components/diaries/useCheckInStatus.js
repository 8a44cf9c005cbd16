import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useNow } from '@/context/ClockContext';
import { useRecentNights } from '@/hooks/useRecentNights';
import { getLastNightDate } from '@/lib/nightDates';
import { getCheckInStatus } from '@/lib/reminders';

// The outcome is left out, so that one person's night never shows on another's screen.
const STATUS_STYLES = {
  recorded: { label: 'Checked in', icon: CircleCheck, color: 'mutedForeground' },
  due: { label: 'Needs a check-in', icon: CircleDashed, color: 'accentText' },
  beforeTreatment: { label: 'Starts tonight', icon: Sunrise, color: 'mutedForeground' },
};

/** The `label`, `icon` and `color` of a profile's check-in for last night; `null` until it is read. */
export function useCheckInStatus(profile) {
  const lastNightDate = getLastNightDate(useNow());
  const { data: recentNights } = useRecentNights();
  if (!recentNights) return null;

  return STATUS_STYLES[getCheckInStatus(profile, lastNightDate, recentNights)];
}
