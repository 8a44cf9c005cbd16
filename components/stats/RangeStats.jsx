import { useMemo } from 'react';
import { useLocale } from '@/context/LocaleContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { MIN_STATS_RECORD_COUNT, summarizeStats } from '@/lib/figures/statsSummary';
import { AdherenceSection } from './AdherenceSection';
import { FigureTiles } from './FigureTiles';
import { OutcomesCard } from './OutcomesCard';
import { ProgressRow } from './ProgressRow';
import { ProgressSigns } from './ProgressSigns';
import { StatsEmptyState } from './StatsEmptyState';
import { WeeklyCard } from './WeeklyCard';

// From this length on, a day and month alone could be read as one of two years.
const MIN_NIGHT_COUNT_WITH_YEARS = 300;

export function RangeStats({ range, nightRecords, medications, nightOutcomes, onShowAllTime }) {
  const { firstWeekday } = useLocale();
  const { treatmentStart } = useActiveProfile();
  // Each check-in re-renders this tab, also while it is hidden.
  const summary = useMemo(
    () => summarizeStats({ nightRecords, medications, range, treatmentStart, firstWeekday }),
    [nightRecords, medications, range, treatmentStart, firstWeekday],
  );

  if (summary.recordedCount < MIN_STATS_RECORD_COUNT) {
    return (
      <StatsEmptyState
        summary={summary}
        nightOutcomes={nightOutcomes}
        onShowAllTime={onShowAllTime}
      />
    );
  }

  const dateStyle = summary.nightCount < MIN_NIGHT_COUNT_WITH_YEARS ? 'dayMonthShort' : 'dateShort';
  return (
    <>
      <OutcomesCard summary={summary} dateStyle={dateStyle} />
      <FigureTiles summary={summary} nightOutcomes={nightOutcomes} />
      {summary.weeklyBars.length > 0 && (
        <WeeklyCard
          key={`${summary.treatmentRange.from}/${summary.treatmentRange.to}`}
          bars={summary.weeklyBars}
          dateStyle={dateStyle}
        />
      )}
      {summary.progress && <ProgressRow {...summary.progress} dateStyle={dateStyle} />}
      {summary.adherence.length > 0 && <AdherenceSection adherence={summary.adherence} />}
      <ProgressSigns signs={summary} />
    </>
  );
}
