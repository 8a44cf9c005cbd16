import Sprout from 'lucide-react-native/icons/sprout';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useNow } from '@/context/ClockContext';
import { useLocale } from '@/context/LocaleContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { summarizeToday } from '@/lib/figures/todaySummary';
import { getLastNightDate } from '@/lib/nightDates';
import { NextBadgeCard } from './NextBadgeCard';
import { StreakCards } from './StreakCards';
import { WeekCard } from './WeekCard';

export function TodayProgress({ nightOutcomes, achievements }) {
  const now = useNow();
  const { firstWeekday } = useLocale();
  const { treatmentStart } = useActiveProfile();
  const { week, nextBadge, ...streaks } = summarizeToday({
    nightOutcomes,
    achievements,
    treatmentStart,
    firstWeekday,
    now,
  });
  const hasRecords = nightOutcomes.length > 0;

  return (
    <>
      {!hasRecords && treatmentStart <= getLastNightDate(now) && (
        <RowGroup>
          <Row
            icon={Sprout}
            tone="dry"
            title="No nights recorded yet. Start with last night."
            caption="Dry or wet, every night you record counts."
          />
        </RowGroup>
      )}
      <WeekCard week={week} />
      {hasRecords && <StreakCards {...streaks} />}
      <NextBadgeCard badge={nextBadge} />
    </>
  );
}
