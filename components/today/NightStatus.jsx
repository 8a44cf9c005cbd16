import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { openCheckIn } from '@/components/check-in/openCheckIn';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { NIGHT_STATE_STYLES } from '@/components/ui/nightStateStyles';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { ENCOURAGEMENTS } from '@/constants/encouragements';
import { useNow } from '@/context/ClockContext';
import { useDateFormats } from '@/context/LocaleContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { toDayNumber } from '@/lib/dates/plainDates';
import { isNightInProgress } from '@/lib/nightDates';
import { formatCount, joinCaption } from '@/lib/text';

function describeDetails({ wetEpisodes, wokeToToilet, doses }) {
  return joinCaption([
    wetEpisodes > 0 && formatCount(wetEpisodes, 'time'),
    wokeToToilet && 'Woke to use the toilet',
    ...doses.filter((dose) => dose.taken).map((dose) => `${dose.medicationNameSnapshot} taken`),
  ]);
}

export function NightStatus({ nightRecord }) {
  const { nickname, completedBy } = useActiveProfile();
  const { formatNight } = useDateFormats();
  const hasLargeText = useHasLargeText();
  const { nightDate, outcome } = nightRecord;
  const { className, icon, color } = NIGHT_STATE_STYLES[outcome];
  const subject = completedBy === 'self' ? 'Last night' : `${nickname}’s night`;
  const title = isNightInProgress(nightDate, useNow())
    ? `Tonight is recorded as ${outcome}`
    : `${subject} was ${outcome}`;
  const details = describeDetails(nightRecord);
  const encouragements = ENCOURAGEMENTS[completedBy];

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        {!hasLargeText && (
          <View className={twMerge('size-14 items-center justify-center rounded-2xl', className)}>
            <Icon as={icon} color={color} size={30} />
          </View>
        )}
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption">{formatNight(nightDate)}</Text>
          {Boolean(details) && <Text variant="caption">{details}</Text>}
        </View>
        <IconButton
          icon={Pencil}
          label="Edit or add details"
          color="primary"
          className="-mx-2"
          onPress={() => openCheckIn(nightDate)}
        />
      </View>
      {outcome === 'wet' && (
        <View className="rounded-2xl bg-wet-soft px-4 py-3">
          <Text className="text-[15px] text-wet-text">
            {encouragements[toDayNumber(nightDate) % encouragements.length]}
          </Text>
        </View>
      )}
    </View>
  );
}
