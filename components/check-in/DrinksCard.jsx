import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GlassWater from 'lucide-react-native/icons/glass-water';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { PickerField } from '@/components/form/PickerRow';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDateFormats } from '@/context/LocaleContext';
import { listDoseEntries } from '@/lib/checkIns';
import { findMedicine } from '@/lib/medications/medicines';
import { joinCaption } from '@/lib/text';
import { FluidsField } from './FluidsField';

export function DrinksCard({ control, source, isInitiallyExpanded }) {
  const { formatTime } = useDateFormats();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [fluidsMl, lastDrinkTime] = useWatch({ control, name: ['fluidsMl', 'lastDrinkTime'] });
  const summary = joinCaption([
    fluidsMl !== null && `${fluidsMl} ml`,
    lastDrinkTime && `last drink ${formatTime(lastDrinkTime)}`,
  ]);
  const fluidNotice = listDoseEntries(source, [])
    .map((entry) => findMedicine(entry.medicationNameSnapshot))
    .find((medicine) => medicine?.restrictsFluids)?.notice;

  return (
    <RowGroup>
      <View>
        <Row
          icon={GlassWater}
          tone="wet"
          title="Evening drinks"
          caption={summary || 'Optional'}
          aria-expanded={isExpanded}
          trailing={<Icon as={isExpanded ? ChevronUp : ChevronDown} />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {Boolean(fluidNotice) && (
          <View className="pb-3">
            <Notice tone="warning" message={fluidNotice} />
          </View>
        )}
      </View>
      {isExpanded && <FluidsField control={control} />}
      {isExpanded && (
        <PickerField
          control={control}
          name="lastDrinkTime"
          mode="time"
          title="Last drink"
          emptyCaption="Time not noted"
          suggestedValue="19:00"
        />
      )}
    </RowGroup>
  );
}
