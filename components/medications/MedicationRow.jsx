import Pill from 'lucide-react-native/icons/pill';
import { View } from 'react-native';
import { IconChip } from '@/components/ui/IconChip';
import { Text } from '@/components/ui/Text';
import { TIME_OF_DAY_LABELS } from '@/constants/nightLabels';
import { useDateFormats } from '@/context/LocaleContext';
import { joinCaption } from '@/lib/text';

/** A medication's name, dose and dates. */
export function MedicationRow({ medication, isStopped = false, trailing }) {
  const { formatDate, formatRange } = useDateFormats();
  const { name, doseText, timeOfDay, startDate, endDate } = medication;

  return (
    <View className="flex-row items-start gap-3">
      <IconChip icon={Pill} tone={isStopped ? 'muted' : 'medication'} />
      <View accessible className="flex-1">
        <Text variant="subheading">{name}</Text>
        <Text variant="caption">{joinCaption([doseText, TIME_OF_DAY_LABELS[timeOfDay]])}</Text>
        <Text variant="caption">
          {endDate === null
            ? `From ${formatDate(startDate, 'dateShort')}`
            : formatRange({ from: startDate, to: endDate }, 'dateShort')}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
