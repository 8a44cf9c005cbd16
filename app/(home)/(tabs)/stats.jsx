import { StatsView } from '@/components/stats/StatsView';
import { useActiveProfile } from '@/context/ProfilesContext';

export default function StatsScreen() {
  return <StatsView key={useActiveProfile().id} />;
}
