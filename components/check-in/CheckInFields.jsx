import BellRing from 'lucide-react-native/icons/bell-ring';
import Toilet from 'lucide-react-native/icons/toilet';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceField } from '@/components/form/ChoiceField';
import { SwitchField } from '@/components/form/SwitchRow';
import { toOptions } from '@/components/form/toOptions';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { PATCH_SIZE_LABELS } from '@/constants/nightLabels';
import { useActiveProfile } from '@/context/ProfilesContext';
import { listDoseEntries } from '@/lib/checkIns';
import { DoseChecklist } from './DoseChecklist';
import { DrinksCard } from './DrinksCard';
import { EpisodesField } from './EpisodesField';
import { MoodField } from './MoodField';
import { NoteCard } from './NoteCard';
import { OutcomeField } from './OutcomeField';

const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

function NightDetails({ control, isWet }) {
  const { usesAlarm } = useActiveProfile();
  const alarmTriggered = useWatch({ control, name: 'alarmTriggered' });

  return (
    <RowGroup>
      {isWet && (
        <View className="gap-4 pb-4 pt-3">
          <EpisodesField control={control} />
          <ChoiceField
            control={control}
            name="wetPatchSize"
            label="Wet patch"
            options={toOptions(PATCH_SIZE_LABELS)}
            isOptional
          />
        </View>
      )}
      <SwitchField
        control={control}
        name="wokeToToilet"
        icon={Toilet}
        title="Woke to use the toilet"
      />
      {usesAlarm && (
        <SwitchField
          control={control}
          name="alarmTriggered"
          icon={BellRing}
          tone="accent"
          title="Alarm went off"
        />
      )}
      {usesAlarm && alarmTriggered && (
        <View className="pb-4 pt-3">
          <ChoiceField
            control={control}
            name="wokeToAlarm"
            label="Woke to the alarm without help?"
            options={YES_NO_OPTIONS}
            isOptional
          />
        </View>
      )}
    </RowGroup>
  );
}

/** While a draft has no outcome, only the fields that a draft keeps are shown. */
export function CheckInFields({ control, source, canSaveDraft }) {
  const { completedBy, nickname } = useActiveProfile();
  const outcome = useWatch({ control, name: 'outcome' });
  const { field: takenField } = useController({ control, name: 'takenMedicationIds' });
  const isDraft = canSaveDraft && outcome === null;

  return (
    <>
      <OutcomeField control={control} isOptional={canSaveDraft} />
      {isDraft ? (
        <Notice message="Dry or wet can wait until the morning. Save now to keep this evening’s details." />
      ) : (
        <NightDetails control={control} isWet={outcome === 'wet'} />
      )}
      {listDoseEntries(source, []).length > 0 && (
        <Card className="gap-0 py-1">
          <DoseChecklist
            source={source}
            takenMedicationIds={takenField.value}
            onChange={takenField.onChange}
          />
        </Card>
      )}
      {!isDraft && (
        <Card>
          <MoodField
            control={control}
            label={completedBy === 'self' ? 'How do you feel?' : `How does ${nickname} feel?`}
          />
        </Card>
      )}
      <DrinksCard control={control} source={source} isInitiallyExpanded={canSaveDraft} />
      <NoteCard control={control} />
    </>
  );
}
