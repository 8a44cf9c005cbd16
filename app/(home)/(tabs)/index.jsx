import { BackupStoppedNotice } from '@/components/account/BackupStoppedNotice';
import { SkyScreen } from '@/components/art/SkyScreen';
import { DiarySwitcher } from '@/components/diaries/DiarySwitcher';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { LastNightCard } from '@/components/today/LastNightCard';
import { Shortcuts } from '@/components/today/Shortcuts';
import { TodayHeader } from '@/components/today/TodayHeader';
import { TodayProgress } from '@/components/today/TodayProgress';
import { QueryState } from '@/components/ui/QueryState';
import { useNow } from '@/context/ClockContext';
import { useAchievements } from '@/hooks/useAchievements';
import { useCheckInSource } from '@/hooks/useCheckIn';
import { useNightOutcomes } from '@/hooks/useNightOutcomes';
import { getLastNightDate } from '@/lib/nightDates';

export default function TodayScreen() {
  const lastNightQuery = useCheckInSource(getLastNightDate(useNow()));
  const outcomesQuery = useNightOutcomes();
  const achievementsQuery = useAchievements();

  return (
    <SkyScreen header={<TodayHeader />}>
      <DiarySwitcher />
      <QueryState queries={[lastNightQuery, outcomesQuery, achievementsQuery]}>
        {(lastNight, nightOutcomes, achievements) => (
          <>
            <LastNightCard source={lastNight} />
            <BackupStoppedNotice />
            <ReminderOffer />
            <TodayProgress nightOutcomes={nightOutcomes} achievements={achievements} />
          </>
        )}
      </QueryState>
      <Shortcuts />
    </SkyScreen>
  );
}
