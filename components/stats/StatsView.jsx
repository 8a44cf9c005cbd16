import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { openMoreScreen } from '@/components/ui/moreShortcuts';
import { QueryState } from '@/components/ui/QueryState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { useNow } from '@/context/ClockContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useDiaryRange } from '@/hooks/useDiaryRange';
import { useNightOutcomes } from '@/hooks/useNightOutcomes';
import { getStatsRange } from '@/lib/figures/statsSummary';
import { getRangeEndDate } from '@/lib/nightDates';
import { RangeStats } from './RangeStats';

const DEFAULT_NIGHT_COUNT = 30;
const RANGE_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 'all', label: 'All time' },
];

function RangeLoader({ nightCount, nightOutcomes, onShowAllTime }) {
  const { treatmentStart } = useActiveProfile();
  const endDate = getRangeEndDate(nightOutcomes, useNow());
  const rangeQuery = useDiaryRange(getStatsRange(nightCount, { treatmentStart, endDate }));

  return (
    <QueryState queries={[rangeQuery]}>
      {(rangeData) => (
        <RangeStats {...rangeData} nightOutcomes={nightOutcomes} onShowAllTime={onShowAllTime} />
      )}
    </QueryState>
  );
}

export function StatsView() {
  const [nightCount, setNightCount] = useState(DEFAULT_NIGHT_COUNT);
  const outcomesQuery = useNightOutcomes();

  return (
    <TabScreen
      title="Stats"
      action={
        <IconButton
          icon={FileText}
          label="Export"
          color="primary"
          className="-my-1 -mr-1 bg-card"
          onPress={() => openMoreScreen('/more/export', 'stats')}
        />
      }
    >
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={nightCount}
        onChange={setNightCount}
      />
      <QueryState queries={[outcomesQuery]}>
        {(nightOutcomes) => (
          <RangeLoader
            nightCount={nightCount}
            nightOutcomes={nightOutcomes}
            onShowAllTime={() => setNightCount('all')}
          />
        )}
      </QueryState>
    </TabScreen>
  );
}
