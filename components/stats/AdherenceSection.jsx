import Pill from 'lucide-react-native/icons/pill';
import { View } from 'react-native';
import { IconChip } from '@/components/ui/IconChip';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { describeUnansweredNights } from '@/lib/medications/adherence';
import { formatCount, joinCaption } from '@/lib/text';

function AdherenceRow({ medication, percent, takenCount, nightCount, unansweredCount }) {
  const hasNights = percent !== null;
  const countsText = hasNights
    ? `${takenCount} of ${formatCount(nightCount, 'night')}`
    : 'No recorded nights yet';

  return (
    <View accessible className="flex-row gap-3 py-3">
      <IconChip icon={Pill} tone="medication" />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" className="max-w-full">
            {medication.name}
          </Text>
          {hasNights && (
            <Text variant="caption" className="font-label text-[15px]">
              {percent}% taken
            </Text>
          )}
        </View>
        {hasNights && <ProgressBar fraction={takenCount / nightCount} color="medication" />}
        <Text variant="caption">{joinCaption([medication.doseText, countsText])}</Text>
        {unansweredCount > 0 && (
          <Text variant="caption">{describeUnansweredNights(unansweredCount)}</Text>
        )}
      </View>
    </View>
  );
}

export function AdherenceSection({ adherence }) {
  return (
    <Section title="Medication">
      <RowGroup>
        {adherence.map((entry) => (
          <AdherenceRow key={entry.medication.id} {...entry} />
        ))}
      </RowGroup>
    </Section>
  );
}
