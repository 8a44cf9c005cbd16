import Toilet from 'lucide-react-native/icons/toilet';
import { useState } from 'react';
import { View } from 'react-native';
import { DoseChecklist } from '@/components/check-in/DoseChecklist';
import { openCheckIn } from '@/components/check-in/openCheckIn';
import { useCheckInSubmission } from '@/components/check-in/useCheckInSubmission';
import { CheckboxRow } from '@/components/form/CheckboxRow';
import { SaveErrorNotice } from '@/components/form/SaveErrorNotice';
import { Button } from '@/components/ui/Button';
import { NIGHT_STATE_STYLES } from '@/components/ui/nightStateStyles';
import { Text } from '@/components/ui/Text';
import { OUTCOME_LABELS } from '@/constants/nightLabels';
import { useNow } from '@/context/ClockContext';
import { useDateFormats } from '@/context/LocaleContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useSaveNightDraft } from '@/hooks/useCheckIn';
import { buildNightDraft, getInitialAnswers } from '@/lib/checkIns';
import { isNightInProgress } from '@/lib/nightDates';
import { EpisodeButtons } from './EpisodeButtons';

const COMPACT_ROW_CLASS_NAME = 'min-h-11 py-1';

function OutcomeButton({ outcome, ...props }) {
  return (
    <Button
      label={OUTCOME_LABELS[outcome]}
      icon={NIGHT_STATE_STYLES[outcome].icon}
      variant={outcome}
      className="flex-1 px-2"
      {...props}
    />
  );
}

/** @param {{ source: import('@/db/checkIns').CheckInSource }} props An unrecorded night. */
export function QuickCheckIn({ source }) {
  const { nickname, completedBy } = useActiveProfile();
  const { formatNight } = useDateFormats();
  const isInProgress = isNightInProgress(source.nightDate, useNow());
  const { saving, submitAnswers, confirmationDialog } = useCheckInSubmission(source);
  const drafting = useSaveNightDraft();
  const [isAskingEpisodes, setIsAskingEpisodes] = useState(false);

  // Ticks go into the draft, so that the full form, a diary switch and a restart all keep them.
  const answers = {
    ...getInitialAnswers(source),
    ...(drafting.isPending && drafting.variables.draft),
  };
  const changeAnswers = (changes) =>
    drafting.mutate(buildNightDraft(source, { ...answers, ...changes }));
  const question = completedBy === 'self' ? 'How was last night?' : `How was ${nickname}’s night?`;

  return (
    <View className="gap-3">
      <View>
        <Text role="heading" variant="heading">
          {isInProgress ? 'Tonight' : question}
        </Text>
        <Text variant="caption">{formatNight(source.nightDate)}</Text>
      </View>
      <View className="-my-1">
        <CheckboxRow
          icon={Toilet}
          title="Woke to use the toilet"
          value={answers.wokeToToilet}
          onChange={(wokeToToilet) => changeAnswers({ wokeToToilet })}
          className={COMPACT_ROW_CLASS_NAME}
        />
        <DoseChecklist
          source={source}
          takenMedicationIds={answers.takenMedicationIds}
          onChange={(takenMedicationIds) => changeAnswers({ takenMedicationIds })}
          rowClassName={COMPACT_ROW_CLASS_NAME}
        />
      </View>
      <View className="flex-row gap-2.5">
        <OutcomeButton
          outcome="dry"
          onPress={() => submitAnswers({ ...answers, outcome: 'dry' })}
        />
        <OutcomeButton
          outcome="wet"
          aria-expanded={isAskingEpisodes}
          onPress={() => setIsAskingEpisodes(!isAskingEpisodes)}
        />
      </View>
      {isAskingEpisodes && (
        <EpisodeButtons
          onSelect={(wetEpisodes) => submitAnswers({ ...answers, outcome: 'wet', wetEpisodes })}
        />
      )}
      {(saving.isError || drafting.isError) && <SaveErrorNotice />}
      <Button
        label={isInProgress ? 'Add details for tonight' : 'Check in for last night'}
        variant="soft"
        className="min-h-12"
        onPress={() => openCheckIn(source.nightDate)}
      />
      {confirmationDialog}
    </View>
  );
}
