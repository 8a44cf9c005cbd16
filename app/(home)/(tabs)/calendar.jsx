import { CalendarView } from '@/components/calendar/CalendarView';
import { useActiveProfile } from '@/context/ProfilesContext';

export default function CalendarScreen() {
  return <CalendarView key={useActiveProfile().id} />;
}
