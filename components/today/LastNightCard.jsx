import Sunrise from 'lucide-react-native/icons/sunrise';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useNow } from '@/context/ClockContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { getTonightDate, isEvening } from '@/lib/nightDates';
import { NightStatus } from './NightStatus';
import { QuickCheckIn } from './QuickCheckIn';
import { TonightRow } from './TonightRow';

function LastNight({ source }) {
  const { treatmentStart } = useActiveProfile();

  if (source.nightRecord) return <NightStatus nightRecord={source.nightRecord} />;
  if (source.nightDate < treatmentStart) {
    return (
      <Row
        icon={Sunrise}
        tone="accent"
        title="All set"
        caption="Your first check-in is tomorrow morning."
        className="py-0"
      />
    );
  }
  return <QuickCheckIn key={`${source.profileId} ${source.nightDate}`} source={source} />;
}

/** @param {{ source: import('@/db/checkIns').CheckInSource }} props */
export function LastNightCard({ source }) {
  const now = useNow();

  return (
    <Card>
      <LastNight source={source} />
      {isEvening(now) && <TonightRow nightDate={getTonightDate(now)} />}
    </Card>
  );
}
