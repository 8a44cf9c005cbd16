import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { openCheckIn } from '@/components/check-in/openCheckIn';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { StateMessage } from '@/components/ui/StateMessage';
import { useNow } from '@/context/ClockContext';
import { listMissingDates } from '@/lib/figures/missingNights';
import { MIN_STATS_RECORD_COUNT } from '@/lib/figures/statsSummary';
import { getLastNightDate } from '@/lib/nightDates';

const FIRST_STEP_HEIGHT = 44;
const STEP_HEIGHT_INCREMENT = 22;

function RecordSteps({ recordedCount }) {
  return (
    <View aria-hidden className="flex-row items-end gap-2">
      {Array.from({ length: MIN_STATS_RECORD_COUNT }, (_, index) => (
        <View
          key={index}
          className={twMerge(
            'w-11 items-center justify-center rounded-[14px]',
            index < recordedCount ? 'bg-dry' : 'bg-unrecorded',
          )}
          style={{ height: FIRST_STEP_HEIGHT + index * STEP_HEIGHT_INCREMENT }}
        >
          {index < recordedCount && <Icon as={Check} color="dryForeground" />}
        </View>
      ))}
    </View>
  );
}

export function StatsEmptyState({ summary, nightOutcomes, onShowAllTime }) {
  const now = useNow();
  const { recordedCount, treatmentRange } = summary;
  const missingDate = listMissingDates(nightOutcomes, treatmentRange, now).at(-1);
  const hasAllTimeStats = nightOutcomes.length >= MIN_STATS_RECORD_COUNT;
  const countText =
    recordedCount > 0
      ? `${recordedCount} down, ${MIN_STATS_RECORD_COUNT - recordedCount} to go. `
      : '';

  return (
    <View className="grow justify-center pb-16">
      <StateMessage
        illustration={<RecordSteps recordedCount={recordedCount} />}
        title={`Record at least ${MIN_STATS_RECORD_COUNT} nights to see stats.`}
        message={`${countText}Dry or wet, every night you record counts.`}
      >
        {Boolean(missingDate) && (
          <Button
            label={
              missingDate === getLastNightDate(now)
                ? 'Check in for last night'
                : 'Fill in an earlier night'
            }
            variant="soft"
            onPress={() => openCheckIn(missingDate)}
          />
        )}
        {hasAllTimeStats && (
          <Button label="Show all time" variant="plain" onPress={onShowAllTime} />
        )}
      </StateMessage>
    </View>
  );
}
