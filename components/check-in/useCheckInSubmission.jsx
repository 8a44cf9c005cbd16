import { useState } from 'react';
import { showBadgeToast } from '@/components/achievements/showBadgeToast';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/ToastHost';
import { useAdapters } from '@/context/AdaptersContext';
import { useDateFormats } from '@/context/LocaleContext';
import { useSaveCheckIn } from '@/hooks/useCheckIn';
import { buildCheckIn } from '@/lib/checkIns';
import { getLastNightDate, isNightInProgress } from '@/lib/nightDates';

/**
 * Saves a check-in, quick or full, and celebrates its badges. Render `confirmationDialog`: it asks
 * before a night that is still in progress is recorded as dry.
 *
 * @param {import('@/db/checkIns').CheckInSource} source
 */
export function useCheckInSubmission(source) {
  const { haptics } = useAdapters();
  const { formatNight } = useDateFormats();
  const [unconfirmedCheckIn, setUnconfirmedCheckIn] = useState(null);
  const saving = useSaveCheckIn((definitions) => {
    if (definitions.length > 0) {
      showBadgeToast(definitions);
      haptics.playSuccess().catch((error) => console.warn('haptics.playSuccess failed', error));
    } else if (source.nightDate < getLastNightDate(new Date())) {
      // Today, where saving leads, may not show an earlier night.
      showToast({ title: 'Night saved', message: formatNight(source.nightDate) });
    }
  });

  function submitAnswers(answers) {
    const checkIn = buildCheckIn(source, answers);
    const isNewlyDry = checkIn.outcome === 'dry' && source.nightRecord?.outcome !== 'dry';
    if (isNewlyDry && isNightInProgress(source.nightDate, new Date()))
      setUnconfirmedCheckIn(checkIn);
    else saving.submit(checkIn);
  }

  const confirmationDialog = unconfirmedCheckIn && (
    <ConfirmDialog
      title="This night is not over yet"
      message="Record it as dry now? You can still change it in the morning."
      confirmLabel="Record as dry"
      cancelLabel="Not yet"
      onConfirm={() => saving.submit(unconfirmedCheckIn)}
      onClose={() => setUnconfirmedCheckIn(null)}
    />
  );

  return { saving, submitAnswers, confirmationDialog };
}
