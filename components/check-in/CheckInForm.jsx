import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { SaveFooter } from '@/components/form/SaveFooter';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/ToastHost';
import { useNow } from '@/context/ClockContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useClearCheckIn, useSaveNightDraft } from '@/hooks/useCheckIn';
import { buildNightDraft, getInitialAnswers } from '@/lib/checkIns';
import { isNightInProgress } from '@/lib/nightDates';
import { createCheckInFormSchema } from '@/schemas/checkInForm';
import { CheckInFields } from './CheckInFields';
import { ClearNightButton } from './ClearNightButton';
import { getNightTitle } from './getNightTitle';
import { NightDateButton } from './NightDateButton';
import { useCheckInSubmission } from './useCheckInSubmission';

/**
 * @param {object} props
 * @param {import('@/db/checkIns').CheckInSource} props.initialSource Read once: key the form by its night.
 * @param {object} props.carriedAnswers What was entered before the date was corrected.
 * @param {(nightDate: string) => boolean} props.isNightRecorded
 * @param {(nightDate: string, carriedAnswers: object) => void} props.onChangeNight
 */
export function CheckInForm({ initialSource, carriedAnswers, isNightRecorded, onChangeNight }) {
  const now = useNow();
  const { usesAlarm } = useActiveProfile();
  const scrollRef = useRef(null);
  const [source] = useState(initialSource);
  const [canSaveDraft] = useState(!source.nightRecord && isNightInProgress(source.nightDate, now));
  const [unconfirmedNightDate, setUnconfirmedNightDate] = useState(null);

  const initialAnswers = getInitialAnswers(source);
  // A new record takes the switch as it is shown; an edit leaves an unanswered alarm unanswered.
  if (usesAlarm && !source.nightRecord) initialAnswers.alarmTriggered = false;
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(createCheckInFormSchema({ canSaveDraft })),
    defaultValues: { ...initialAnswers, ...carriedAnswers },
  });
  const changedNames = Object.keys({ ...carriedAnswers, ...formState.dirtyFields });

  const { saving, submitAnswers, confirmationDialog } = useCheckInSubmission(source);
  const drafting = useSaveNightDraft(() => showToast({ title: 'Saved for the morning' }));
  const clearing = useClearCheckIn(() => showToast({ title: 'Night cleared' }));
  const mutations = [saving, drafting, clearing];
  const isComplete = mutations.some((mutation) => mutation.isSuccess);

  function saveAnswers(answers) {
    if (answers.outcome) submitAnswers(answers);
    else drafting.submit(buildNightDraft(source, answers));
  }

  function scrollToErrors(errors) {
    if (errors.outcome || errors.wetEpisodes) scrollRef.current.scrollTo({ y: 0 });
  }

  /** Answers move only to a past, unrecorded night, so no record or draft is overwritten unseen. */
  function changeNight(nightDate) {
    const canCarryAnswers =
      !source.nightRecord && !isNightRecorded(nightDate) && !isNightInProgress(nightDate, now);
    if (changedNames.length > 0 && !canCarryAnswers) setUnconfirmedNightDate(nightDate);
    else
      onChangeNight(
        nightDate,
        Object.fromEntries(changedNames.map((name) => [name, getValues(name)])),
      );
  }

  return (
    <Sheet
      title={getNightTitle(source.nightDate, now)}
      subtitle={<NightDateButton nightDate={source.nightDate} onChange={changeNight} />}
      hasUnsavedChanges={changedNames.length > 0}
      isComplete={isComplete}
      completionHref="/"
      scrollRef={scrollRef}
      footer={
        <SaveFooter
          mutations={mutations}
          onPress={() => handleSubmit(saveAnswers, scrollToErrors)()}
        />
      }
    >
      <CheckInFields control={control} source={source} canSaveDraft={canSaveDraft} />
      {(source.nightRecord || source.draft) && (
        <ClearNightButton onConfirm={() => clearing.submit(source)} />
      )}
      {confirmationDialog}
      {unconfirmedNightDate && (
        <DiscardDialog
          onConfirm={() => onChangeNight(unconfirmedNightDate, {})}
          onClose={() => setUnconfirmedNightDate(null)}
        />
      )}
    </Sheet>
  );
}
