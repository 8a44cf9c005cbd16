import { useLocalSearchParams } from 'expo-router';
import { CheckInSheet } from '@/components/check-in/CheckInSheet';
import { useActiveProfile } from '@/context/ProfilesContext';

export default function CheckInScreen() {
  const { nightDate } = useLocalSearchParams();
  const { id } = useActiveProfile();

  return <CheckInSheet key={`${id} ${nightDate}`} requestedNightDate={nightDate} />;
}
